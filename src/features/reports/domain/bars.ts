import {
  type DateRange,
  dayOf,
  daysBetween,
  formatDate,
  formatRange,
  type LocalDate,
  monthOf,
  plusDays,
  type Weekday,
  weekOf,
  yearOf,
} from '../../../shared/domain/dates';
import {
  addTotals,
  type Bar,
  type DateSum,
} from '../../../shared/domain/totals';
import type { Calendar } from './ranges';

interface Scale {
  upToDays: number;
  periodOf(date: LocalDate, weekStartsOn: Weekday): DateRange;
  tick: string;
}

const BY_DAY = 31;
const BY_YEAR: Scale = { upToDays: Infinity, periodOf: yearOf, tick: 'yyyy' };
const SCALES: Scale[] = [
  { upToDays: 7, periodOf: dayOf, tick: 'EEE' },
  { upToDays: BY_DAY, periodOf: dayOf, tick: 'd' },
  { upToDays: 26 * 7, periodOf: weekOf, tick: 'd MMM' },
  { upToDays: 366, periodOf: monthOf, tick: 'MMM' },
  { upToDays: 4 * 366, periodOf: monthOf, tick: 'MMM yy' },
];

/** One bar for each day, week, month or year, to suit the range. `sums` are oldest first. */
export function toBars(
  sums: DateSum[],
  range: DateRange,
  { today, weekStartsOn }: Calendar,
): Bar[] {
  const [first, last] = [sums[0], sums.at(-1)];
  if (!first || !last) {
    return [];
  }
  // A long range is drawn from its first result to its last, without empty ends.
  const drawn =
    daysBetween(range.from, range.to) < BY_DAY
      ? range
      : { from: first.date, to: last.date };
  const length = daysBetween(drawn.from, drawn.to) + 1;
  const scale = SCALES.find(({ upToDays }) => length <= upToDays) ?? BY_YEAR;

  const bars: Bar[] = [];
  let next = 0;
  for (
    let from = drawn.from, to = '';
    to !== drawn.to;
    from = plusDays(to, 1)
  ) {
    const end = scale.periodOf(from, weekStartsOn).to;
    to = end < drawn.to ? end : drawn.to;
    const start = next;
    while (next < sums.length && (sums[next]?.date ?? '') <= to) {
      next += 1;
    }
    bars.push({
      title: formatRange({ from, to }, today),
      tick: formatDate(from, scale.tick),
      ...addTotals(sums.slice(start, next)),
    });
  }
  return bars;
}
