import { useCallback } from 'react';
import { loadPlan } from '../../../shared/application/loadPlans';
import type { Store } from '../../../shared/application/ports/Store';
import type { Crew } from '../../../shared/domain/crew';
import type { LocalDate } from '../../../shared/domain/dates';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useToday } from '../../../shared/ui/hooks/useToday';
import type { Routes } from '../../../shared/ui/routes';
import { type Drafts, listUnfinished, loadDrafts } from '../application/drafts';
import { type DayPlan, planOfCrew } from '../domain/dayPlan';

export interface NewResult {
  crew: Crew;
  plan: DayPlan;
  date: LocalDate;
  drafts: Drafts;
}

/** Opens on the date asked for, else on the crew's unfinished result, else on today. */
export function useShiftResult({
  crewId,
  date,
}: Routes['ShiftResult']): Query<NewResult | null> {
  const today = useToday();
  return useQuery(
    useCallback(
      async (store: Store) => {
        const [crewPlan, drafts] = await Promise.all([
          loadPlan(store, crewId),
          loadDrafts(store),
        ]);
        const unfinished = listUnfinished(drafts)
          .filter(draft => draft.crewId === crewId)
          .at(-1);
        return (
          crewPlan && {
            crew: crewPlan.crew,
            plan: planOfCrew(crewPlan),
            date: date ?? unfinished?.date ?? today,
            drafts,
          }
        );
      },
      [crewId, date, today],
    ),
  );
}
