import { useMemo } from 'react';
import { loadDayPages } from '../../../shared/application/loadDayPages';
import { formatDate, formatDay } from '../../../shared/domain/dates';
import type { Bar, CrewSum } from '../../../shared/domain/totals';
import { usePagedDays } from '../../../shared/ui/hooks/usePagedDays';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useReadAhead } from '../../../shared/ui/hooks/useReadAhead';
import { useSettings } from '../../../shared/ui/hooks/useSession';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { daysOf, loadOverview } from '../application/loadHistory';
import { groupByWeek, type Week } from '../domain/weeks';

const CHARTED_DAYS = 14;

export interface HistoryViewModel {
  /** The query that the screen is still waiting for, if any. */
  awaited: Query<unknown> | undefined;
  crewName: string | undefined;
  toDate: CrewSum | undefined;
  bars: Bar[];
  weeks: Week[];
  loadMore(): void;
}

export function useHistoryAhead(crewId: string): void {
  useReadAhead(loadDayPages, daysOf(crewId), 1);
  useReadAhead(loadOverview, crewId);
}

export function useHistory(crewId: string): HistoryViewModel {
  const today = useToday();
  const { weekStartsOn } = useSettings();
  const paged = usePagedDays(daysOf(crewId));
  const overview = useQuery(loadOverview, crewId);
  const [[crew] = [], [toDate] = []] = overview.data ?? [];
  const days = paged.data?.days;

  return {
    awaited: [paged, overview].find(query => !query.data),
    crewName: crew?.name,
    toDate,
    bars: (days ?? [])
      .slice(0, CHARTED_DAYS)
      .reverse()
      .map(({ date, revenue, totalCost, isIncomplete }) => ({
        title: formatDay(date, today),
        tick: formatDate(date, 'd'),
        dayCount: 1,
        incompleteCount: Number(isIncomplete),
        revenue,
        totalCost,
      })),
    weeks: useMemo(
      () => groupByWeek(days ?? [], today, weekStartsOn),
      [days, today, weekStartsOn],
    ),
    loadMore: () => paged.loadMore(),
  };
}
