import { loadPlan } from '../../../shared/application/loadPlans';
import type { Store } from '../../../shared/application/ports/Store';
import { costCrew } from '../../../shared/domain/costing';
import type { CrewPlan } from '../../../shared/domain/crew';
import type { CostedCrew } from '../domain/describeTargets';

export type CostedPlan = CrewPlan & CostedCrew;

export function costPlan(plan: CrewPlan): CostedPlan {
  return { ...plan, totals: costCrew(plan.crew, plan.resources) };
}

export async function loadCostedPlan(
  store: Store,
  crewId: string,
): Promise<CostedPlan | null> {
  const plan = await loadPlan(store, crewId);
  return plan && costPlan(plan);
}
