import { groupedBy } from '../../../shared/domain/collections';
import {
  type DateRange,
  type LocalDate,
  plusDays,
} from '../../../shared/domain/dates';
import type { DaySummary } from '../../../shared/domain/day';

const CHECKED_DAYS = 14;

type CrewDate = Pick<DaySummary, 'crewId' | 'date'>;

/** The range's last 14 days, not counting any that have yet to come. */
export function checkedDates(
  { from, to }: DateRange,
  today: LocalDate,
): DateRange {
  const end = to < today ? to : today;
  const start = plusDays(end, 1 - CHECKED_DAYS);
  return { from: start > from ? start : from, to: end };
}

/**
 * Crews without a result on a date when most had one. Only the crews in
 * `firstDays` count, each from its first result on.
 */
export function findMissingResults(
  days: CrewDate[],
  firstDays: CrewDate[],
): CrewDate[] {
  return [...groupedBy(days, day => day.date)].flatMap(([date, results]) => {
    const entered = new Set(results.map(day => day.crewId));
    const started = firstDays.filter(first => first.date <= date);
    const missing = started.filter(({ crewId }) => !entered.has(crewId));
    return missing.length * 2 < started.length
      ? missing.map(({ crewId }) => ({ crewId, date }))
      : [];
  });
}
