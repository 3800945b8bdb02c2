import { LOST_REASON_LABELS } from '../../../shared/domain/day';
import { format } from '../../../shared/domain/format';
import { CATEGORY_HEADINGS } from '../../../shared/domain/line';
import { CardBody } from '../../../shared/ui/components/Card';
import { Split, Stack } from '../../../shared/ui/components/layout';
import { Meter } from '../../../shared/ui/components/Meter';
import { Row } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import type { Report } from '../application/loadReport';

export function CostByCategory({ costs, totals, filter }: Report) {
  return (
    <Section title="Where the money went">
      <CardBody>
        {costs.map(({ category, amount }) => (
          <Stack key={category} gap={0}>
            <Split
              isStartWhole
              end={
                <Text variant="amount">
                  {format.money(amount, filter.currency)}
                </Text>
              }
            >
              <Text>{CATEGORY_HEADINGS[category]}</Text>
            </Split>
            <Meter
              fraction={Number(amount) / (Number(totals.totalCost) || 1)}
              colour={category}
            />
          </Stack>
        ))}
      </CardBody>
    </Section>
  );
}

export function LostTime({ lostTime }: Report) {
  return lostTime.length === 0 ? null : (
    <Section title="Lost time">
      {lostTime.map(({ reason, hours, cost, currency }) => (
        <Row
          key={reason}
          title={LOST_REASON_LABELS[reason]}
          detail={format.measure(hours, 'h')}
          end={<Text variant="amount">{format.money(cost, currency)}</Text>}
        />
      ))}
    </Section>
  );
}
