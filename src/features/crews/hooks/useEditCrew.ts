import { loadPlan } from '../../../shared/application/loadPlans';
import type { Store } from '../../../shared/application/ports/Store';
import type { Crew, CrewPlan } from '../../../shared/domain/crew';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { useAppNavigation } from '../../../shared/ui/hooks/useAppNavigation';
import { type Question, useConfirm } from '../../../shared/ui/hooks/useConfirm';
import { type Query, useStartingData } from '../../../shared/ui/hooks/useQuery';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { updateCrew } from '../application/saveCrews';
import { toCrewForm } from '../domain/crewForm';
import { type CrewFormViewModel, useCrewForm } from './useCrewForm';

export interface EditableCrew extends CrewPlan {
  others: Crew[];
  hasDays: boolean;
}

export interface EditCrewViewModel extends CrewFormViewModel {
  duplicate(): void;
  remove(): void;
}

async function loadEditableCrew(
  store: Store,
  crewId: string,
): Promise<EditableCrew | null> {
  const [plan, crews, days] = await Promise.all([
    loadPlan(store, crewId),
    store.listCrews(),
    store.listDays({ crewIds: [crewId], limit: 1 }),
  ]);
  return (
    plan && {
      ...plan,
      others: crews.filter(crew => crew.id !== crewId),
      hasDays: days.length > 0,
    }
  );
}

export function useEditableCrew(crewId: string): Query<EditableCrew | null> {
  return useStartingData(loadEditableCrew, crewId);
}

function removalQuestion(name: string, hasDays: boolean): Question {
  return hasDays
    ? {
        title: `Archive ${name}?`,
        message:
          'It has saved days, so it is hidden from Crews but kept for Reports. You can bring it back from Settings.',
        confirmLabel: 'Archive',
        isHarmless: true,
      }
    : {
        title: `Delete ${name}?`,
        message:
          'It has no saved days, so the crew and its resources are deleted for good.',
        confirmLabel: 'Delete',
      };
}

export function useEditCrew({
  crew,
  resources,
  others,
  hasDays,
}: EditableCrew): EditCrewViewModel {
  const store = useStore();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();

  const model = useCrewForm({
    start: () => toCrewForm(crew),
    others,
    lines: resources,
    async onSave(terms) {
      await updateCrew(store, crew, terms);
      model.leave();
    },
  });

  const remove = useAction(async () => {
    if (await confirm(removalQuestion(crew.name, hasDays))) {
      const outcome = await store.deleteOrArchiveCrew(crew.id);
      showToast({ text: `${crew.name} ${outcome}`, endsOffers: true });
      model.leave(to => to.popToTop());
    }
  });

  return {
    ...model,
    remove: remove.run,
    duplicate: () => navigation.replace('NewCrew', { copyOf: crew.id }),
  };
}
