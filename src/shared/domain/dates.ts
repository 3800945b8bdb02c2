import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';
import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { startOfWeek } from 'date-fns/startOfWeek';
import { EARLIEST_DATE } from './limits';
import { demand, type Reading } from './reading';

/** A date on the phone's own calendar, YYYY-MM-DD. It never passes through UTC. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

/** Numbered as JavaScript does, from Sunday as 0. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0] as const;
export type Weekday = (typeof WEEKDAYS)[number];

export function toLocalDate(instant: Date): LocalDate {
  return formatISO(instant, { representation: 'date' });
}

function partsOf(
  date: LocalDate,
): [year: number, monthIndex: number, day: number] {
  const [year, month, day] = date.split('-');
  return [Number(year), Number(month) - 1, Number(day)];
}

/** Noon exists on every date, whereas daylight saving can skip midnight. */
export function atNoon(date: LocalDate): Date {
  return new Date(...partsOf(date), 12);
}

export function isLocalDate(text: string): boolean {
  return /^\d{4}-\d\d-\d\d$/.test(text) && toLocalDate(atNoon(text)) === text;
}

export function plusDays(date: LocalDate, days: number): LocalDate {
  return toLocalDate(addDays(atNoon(date), days));
}

export function daysBetween(from: LocalDate, to: LocalDate): number {
  return differenceInCalendarDays(atNoon(to), atNoon(from));
}

export function dayOf(date: LocalDate): DateRange {
  return { from: date, to: date };
}

export function weekOf(date: LocalDate, weekStartsOn: Weekday): DateRange {
  const from = toLocalDate(startOfWeek(atNoon(date), { weekStartsOn }));
  return { from, to: plusDays(from, 6) };
}

export function monthOf(date: LocalDate): DateRange {
  return {
    from: `${date.slice(0, 8)}01`,
    to: toLocalDate(endOfMonth(atNoon(date))),
  };
}

export function yearOf(date: LocalDate): DateRange {
  return { from: `${date.slice(0, 4)}-01-01`, to: `${date.slice(0, 4)}-12-31` };
}

export function splitIntoYears({ from, to }: DateRange): DateRange[] {
  const [[first], [last]] = [partsOf(from), partsOf(to)];
  return Array.from({ length: last - first + 1 }, (_, index) => {
    const year = yearOf(String(first + index).padStart(4, '0'));
    return {
      from: year.from > from ? year.from : from,
      to: year.to < to ? year.to : to,
    };
  });
}

export function readShiftDate(
  date: LocalDate,
  today: LocalDate,
): Reading<LocalDate> {
  if (!isLocalDate(date) || date < EARLIEST_DATE) {
    return demand(`Choose a date from ${EARLIEST_DATE.slice(0, 4)} on`);
  }
  return date > today
    ? demand('The date cannot be in the future')
    : { value: date };
}

export function formatDate(date: LocalDate, pattern: string): string {
  return format(atNoon(date), pattern);
}

const share = (a: LocalDate, b: LocalDate, part: 'YYYY' | 'YYYY-MM') =>
  a.startsWith(b.slice(0, part.length));

/** Whether the date can go without its year and not be mistaken. */
function isNear(date: LocalDate, today: LocalDate): boolean {
  return share(date, today, 'YYYY') || Math.abs(daysBetween(date, today)) < 90;
}

/** "Thu 7 Jan" */
export function formatDay(date: LocalDate, today: LocalDate): string {
  return formatDate(date, isNear(date, today) ? 'EEE d MMM' : 'EEE d MMM yyyy');
}

/** "4–10 Jan", "28 Dec 2020 – 3 Jan 2021" */
export function formatRange({ from, to }: DateRange, today: LocalDate): string {
  if (from === to) {
    return formatDay(from, today);
  }
  if (!share(from, to, 'YYYY') && !isNear(from, today)) {
    return `${formatDate(from, 'd MMM yyyy')} – ${formatDate(to, 'd MMM yyyy')}`;
  }
  const end = formatDate(
    to,
    isNear(from, today) && isNear(to, today) ? 'd MMM' : 'd MMM yyyy',
  );
  return share(from, to, 'YYYY-MM')
    ? `${formatDate(from, 'd')}–${end}`
    : `${formatDate(from, 'd MMM')} – ${end}`;
}
