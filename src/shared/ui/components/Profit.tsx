import { StyleSheet, View } from 'react-native';
import type { Cents } from '../../domain/exact';
import { format } from '../../domain/format';
import { profitOf, type Totals } from '../../domain/totals';
import type { Colour } from '../theme';
import { IncompleteBadge } from './Badge';
import { Inline } from './layout';
import { HeroText, Text, type Variant } from './Text';

function colourOf(profit: Cents): Colour {
  if (profit === 0n) {
    return 'text';
  }
  return profit > 0n ? 'profit' : 'loss';
}

interface Props {
  amount: Cents;
  currency: string;
  isIncomplete?: boolean;
  variant?: Variant;
}

/** A signed, coloured amount, marked when it holds an Incomplete day. */
export function Profit({
  amount,
  currency,
  isIncomplete = false,
  variant = 'amount',
}: Props) {
  const figure = (
    <Text variant={variant} colour={colourOf(amount)}>
      {format.profit(amount, currency)}
    </Text>
  );
  return isIncomplete ? (
    <Inline>
      <IncompleteBadge />
      {figure}
    </Inline>
  ) : (
    figure
  );
}

export function TotalProfit({
  totals,
  ...rest
}: { totals: Totals } & Pick<Props, 'currency' | 'variant'>) {
  return (
    <Profit
      amount={profitOf(totals)}
      isIncomplete={totals.incompleteCount > 0}
      {...rest}
    />
  );
}

interface SummaryProps {
  label: string;
  /** Null until there is something to work out. */
  amounts: Pick<Totals, 'revenue' | 'totalCost'> | null;
  currency: string;
  isIncomplete: boolean;
}

/** Profit, large, beside the revenue and the cost that make it. */
export function ProfitSummary({
  label,
  amounts,
  currency,
  isIncomplete,
}: SummaryProps) {
  return (
    <Inline style={styles.summary}>
      <View style={styles.profit}>
        <Inline>
          <Text variant="eyebrow" colour="secondary">
            {label}
          </Text>
          {isIncomplete && <IncompleteBadge />}
        </Inline>
        <HeroText colour={amounts ? colourOf(profitOf(amounts)) : 'secondary'}>
          {amounts ? format.profit(profitOf(amounts), currency) : '–'}
        </HeroText>
      </View>
      <View style={styles.parts}>
        <Part name="Revenue" amount={amounts?.revenue} currency={currency} />
        <Part name="Cost" amount={amounts?.totalCost} currency={currency} />
      </View>
    </Inline>
  );
}

function Part({
  name,
  amount,
  currency,
}: {
  name: string;
  amount: Cents | undefined;
  currency: string;
}) {
  return (
    <Inline style={styles.part}>
      <Text variant="small" colour="secondary">
        {name}
      </Text>
      <Text variant="label">
        {amount === undefined ? '–' : format.money(amount, currency)}
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({
  summary: { columnGap: 10 },
  profit: { flexGrow: 1000, maxWidth: '100%' },
  part: { justifyContent: 'space-between' },
  parts: { flexGrow: 1, minWidth: 128, maxWidth: '100%', gap: 4 },
});
