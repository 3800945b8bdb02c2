import * as v from 'valibot';
import type { Store } from '../../../shared/application/ports/Store';
import { changedFields } from '../../../shared/domain/collections';
import { isLocalDate, type LocalDate } from '../../../shared/domain/dates';
import { LOST_REASONS, type ShiftDay } from '../../../shared/domain/day';
import {
  dateShape,
  dayLineShape,
  jsonReader,
} from '../../../shared/domain/shapes';
import type { DayForm } from '../domain/dayForm';
import type { DayPlan } from '../domain/dayPlan';
import { rebaseChanges } from '../domain/lineChanges';

/** Only what the user changed, so that the rest follows the crew as it is by then. */
export type Draft = Partial<DayForm>;
export type Drafts = Map<string, Draft>;

const readDraft = jsonReader<Draft>(
  v.partial(
    v.object({
      ...v.entriesFromList(
        [
          'production',
          'hoursWorked',
          'note',
          'revenueRate',
          'sharePercent',
          'lostHours',
        ],
        v.string(),
      ),
      date: dateShape,
      lostReason: v.nullable(v.picklist(LOST_REASONS)),
      income: v.array(
        v.object({
          key: v.number(),
          description: v.string(),
          amount: v.string(),
        }),
      ),
      changedLines: v.array(dayLineShape),
    }),
  ),
);

export const newResultKey = (crewId: string, date: LocalDate) =>
  `new/${crewId}/${date}`;

/** A draft of a correction lapses once the day is saved in any other way. */
export const correctionKey = (day: ShiftDay) =>
  `correction/${day.id}/${day.updatedAt}`;

export function toDraft(form: DayForm, untouched: DayForm): Draft | null {
  const changed = changedFields(form, untouched);
  return Object.keys(changed).length > 0 ? changed : null;
}

export function resumeDraft(
  plan: DayPlan,
  untouched: DayForm,
  draft: Draft = {},
): DayForm {
  const changedLines = draft.changedLines
    ? rebaseChanges(plan, draft.changedLines)
    : untouched.changedLines;
  return { ...untouched, ...draft, changedLines };
}

/** A failure is let go: the form still has the text, and Save reports a bad disk. */
export function keepDraft(
  store: Store,
  key: string,
  text: string | null,
): Promise<void> {
  return store.setDraft(key, text).catch(() => undefined);
}

export async function loadDrafts(store: Store): Promise<Drafts> {
  const drafts: Drafts = new Map();
  for (const [key, text] of Object.entries(await store.listDrafts())) {
    const draft = readDraft(text);
    if (draft) {
      drafts.set(key, draft);
    }
  }
  return drafts;
}

/** New results that were started and never saved, each crew's oldest first. */
export function listUnfinished(
  drafts: Drafts,
): { crewId: string; date: LocalDate }[] {
  return [...drafts.keys()].sort().flatMap(key => {
    const [kind, crewId = '', date = ''] = key.split('/');
    return kind === 'new' && isLocalDate(date) ? [{ crewId, date }] : [];
  });
}
