import type { LocalDate } from '../../../shared/domain/dates';
import type { ShiftDay } from '../../../shared/domain/day';
import {
  DISCARD_CHANGES,
  type Question,
  useConfirm,
} from '../../../shared/ui/hooks/useConfirm';
import { type Form, useForm } from '../../../shared/ui/hooks/useForm';
import { useStore } from '../../../shared/ui/hooks/useSession';
import {
  correctionKey,
  type Drafts,
  loadDrafts,
  newResultKey,
  resumeDraft,
  toDraft,
} from '../application/drafts';
import {
  type DayForm,
  followProduction,
  newDayForm,
  toDayForm,
} from '../domain/dayForm';
import type { DayPlan } from '../domain/dayPlan';
import { useKeptDraft } from './useKeptDraft';

export interface DayFormStart {
  plan: DayPlan;
  /** The date that the form opens on. */
  date: LocalDate;
  drafts: Drafts;
  corrects?: ShiftDay;
  /** A new one starts the form afresh. */
  subject?: string;
}

export interface DraftedForm extends Form<DayForm> {
  /** False if the date stays as it was. */
  changeDate(date: LocalDate): Promise<boolean>;
  dropDraft(): void;
}

const OPEN_UNSAVED: Question = {
  ...DISCARD_CHANGES,
  message:
    'That date has an unsaved result of its own, which will take the place of what you entered here.',
};

/** What was typed for a day, resumed from its draft and kept as one. */
export function useDraftedForm({
  plan,
  date,
  drafts,
  corrects,
  subject = '',
}: DayFormStart): DraftedForm {
  const store = useStore();
  const confirm = useConfirm();
  const untouchedOn = (day: LocalDate) =>
    corrects ? toDayForm(corrects) : newDayForm(plan, day);
  const keyOn = (day: LocalDate) =>
    corrects ? correctionKey(corrects) : newResultKey(plan.crewId, day);

  const { values, update } = useForm(
    () => resumeDraft(plan, untouchedOn(date), drafts.get(keyOn(date))),
    subject,
  );
  const untouched = untouchedOn(values.date);
  const draft = toDraft(values, untouched);
  const dropDraft = useKeptDraft(subject, keyOn(values.date), draft);

  return {
    values,
    isChanged: draft !== null,
    dropDraft,
    update: changes =>
      update({
        ...followProduction(plan, values, untouched, changes.production),
        ...changes,
      }),
    async changeDate(day) {
      const waiting =
        !corrects &&
        (await loadDrafts(store).catch(() => drafts)).get(keyOn(day));
      if (waiting && draft && !(await confirm(OPEN_UNSAVED))) {
        return false;
      }
      update(
        waiting ? resumeDraft(plan, untouchedOn(day), waiting) : { date: day },
      );
      return true;
    },
  };
}
