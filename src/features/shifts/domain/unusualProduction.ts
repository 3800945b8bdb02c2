import Big from 'big.js';
import type { DaySummary } from '../../../shared/domain/day';
import type { Decimal } from '../../../shared/domain/exact';

export const RECENT_DAYS = 14;
const TIMES_THE_MEDIAN = 5;

/** Days without output are left out, or a wet week would make any figure look odd. */
export function medianProduction(
  days: Pick<DaySummary, 'production'>[],
): Decimal | null {
  const outputs = days
    .map(day => Big(day.production))
    .filter(output => output.gt(0))
    .sort((a, b) => a.cmp(b));
  const lower = outputs[Math.ceil(outputs.length / 2) - 1];
  const upper = outputs[Math.floor(outputs.length / 2)];
  return lower && upper ? lower.plus(upper).div(2).toFixed() : null;
}

export function isUnusual(production: Decimal, median: Decimal): boolean {
  return Big(production).gt(Big(median).times(TIMES_THE_MEDIAN));
}
