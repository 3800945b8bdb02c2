import type { Denomination } from './crew';
import type { LocalDate } from './dates';
import type { CategoryCosts, LostReason } from './day';
import type { Cents, Decimal } from './exact';
import { format } from './format';

/** A sum over days that share a currency. */
export interface Totals {
  dayCount: number;
  incompleteCount: number;
  revenue: Cents;
  totalCost: Cents;
}

export interface CrewSum extends Totals, CategoryCosts, Denomination {
  crewId: string;
  name: string;
  archived: boolean;
  onTargetCount: number;
  production: Decimal;
  hoursWorked: Decimal;
  otherIncome: Cents;
}

export interface DateSum extends Totals {
  date: LocalDate;
  currency: string;
}

export type DateCount = Pick<DateSum, 'date' | 'dayCount'>;

/** One period of a chart. */
export interface Bar extends Totals {
  /** Names the period in full, and is unique in its chart. */
  title: string;
  /** A few characters for the axis. */
  tick: string;
}

export interface LostTimeSum {
  reason: LostReason;
  currency: string;
  hours: Decimal;
  cost: Cents;
}

export function addTotals(parts: readonly Totals[]): Totals {
  const sum = { dayCount: 0, incompleteCount: 0, revenue: 0n, totalCost: 0n };
  for (const part of parts) {
    sum.dayCount += part.dayCount;
    sum.incompleteCount += part.incompleteCount;
    sum.revenue += part.revenue;
    sum.totalCost += part.totalCost;
  }
  return sum;
}

export function profitOf({
  revenue,
  totalCost,
}: Pick<Totals, 'revenue' | 'totalCost'>): Cents {
  return revenue - totalCost;
}

/** "3 of 5 days" */
export function describeDaysOnTarget({
  onTargetCount,
  dayCount,
}: CrewSum): string {
  return `${format.figure(String(onTargetCount))} of ${format.count(dayCount, 'day')}`;
}
