import { useCallback } from 'react';
import type { Store } from '../../../shared/application/ports/Store';
import { formatDate } from '../../../shared/domain/dates';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useSettings } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { useServices } from '../../../shared/ui/services';
import { loadToday, type Today } from '../application/loadToday';
import { writeTargets } from '../domain/describeTargets';

export interface CrewsViewModel {
  query: Query<Today>;
  dateLabel: string;
  shareTargets(): void;
}

export function useCrewsScreen(): CrewsViewModel {
  const today = useToday();
  const { weekStartsOn } = useSettings();
  const { exporter } = useServices();
  const showToast = useToast();
  const query = useQuery(
    useCallback(
      (store: Store) => loadToday(store, today, weekStartsOn),
      [today, weekStartsOn],
    ),
  );

  const share = useAction(async () => {
    const { text, leftOut } = writeTargets(query.data?.crews ?? [], today);
    if (text) {
      await exporter.shareText(text);
    }
    // Afterwards, because the share sheet would hide it.
    if (leftOut) {
      showToast({
        text: text ? leftOut : `Nothing to share yet. ${leftOut}`,
        seconds: 8,
      });
    }
  }, 'Could not share the targets, try again');

  return {
    query,
    dateLabel: formatDate(today, 'EEEE d MMMM'),
    shareTargets: share.run,
  };
}
