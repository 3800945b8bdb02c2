import { groupedBy } from '../domain/collections';
import type { CrewPlan } from '../domain/crew';
import { inCategoryOrder } from '../domain/line';
import type { CrewFilter, Store } from './ports/Store';

/** Crews by name, each with its lines in the order that screens show them. */
export async function loadPlans(
  store: Store,
  filter: CrewFilter,
): Promise<CrewPlan[]> {
  const crews = await store.listCrews(filter);
  const resources = await store.listResources(crews.map(crew => crew.id));
  const byCrew = groupedBy(
    inCategoryOrder(resources),
    resource => resource.crewId,
  );
  return crews.map(crew => ({ crew, resources: byCrew.get(crew.id) ?? [] }));
}

export async function loadPlan(
  store: Store,
  crewId: string,
): Promise<CrewPlan | null> {
  const [plan] = await loadPlans(store, { ids: [crewId] });
  return plan ?? null;
}
