import { memo } from 'react';
import type { DayCosting } from '../../../shared/domain/costing';
import { LOST_REASON_LABELS, type ShiftDay } from '../../../shared/domain/day';
import type { Cents } from '../../../shared/domain/exact';
import { format } from '../../../shared/domain/format';
import { CardBody } from '../../../shared/ui/components/Card';
import { Split } from '../../../shared/ui/components/layout';
import { Profit } from '../../../shared/ui/components/Profit';
import { Row } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { describeWorked, LineMark } from '../../lines';
import { explainProfit } from '../domain/explainProfit';

type Props = DayCosting & { day: ShiftDay };

export function Why({ day, why }: Props) {
  const reasons = explainProfit(day, why);
  return reasons.length === 0 ? null : (
    <Section title="Why">
      <CardBody>
        {reasons.map(({ text, amount }) => (
          <Split
            key={text}
            end={<Profit amount={amount} currency={day.currency} />}
          >
            <Text>{text}</Text>
          </Split>
        ))}
      </CardBody>
    </Section>
  );
}

/** The sums behind the day's cost and revenue. */
export const Breakdown = memo(function DaySums({ day, lines }: Props) {
  const { currency, snapshot } = day;
  const amount = (cents: Cents) => (
    <Text variant="amount">{format.money(cents, currency)}</Text>
  );

  return (
    <>
      <Section title="Costs">
        {lines
          .filter(
            ({ line, cost }) => !day.isNoWork || cost > 0n || line.needsRate,
          )
          .map(({ line, cost }) => (
            <Row
              key={line.id}
              title={line.description}
              mark={<LineMark line={line} />}
              detail={describeWorked(line, day)}
              end={amount(cost)}
            />
          ))}
        <CardBody>
          <Split end={amount(day.fixedCost)}>
            <Text colour="secondary">Fixed cost</Text>
          </Split>
          <Split end={amount(day.variableCost)}>
            <Text colour="secondary">Variable cost</Text>
          </Split>
        </CardBody>
      </Section>

      {day.lostReason && !day.isNoWork && (
        <Section title="Lost time">
          <Row
            title={LOST_REASON_LABELS[day.lostReason]}
            detail={`${format.measure(day.lostTimeHours, 'h')} of the ${format.measure(day.hoursWorked, 'h')} paid, already in the fixed cost`}
            end={amount(day.lostTimeCost)}
          />
        </Section>
      )}

      {day.revenue > 0n && (
        <Section title="Revenue">
          <Row
            title={day.operationName}
            detail={`${format.measure(day.production, day.unit)} × ${format.rate(snapshot.revenueRate, currency)}`}
            end={amount(day.revenue - day.otherIncome)}
          />
          {snapshot.income.map((income, index) => (
            <Row
              key={index}
              title={income.description}
              detail="Other income"
              end={amount(income.amount)}
            />
          ))}
        </Section>
      )}
    </>
  );
});
