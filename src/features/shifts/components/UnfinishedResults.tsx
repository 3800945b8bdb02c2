import PencilLine from 'lucide-react-native/icons/pencil-line';
import type { Store } from '../../../shared/application/ports/Store';
import { formatDay } from '../../../shared/domain/dates';
import { Notice } from '../../../shared/ui/components/Notice';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import { useQuery } from '../../../shared/ui/hooks/useQuery';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { listUnfinished, loadDrafts } from '../application/drafts';

async function loadUnfinished(store: Store) {
  const unfinished = listUnfinished(await loadDrafts(store));
  const crews = await store.listCrews({
    ids: unfinished.map(draft => draft.crewId),
    archived: false,
  });
  return crews.flatMap(({ id, name }) =>
    unfinished
      .filter(draft => draft.crewId === id)
      .map(draft => ({ ...draft, name })),
  );
}

/** The way back to results that were half typed when the app was closed. */
export function UnfinishedResults() {
  const today = useToday();
  const { navigate } = useAppNavigation();
  const { data = [] } = useQuery(loadUnfinished);

  return data.map(({ crewId, date, name }) => (
    <Notice
      key={crewId + date}
      tone="accent"
      icon={PencilLine}
      title="Unsaved result"
      detail={`${name} · ${formatDay(date, today)}`}
      onPress={() => navigate('ShiftResult', { crewId, date })}
    />
  ));
}
