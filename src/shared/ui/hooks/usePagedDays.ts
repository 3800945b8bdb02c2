import { useState } from 'react';
import {
  type DayPages,
  loadDayPages,
  type PagedQuery,
} from '../../application/loadDayPages';
import { differs } from '../../domain/collections';
import { useAction } from './useAction';
import { type Query, useQuery } from './useQuery';
import { useSession } from './useSession';

export interface PagedDays extends Query<DayPages> {
  loadMore(): void;
}

/** After a write the list reloads to the depth it had reached, to keep its place. */
export function usePagedDays(query: PagedQuery): PagedDays {
  const { lookup } = useSession();
  const [depth, setDepth] = useState({ query, pageCount: 1 });
  const pageCount = differs(depth.query, query) ? 1 : depth.pageCount;
  const pages = useQuery(loadDayPages, query, pageCount);

  const more = useAction(async () => {
    if (pages.isCurrent && pages.data?.hasMore) {
      // Read first, so that a page that fails leaves the others on show.
      await lookup(loadDayPages, query, pageCount + 1).read();
      setDepth({ query, pageCount: pageCount + 1 });
    }
  }, 'Could not load more days');

  return { ...pages, loadMore: more.run };
}
