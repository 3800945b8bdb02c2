import type { Cents } from '../../domain/exact';
import { format } from '../../domain/format';
import { profitOf, type Totals } from '../../domain/totals';
import type { Colour } from '../theme';
import { IncompleteBadge } from './Badge';
import { Inline } from './layout';
import { Text, type Variant } from './Text';

export function colourOfProfit(profit: Cents): Colour {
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
    <Text variant={variant} colour={colourOfProfit(amount)}>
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
