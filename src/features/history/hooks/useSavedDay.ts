import type { Store } from '../../../shared/application/ports/Store';
import { recostDay } from '../../../shared/domain/costing';
import { formatDay } from '../../../shared/domain/dates';
import type { StoredDay } from '../../../shared/domain/day';
import { readNote } from '../../../shared/domain/text';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { useConfirm } from '../../../shared/ui/hooks/useConfirm';
import {
  binder,
  type Binding,
  useForm,
} from '../../../shared/ui/hooks/useForm';
import { useLeaveGuard } from '../../../shared/ui/hooks/useLeaveGuard';
import { type Query, useQuery } from '../../../shared/ui/hooks/useQuery';
import { useStore } from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { useToday } from '../../../shared/ui/hooks/useToday';

export interface OpenedDay {
  day: StoredDay;
  crewName: string;
  /** Null when the day's lines can no longer be read. */
  costing: ReturnType<typeof recostDay>;
}

export interface SavedDayViewModel {
  title: string;
  note: Binding;
  isNoteChanged: boolean;
  canSaveNote: boolean;
  saveNote(): void;
  deleteDay(): void;
}

async function openDay(store: Store, id: string): Promise<OpenedDay | null> {
  const [day] = await store.readDays({ id });
  const [crew] = day ? await store.listCrews({ ids: [day.crewId] }) : [];
  return day && crew
    ? { day, crewName: crew.name, costing: recostDay(day) }
    : null;
}

export function useOpenedDay(dayId: string): Query<OpenedDay | null> {
  return useQuery(openDay, dayId);
}

export function useSavedDay({ day, crewName }: OpenedDay): SavedDayViewModel {
  const store = useStore();
  const confirm = useConfirm();
  const showToast = useToast();
  const title = formatDay(day.date, useToday());
  const form = useForm(() => ({ note: day.note }), day.note);
  const { value: note, problem } = readNote(form.values.note);
  const isNoteChanged = note !== day.note;
  const leave = useLeaveGuard(isNoteChanged);

  const saveNote = useAction(async () => {
    if (note !== undefined) {
      await store.saveNote(day.id, note, new Date().toISOString());
      showToast({ text: 'Note saved' });
    }
  });

  const deleteDay = useAction(async () => {
    const message = `The result of ${crewName} for ${title} is deleted for good.`;
    if (
      await confirm({
        title: 'Delete this day?',
        message,
        confirmLabel: 'Delete',
      })
    ) {
      await store.deleteDay(day.id);
      showToast({ text: 'Day deleted' });
      leave();
    }
  });

  return {
    title,
    note: binder(form, { note: problem })('note'),
    isNoteChanged,
    canSaveNote: !problem && !saveNote.isPending,
    saveNote: saveNote.run,
    deleteDay: deleteDay.run,
  };
}
