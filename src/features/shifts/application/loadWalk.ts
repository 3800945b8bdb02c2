import type { Store } from '../../../shared/application/ports/Store';
import type { CrewPlan } from '../../../shared/domain/crew';
import type { LocalDate } from '../../../shared/domain/dates';
import { type Drafts, loadDrafts } from './drafts';
import { loadRound } from './loadRound';

/** The crews that lacked a result on the date when the walk began. */
export interface Walk {
  date: LocalDate;
  crews: CrewPlan[];
  drafts: Drafts;
}

export async function loadWalk(store: Store, date: LocalDate): Promise<Walk> {
  const [round, drafts] = await Promise.all([
    loadRound(store, date),
    loadDrafts(store),
  ]);
  return { date, crews: round.filter(entry => !entry.hasResult), drafts };
}
