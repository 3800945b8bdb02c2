import type { DateRange } from '../domain/dates';
import { addTotals, type DateSum } from '../domain/totals';
import type { DayFilter, Store } from './ports/Store';
import type { ProgressListener } from './ports/Vault';

/**
 * Visits the filter's days oldest first, in runs of whole dates that hold about
 * `size` days, so that memory stays flat. SQL runs on a thread of its own, so
 * the screen gets its turn at each read.
 */
export async function forEachWindow(
  store: Pick<Store, 'sumByDate'>,
  {
    filter,
    size,
    onProgress,
  }: { filter: DayFilter; size: number; onProgress: ProgressListener },
  visit: (part: DayFilter) => Promise<void>,
): Promise<void> {
  const sums = await store.sumByDate(filter);
  const { dayCount } = addTotals(sums);
  let done = 0;
  for (const { count, ...range } of splitIntoWindows(sums, size)) {
    await visit({ ...filter, ...range });
    done += count;
    onProgress(done / dayCount);
  }
}

function splitIntoWindows(sums: DateSum[], size: number) {
  const windows: (DateRange & { count: number })[] = [];
  for (const { date, dayCount } of sums) {
    const last = windows.at(-1);
    if (last && (last.count < size || last.to === date)) {
      last.to = date;
      last.count += dayCount;
    } else {
      windows.push({ from: date, to: date, count: dayCount });
    }
  }
  return windows;
}
