import Big from 'big.js';
import { memo } from 'react';
import { formatRange } from '../../../shared/domain/dates';
import { sumCents } from '../../../shared/domain/exact';
import { format } from '../../../shared/domain/format';
import { StatusStrip } from '../../../shared/ui/components/Card';
import { ProfitCard } from '../../../shared/ui/components/ProfitCard';
import { ProfitChart } from '../../../shared/ui/components/ProfitChart';
import { Text } from '../../../shared/ui/components/Text';
import { useToday } from '../../../shared/ui/hooks/useToday';
import type { Report } from '../application/loadReport';

export const Summary = memo(function SummaryCard({
  report,
}: {
  report: Report;
}) {
  const { filter, totals, bars } = report;
  return (
    <ProfitCard
      label={`Profit · ${formatRange(filter, useToday())}`}
      amounts={totals}
      currency={filter.currency}
      isIncomplete={totals.incompleteCount > 0}
      strip={<LostTimeStrip {...report} />}
    >
      <ProfitChart bars={bars} currency={filter.currency} />
    </ProfitCard>
  );
});

function LostTimeStrip({ lostTime, filter }: Report) {
  const [worst] = lostTime;
  if (!worst) {
    return null;
  }
  const hours = lostTime
    .reduce((sum, lost) => sum.plus(lost.hours), Big(0))
    .toFixed();
  const cause = worst.reason === 'other' ? 'other causes' : worst.reason;
  return (
    <StatusStrip
      tone="attention"
      text={`${format.measure(hours, 'h')} lost${lostTime.length > 1 ? ', most' : ''} to ${cause}`}
      end={
        <Text variant="status" colour="attention">
          {format.money(
            sumCents(lostTime.map(lost => lost.cost)),
            filter.currency,
          )}
        </Text>
      }
    />
  );
}
