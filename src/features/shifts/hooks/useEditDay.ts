import { useMemo } from 'react';
import { loadPlan } from '../../../shared/application/loadPlans';
import type { Store } from '../../../shared/application/ports/Store';
import { recostDay } from '../../../shared/domain/costing';
import type { CrewPlan } from '../../../shared/domain/crew';
import type { DayLine, ShiftDay } from '../../../shared/domain/day';
import { type Query, useStartingData } from '../../../shared/ui/hooks/useQuery';
import { type Drafts, loadDrafts } from '../application/drafts';
import { planOfDay } from '../domain/dayPlan';
import {
  findPresentFigures,
  linesOfDay,
  withChange,
} from '../domain/lineChanges';
import { type DayFormViewModel, useDayForm } from './useDayForm';

export interface Correction extends CrewPlan {
  day: ShiftDay;
  drafts: Drafts;
}

export interface EditDayViewModel extends DayFormViewModel {
  /** What the day's unpriced lines would become at the crew's present figures. */
  presentFigures: DayLine[];
  applyPresentFigures(): void;
}

async function loadCorrection(
  store: Store,
  id: string,
): Promise<Correction | null> {
  const [stored] = await store.readDays({ id });
  const day = stored && recostDay(stored)?.day;
  const crewPlan = day && (await loadPlan(store, day.crewId));
  return day && crewPlan
    ? { ...crewPlan, day, drafts: await loadDrafts(store) }
    : null;
}

export function useCorrection(dayId: string): Query<Correction | null> {
  return useStartingData(loadCorrection, dayId);
}

export function useEditDay({
  day,
  drafts,
  resources,
}: Correction): EditDayViewModel {
  const plan = useMemo(() => planOfDay(day), [day]);
  const model = useDayForm({ plan, date: day.date, drafts, corrects: day });
  const { changedLines } = model.values;
  const presentFigures = useMemo(
    () => findPresentFigures(linesOfDay(plan, changedLines), resources),
    [plan, changedLines, resources],
  );

  return {
    ...model,
    presentFigures,
    applyPresentFigures: () =>
      model.update({
        changedLines: presentFigures.reduce(
          (changed, line) => withChange(plan, changed, line),
          changedLines,
        ),
      }),
  };
}
