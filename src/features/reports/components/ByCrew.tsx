import { type Cents, fromCents, ratio } from '../../../shared/domain/exact';
import { format } from '../../../shared/domain/format';
import {
  type CrewSum,
  describeDaysOnTarget,
} from '../../../shared/domain/totals';
import { Badge } from '../../../shared/ui/components/Badge';
import { Button } from '../../../shared/ui/components/Button';
import { TotalProfit } from '../../../shared/ui/components/Profit';
import { Row } from '../../../shared/ui/components/Row';
import { Section } from '../../../shared/ui/components/Section';
import { Text } from '../../../shared/ui/components/Text';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import type { Report } from '../application/loadReport';
import { useFirstFew } from '../hooks/useFirstFew';

const FIRST_CREWS = 12;

/** Other income stays out of the unit rate, or dayworks would flatter a tender. */
function describeUnitCost({
  totalCost,
  revenue,
  otherIncome,
  production,
  unit,
  currency,
}: CrewSum): string {
  const perUnit = (amount: Cents) => {
    const rate = ratio(fromCents(amount), production);
    return rate && `${format.averageRate(rate, currency)}/${unit}`;
  };
  const [costs, earns] = [perUnit(totalCost), perUnit(revenue - otherIncome)];
  const rates =
    costs && earns
      ? `Costs ${costs}, earns ${earns}`
      : `Cost ${format.money(totalCost, currency)} with no production`;
  return otherIncome > 0n
    ? `${rates}\nPlus ${format.money(otherIncome, currency)} other income`
    : rates;
}

function describeOutput(crew: CrewSum): string {
  const { production, hoursWorked, unit } = crew;
  const perHour = ratio(production, hoursWorked);
  return [
    format.measure(production, unit),
    perHour && format.average(perHour, `${unit}/h`),
    `${describeDaysOnTarget(crew)} on target`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function ByCrew({ crews }: Report) {
  const { navigate } = useAppNavigation();
  const { shown, showMore } = useFirstFew(crews, FIRST_CREWS);
  return (
    <Section title="By crew, worst first">
      {shown.map(crew => (
        <Row
          key={crew.crewId}
          title={crew.name}
          mark={crew.archived && <Badge label="Archived" tone="secondary" />}
          end={<TotalProfit totals={crew} currency={crew.currency} />}
          onPress={() => navigate('History', { crewId: crew.crewId })}
        >
          <Text
            variant="small"
            colour="secondary"
          >{`${describeUnitCost(crew)}\n${describeOutput(crew)}`}</Text>
        </Row>
      ))}
      {showMore && <Button kind="link" label="More crews" onPress={showMore} />}
    </Section>
  );
}
