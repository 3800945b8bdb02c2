import { loadPlan } from '../../../shared/application/loadPlans';
import type { Store } from '../../../shared/application/ports/Store';
import type { Crew } from '../../../shared/domain/crew';
import type { LocalDate } from '../../../shared/domain/dates';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useToday } from '../../../shared/ui/hooks/useToday';
import type { Routes } from '../../../shared/ui/routes';
import { type Drafts, loadDrafts } from '../application/drafts';
import { type DayPlan, planOfCrew } from '../domain/dayPlan';

export interface NewResult {
  crew: Crew;
  plan: DayPlan;
  date: LocalDate;
  drafts: Drafts;
}

async function loadNewResult(
  store: Store,
  crewId: string,
  date: LocalDate,
): Promise<NewResult | null> {
  const [crewPlan, drafts] = await Promise.all([
    loadPlan(store, crewId),
    loadDrafts(store),
  ]);
  return (
    crewPlan && {
      crew: crewPlan.crew,
      plan: planOfCrew(crewPlan),
      date,
      drafts,
    }
  );
}

export function useShiftResult({
  crewId,
  date,
}: Routes['ShiftResult']): Query<NewResult | null> {
  const today = useToday();
  return useQuery(loadNewResult, crewId, date ?? today);
}
