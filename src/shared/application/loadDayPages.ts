import type { DaySummary } from '../domain/day';
import type { Reader } from './lookups';
import type { DayQuery } from './ports/Store';

const LATER_PAGE = 30;

/** Its limit is the size of the first page. */
export type PagedQuery = DayQuery & { limit: number };

export interface DayPages {
  days: DaySummary[];
  hasMore: boolean;
}

/** Pages that were read since the last write are not read again. */
export async function loadDayPages(
  reader: Reader,
  query: PagedQuery,
  pageCount: number,
): Promise<DayPages> {
  const isFirst = pageCount === 1;
  const before = isFirst
    ? []
    : (await reader.lookup(loadDayPages, query, pageCount - 1).read()).days;
  const size = isFirst ? query.limit : LATER_PAGE;
  const days = await reader.listDays({
    ...query,
    offset: before.length,
    limit: size + 1,
  });
  return {
    days: [...before, ...days.slice(0, size)],
    hasMore: days.length > size,
  };
}
