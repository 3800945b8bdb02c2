import { View } from 'react-native';
import { outputForProfit } from '../../../shared/domain/costing';
import type { Decimal } from '../../../shared/domain/exact';
import { format } from '../../../shared/domain/format';
import { Hero } from '../../../shared/ui/components/Card';
import { Inline, Split } from '../../../shared/ui/components/layout';
import { Text } from '../../../shared/ui/components/Text';
import { themedStyles } from '../../../shared/ui/theme';
import { type CostedCrew, UNPROFITABLE } from '../domain/describeTargets';

export function TargetsHero({ crew, totals }: CostedCrew) {
  const styles = useStyles();
  const perUnit = (rate: Decimal) =>
    `${format.rate(rate, crew.currency)}/${crew.unit}`;
  const costs = [
    ['Fixed daily cost', format.money(totals.fixedDailyCost, crew.currency)],
    ['Material cost', perUnit(totals.materialPerUnit)],
    ['Margin', perUnit(totals.marginPerUnit)],
  ];

  return (
    <Hero>
      <BreakEven crew={crew} totals={totals} />
      <Inline style={[styles.spread, styles.ruled]}>
        {costs.map(([label, figure]) => (
          <View key={label} accessible style={styles.cell}>
            <Text variant="small" colour="onPrimarySoft">
              {label}
            </Text>
            <Text variant="amount" colour="onPrimary">
              {figure}
            </Text>
          </View>
        ))}
      </Inline>
      {crew.profitTarget !== null && (
        <ProfitTarget crew={crew} totals={totals} percent={crew.profitTarget} />
      )}
    </Hero>
  );
}

function BreakEven({
  crew,
  totals: { breakEvenUnits, targetPerHour },
}: CostedCrew) {
  const styles = useStyles();
  if (breakEvenUnits === null || targetPerHour === null) {
    return (
      <Text variant="title" colour="onPrimary">
        {UNPROFITABLE}
      </Text>
    );
  }
  const [perDay, perHour] = [
    format.target(breakEvenUnits, crew.unit),
    format.target(targetPerHour, `${crew.unit}/h`),
  ];
  const variant = (perDay + perHour).length > 18 ? 'heroLong' : 'hero';
  return (
    <Inline style={styles.spread}>
      {[
        ['Break-even per day', perDay],
        ['Minimum target', perHour],
      ].map(([label, figure]) => (
        <View key={label} accessible style={styles.cell}>
          <Text variant="eyebrow" colour="onPrimarySoft">
            {label}
          </Text>
          <Text variant={variant} colour="onPrimary">
            {figure}
          </Text>
        </View>
      ))}
    </Inline>
  );
}

function ProfitTarget({
  crew,
  totals,
  percent,
}: CostedCrew & { percent: Decimal }) {
  const { breakEvenUnits: perDay, targetPerHour: perHour } = outputForProfit(
    crew,
    totals,
    percent,
  );
  const output =
    perDay === null || perHour === null
      ? 'Out of reach'
      : `${format.target(perDay, crew.unit)} · ${format.target(perHour, `${crew.unit}/h`)}`;
  return (
    <Split
      style={useStyles().ruled}
      end={
        <Text variant="amount" colour="onPrimary" align="right">
          {output}
        </Text>
      }
    >
      <Text
        variant="small"
        colour="onPrimarySoft"
      >{`For ${format.figure(percent)}% profit`}</Text>
    </Split>
  );
}

const useStyles = themedStyles(palette => ({
  spread: { justifyContent: 'space-between', rowGap: 8 },
  cell: { maxWidth: '100%' },
  ruled: {
    paddingTop: 12,
    borderTopWidth: 1,
    borderColor: palette.onPrimaryRule,
  },
}));
