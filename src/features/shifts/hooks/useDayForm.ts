import { useMemo } from 'react';
import { type LocalDate } from '../../../shared/domain/dates';
import type { DaySummary, ShiftDay } from '../../../shared/domain/day';
import { format } from '../../../shared/domain/format';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { type Bind, binder, useForm } from '../../../shared/ui/hooks/useForm';
import { useLeaveGuard } from '../../../shared/ui/hooks/useLeaveGuard';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { useToday } from '../../../shared/ui/hooks/useToday';
import {
  correctionKey,
  type Drafts,
  newResultKey,
  resumeDraft,
  toDraft,
} from '../application/drafts';
import { saveResults } from '../application/saveResults';
import {
  type DayField,
  type DayForm,
  followProduction,
  newDayForm,
  toDayForm,
} from '../domain/dayForm';
import type { DayPlan } from '../domain/dayPlan';
import {
  type DayReading,
  readDayForm,
  readDayLines,
} from '../domain/readDayForm';
import { queryProduction } from '../domain/unusualProduction';
import { useConfirmReplace } from './useConfirmReplace';
import { useKeptDraft } from './useKeptDraft';
import { useOtherDays } from './useOtherDays';

interface Options {
  plan: DayPlan;
  /** The date that the form opens on. */
  date: LocalDate;
  drafts: Drafts;
  corrects?: ShiftDay;
  /** A new one starts the form afresh. */
  subject?: string;
}

export interface DayFormViewModel {
  subject: string;
  isCorrection: boolean;
  plan: DayPlan;
  values: DayForm;
  update(changes: Partial<DayForm>): void;
  bind: Bind<DayField>;
  reading: DayReading;
  isChanged: boolean;
  /** The crew's other result on the chosen date. */
  existingDay: DaySummary | undefined;
  productionWarning: string | undefined;
  canSave: boolean;
  save(then: () => void): void;
  dropDraft(): void;
  leave(): void;
}

export function useDayForm({
  plan,
  date,
  drafts,
  corrects,
  subject = '',
}: Options): DayFormViewModel {
  const store = useStore();
  const today = useToday();
  const showToast = useToast();
  const confirmReplace = useConfirmReplace();

  const untouchedOn = (day: LocalDate) =>
    corrects ? toDayForm(corrects) : newDayForm(plan, day);
  const keyOn = (day: LocalDate) =>
    corrects ? correctionKey(corrects) : newResultKey(plan.crewId, day);
  const form = useForm(
    () => resumeDraft(plan, untouchedOn(date), drafts.get(keyOn(date))),
    subject,
  );
  const { values } = form;

  const untouched = untouchedOn(values.date);
  const update = (changes: Partial<DayForm>) =>
    form.update({
      ...followProduction(plan, values, untouched, changes.production),
      ...changes,
    });
  const draft = toDraft(values, untouched);
  const dropDraft = useKeptDraft(subject, keyOn(values.date), draft);
  const leave = useLeaveGuard(draft !== null, dropDraft);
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
    subject,
    isCorrection: corrects !== undefined,
    plan,
    values,
    update,
    bind: binder<DayField>({ values, update }, reading.problems),
    reading,
    isChanged: draft !== null,
    existingDay,
    productionWarning: reading.preview
      ? queryProduction(reading.preview, median)
      : undefined,
    canSave: reading.result !== null && !save.isPending,
    save: save.run,
    dropDraft,
    leave,
  };
}
