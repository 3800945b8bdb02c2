import { loadPlan } from '../../../shared/application/loadPlans';
import type { Store } from '../../../shared/application/ports/Store';
import type { Crew } from '../../../shared/domain/crew';
import { format } from '../../../shared/domain/format';
import { placeholderLine } from '../../../shared/domain/line';
import { type Query, useStartingData } from '../../../shared/ui/hooks/useQuery';
import { useStore } from '../../../shared/ui/hooks/useSession';
import type { Routes } from '../../../shared/ui/routes';
import { createCrew, type StartingLine } from '../application/saveCrews';
import { findOperation } from '../domain/catalogue';
import {
  type CrewForm,
  newCrewForm,
  suggestName,
  toCrewForm,
} from '../domain/crewForm';
import { type CrewFormViewModel, useCrewForm } from './useCrewForm';

/** What a new crew starts from: an operation, or another crew. */
export interface CrewTemplate {
  subtitle: string;
  operationId: string;
  form: CrewForm;
  lines: StartingLine[];
  others: Crew[];
}

async function loadTemplate(
  store: Store,
  source: Routes['NewCrew'],
): Promise<CrewTemplate | null> {
  const others = await store.listCrews();
  if ('operationId' in source) {
    const operation = findOperation(source.operationId);
    return {
      subtitle: operation?.name ?? 'Other operation',
      operationId: source.operationId,
      form: newCrewForm(operation, await store.getSettings(), others),
      lines: operation?.suggestedResources.map(placeholderLine) ?? [],
      others,
    };
  }
  const plan = await loadPlan(store, source.copyOf);
  return (
    plan && {
      subtitle: `Copy of ${plan.crew.name}, with ${format.count(plan.resources.length, 'resource')}`,
      operationId: plan.crew.operationId,
      form: {
        ...toCrewForm(plan.crew),
        name: suggestName(plan.crew.name, others),
      },
      lines: plan.resources,
      others,
    }
  );
}

export function useCrewTemplate(
  source: Routes['NewCrew'],
): Query<CrewTemplate | null> {
  return useStartingData(loadTemplate, source);
}

export function useNewCrew({
  form,
  operationId,
  lines,
  others,
}: CrewTemplate): CrewFormViewModel {
  const store = useStore();
  const model = useCrewForm({
    start: () => form,
    others,
    lines,
    async onSave(terms) {
      const crew = await createCrew(store, { ...terms, operationId }, lines);
      model.leave(navigation => {
        // Back from the new crew leads to Crews, not through the steps that made it.
        const [tabs] = navigation.getState().routes;
        navigation.reset({
          index: 1,
          routes: [
            { name: 'Tabs', key: tabs?.key },
            { name: 'CrewDetail', params: { crewId: crew.id } },
          ],
        });
      });
    },
  });
  return model;
}
