import Big from 'big.js';
import type { DayResult, DaySummary } from '../../../shared/domain/day';
import type { Decimal } from '../../../shared/domain/exact';
import { format } from '../../../shared/domain/format';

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

/** A quiet word about a production that may be a slip. It never blocks saving. */
export function queryProduction(
  { production, hoursWorked, unit }: DayResult,
  median: Decimal | null,
): string | undefined {
  if (
    median !== null &&
    Big(production).gt(Big(median).times(TIMES_THE_MEDIAN))
  ) {
    return `Check this figure: a usual day is about ${format.measure(median, unit)}`;
  }
  return production !== '0' && hoursWorked === '0'
    ? 'Check this figure: Hours worked is 0'
    : undefined;
}
