import { type DateRange, splitIntoYears } from '../domain/dates';
import type { DateCount } from '../domain/totals';
import type { DayFilter, Store } from './ports/Store';
import type { ProgressListener } from './ports/Vault';

type Counter = Pick<Store, 'countByDate' | 'getDateSpan'>;

/**
 * Visits the filter's days oldest first, in runs of whole dates that hold about
 * `size` days, so that memory stays flat. SQL runs on a thread of its own, so
 * the screen gets its turn at each read.
 */
export async function forEachWindow(
  store: Counter,
  {
    filter,
    size,
    onProgress,
  }: { filter: DayFilter; size: number; onProgress: ProgressListener },
  visit: (part: DayFilter) => Promise<void>,
): Promise<void> {
  const counts = await countEachDate(store, filter);
  const total = counts.reduce((sum, { dayCount }) => sum + dayCount, 0);
  let done = 0;
  for (const { count, ...range } of splitIntoWindows(counts, size)) {
    await visit({ ...filter, ...range });
    done += count;
    onProgress(done / total);
  }
}

/** A year at a time, because even the counts of many years hold the screen up. */
async function countEachDate(
  store: Counter,
  filter: DayFilter,
): Promise<DateCount[]> {
  const span = await store.getDateSpan();
  if (!span) {
    return [];
  }
  const { from = span.from, to = span.to } = filter;
  const counts: DateCount[] = [];
  for (const year of splitIntoYears({ from, to })) {
    counts.push(...(await store.countByDate({ ...filter, ...year })));
  }
  return counts;
}

function splitIntoWindows(counts: DateCount[], size: number) {
  const windows: (DateRange & { count: number })[] = [];
  for (const { date, dayCount } of counts) {
    const last = windows.at(-1);
    if (last && last.count < size) {
      last.to = date;
      last.count += dayCount;
    } else {
      windows.push({ from: date, to: date, count: dayCount });
    }
  }
  return windows;
}
