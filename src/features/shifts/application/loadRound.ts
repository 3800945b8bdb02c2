import { loadPlans } from '../../../shared/application/loadPlans';
import type { Store } from '../../../shared/application/ports/Store';
import type { CrewPlan } from '../../../shared/domain/crew';
import { dayOf, type LocalDate } from '../../../shared/domain/dates';

export interface RoundEntry extends CrewPlan {
  hasResult: boolean;
}

/** The active crews, and whether each has a result on the date. */
export async function loadRound(
  store: Store,
  date: LocalDate,
): Promise<RoundEntry[]> {
  const [plans, days] = await Promise.all([
    loadPlans(store, { archived: false }),
    store.listDays(dayOf(date)),
  ]);
  const entered = new Set(days.map(day => day.crewId));
  return plans.map(plan => ({ ...plan, hasResult: entered.has(plan.crew.id) }));
}
