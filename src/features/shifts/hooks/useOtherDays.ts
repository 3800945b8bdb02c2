import type { Store } from '../../../shared/application/ports/Store';
import { dayOf, type LocalDate } from '../../../shared/domain/dates';
import type { DaySummary } from '../../../shared/domain/day';
import { useStartingData } from '../../../shared/ui/hooks/useQuery';
import { medianProduction, RECENT_DAYS } from '../domain/unusualProduction';

async function loadOtherDays(
  store: Store,
  crewId: string,
  date: LocalDate,
  ownId: string | undefined,
) {
  const crewIds = [crewId];
  const isOther = (day: DaySummary) => day.id !== ownId;
  const [onDate, recent] = await Promise.all([
    store.listDays({ crewIds, ...dayOf(date) }),
    store.listDays({ crewIds, limit: RECENT_DAYS }),
  ]);
  return {
    existingDay: onDate.find(isOther),
    median: medianProduction(recent.filter(isOther)),
  };
}

/** The crew's result on the date and its usual production, leaving out the day being corrected. */
export function useOtherDays(
  crewId: string,
  date: LocalDate,
  ownId: string | undefined,
) {
  const { data, isCurrent } = useStartingData(
    loadOtherDays,
    crewId,
    date,
    ownId,
  );
  return (isCurrent && data) || { existingDay: undefined, median: null };
}
