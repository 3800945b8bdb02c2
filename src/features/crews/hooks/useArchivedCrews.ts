import type { Store } from '../../../shared/application/ports/Store';
import type { Crew } from '../../../shared/domain/crew';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { updateCrew } from '../application/saveCrews';

export interface ArchivedCrewsViewModel {
  query: Query<Crew[]>;
  bringBack(crew: Crew): void;
}

const loadArchived = (store: Store) => store.listCrews({ archived: true });

export function useArchivedCrews(): ArchivedCrewsViewModel {
  const store = useStore();
  const showToast = useToast();
  const bringBack = useAction(async (crew: Crew) => {
    await updateCrew(store, crew, { archived: false });
    showToast({ text: `${crew.name} is back in Crews` });
  });
  return { query: useQuery(loadArchived), bringBack: bringBack.run };
}
