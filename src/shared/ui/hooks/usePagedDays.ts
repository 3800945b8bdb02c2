import { useCallback, useMemo, useState } from 'react';
import type { DayQuery, Store } from '../../application/ports/Store';
import type { DaySummary } from '../../domain/day';
import { useAction } from './useAction';
import { type Query, useQuery } from './useQuery';
import { useStore } from './useSession';

export interface DayPages {
  days: DaySummary[];
  hasMore: boolean;
}

export interface PagedDays extends Query<DayPages> {
  loadMore(): void;
}

const LATER_PAGE = 30;

async function loadPage(
  store: Store,
  query: DayQuery,
  offset: number,
  size: number,
): Promise<DayPages> {
  const days = await store.listDays({ ...query, offset, limit: size + 1 });
  return { days: days.slice(0, size), hasMore: days.length > size };
}

/** `query` must keep its identity until the question changes. */
export function usePagedDays(query: DayQuery, firstPage: number): PagedDays {
  const store = useStore();
  // After a write the list reloads to the depth it had reached, to keep its place.
  const depths = useMemo(() => new WeakMap<DayQuery, number>(), []);
  const first = useQuery(
    useCallback(
      () => loadPage(store, query, 0, depths.get(query) ?? firstPage),
      [store, query, depths, firstPage],
    ),
  );
  const [extended, setExtended] = useState<{
    base: DayPages | undefined;
    pages: DayPages;
  }>();
  const pages =
    extended && extended.base === first.data ? extended.pages : first.data;

  const more = useAction(async () => {
    if (pages?.hasMore && first.isCurrent) {
      const next = await loadPage(store, query, pages.days.length, LATER_PAGE);
      const days = [...pages.days, ...next.days];
      depths.set(query, days.length);
      setExtended({ base: first.data, pages: { ...next, days } });
    }
  }, 'Could not load more days');

  return { ...first, data: pages, loadMore: more.run };
}
