import {
  formatRange,
  type LocalDate,
  plusDays,
  type Weekday,
  weekOf,
} from '../../../shared/domain/dates';
import type { DaySummary } from '../../../shared/domain/day';

export interface Week {
  from: LocalDate;
  title: string;
  days: DaySummary[];
}

/** `days` come newest first, and so do the weeks. */
export function groupByWeek(
  days: DaySummary[],
  today: LocalDate,
  weekStartsOn: Weekday,
): Week[] {
  const thisWeek = weekOf(today, weekStartsOn).from;
  const names = {
    [thisWeek]: 'This week',
    [plusDays(thisWeek, -7)]: 'Last week',
  };
  const weeks: Week[] = [];
  for (const day of days) {
    const last = weeks.at(-1);
    if (last && day.date >= last.from) {
      last.days.push(day);
    } else {
      const range = weekOf(day.date, weekStartsOn);
      weeks.push({
        from: range.from,
        title: names[range.from] ?? formatRange(range, today),
        days: [day],
      });
    }
  }
  return weeks;
}
