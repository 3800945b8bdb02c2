import { useMemo } from 'react';
import type { DaySummary } from '../../../shared/domain/day';
import { format } from '../../../shared/domain/format';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { type Bind, binder } from '../../../shared/ui/hooks/useForm';
import { useLeaveGuard } from '../../../shared/ui/hooks/useLeaveGuard';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import { saveResults } from '../application/saveResults';
import type { DayField } from '../domain/dayForm';
import type { DayPlan } from '../domain/dayPlan';
import {
  type DayReading,
  readDayForm,
  readDayLines,
} from '../domain/readDayForm';
import { queryProduction } from '../domain/unusualProduction';
import { useConfirmReplace } from './useConfirmReplace';
import {
  type DayFormStart,
  type DraftedForm,
  useDraftedForm,
} from './useDraftedForm';
import { useOtherDays } from './useOtherDays';

export interface DayFormViewModel extends DraftedForm {
  subject: string;
  isCorrection: boolean;
  plan: DayPlan;
  bind: Bind<DayField>;
  reading: DayReading;
  /** The crew's other result on the chosen date. */
  existingDay: DaySummary | undefined;
  productionWarning: string | undefined;
  canSave: boolean;
  save(then: () => void): void;
  leave(): void;
}

export function useDayForm(start: DayFormStart): DayFormViewModel {
  const { plan, corrects, subject = '' } = start;
  const store = useStore();
  const today = useToday();
  const showToast = useToast();
  const confirmReplace = useConfirmReplace();

  const form = useDraftedForm(start);
  const { values, dropDraft } = form;
  const leave = useLeaveGuard(form.isChanged, dropDraft);
  const { changedLines } = values;
  const lines = useMemo(
    () => readDayLines(plan, changedLines),
    [plan, changedLines],
  );
  const reading = readDayForm(plan, values, today, lines);
  const { existingDay, median } = useOtherDays(
    plan.crewId,
    values.date,
    corrects?.id,
  );

  const save = useAction(async (then: () => void) => {
    const { result } = reading;
    if (
      result &&
      (await saveResults(store, {
        date: result.date,
        results: [result],
        corrects,
        confirmReplace,
      }))
    ) {
      dropDraft();
      showToast({
        text: `Day saved: ${format.profit(result.profit, '')}`,
        isIncomplete: result.isIncomplete,
      });
      then();
    }
  });

  return {
    ...form,
    subject,
    isCorrection: corrects !== undefined,
    plan,
    bind: binder<DayField>(form, reading.problems),
    reading,
    existingDay,
    productionWarning: reading.preview
      ? queryProduction(reading.preview, median)
      : undefined,
    canSave: reading.result !== null && !save.isPending,
    save: save.run,
    leave,
  };
}
