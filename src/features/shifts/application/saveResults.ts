import { v4 as uuid } from 'uuid';
import type { Store } from '../../../shared/application/ports/Store';
import { dayOf, type LocalDate } from '../../../shared/domain/dates';
import type {
  DayResult,
  DaySummary,
  ShiftDay,
} from '../../../shared/domain/day';
import { keepDraft, newResultKey } from './drafts';

interface Saving {
  date: LocalDate;
  results: DayResult[];
  /** The saved day that a single result corrects. */
  corrects?: ShiftDay;
  confirmReplace(taken: DaySummary[]): Promise<boolean>;
}

/** Saves one date's results in one write. False if the user kept what was there. */
export async function saveResults(
  store: Store,
  { date, results, corrects, confirmReplace }: Saving,
): Promise<boolean> {
  const onDate = await store.listDays({
    ...dayOf(date),
    crewIds: results.map(result => result.crewId),
  });
  const taken = onDate.filter(day => day.id !== corrects?.id);
  if (taken.length > 0 && !(await confirmReplace(taken))) {
    return false;
  }
  const now = new Date().toISOString();
  await store.saveDay(
    ...results.map(result => ({
      ...result,
      id: corrects?.id ?? uuid(),
      createdAt: corrects?.createdAt ?? now,
      updatedAt: now,
    })),
  );
  await Promise.all(
    results.map(({ crewId }) =>
      keepDraft(store, newResultKey(crewId, date), null),
    ),
  );
  return true;
}
