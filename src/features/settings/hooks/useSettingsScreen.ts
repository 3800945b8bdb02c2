import { useRef, useState } from 'react';
import { readFigure } from '../../../shared/domain/figures';
import { format } from '../../../shared/domain/format';
import type { Reading } from '../../../shared/domain/reading';
import type { Settings } from '../../../shared/domain/settings';
import { readCurrency } from '../../../shared/domain/text';
import { useAction, useAttempt } from '../../../shared/ui/hooks/useAction';
import { type Question, useConfirm } from '../../../shared/ui/hooks/useConfirm';
import type { Binding } from '../../../shared/ui/hooks/useForm';
import {
  useReopen,
  useSettings,
  useStore,
} from '../../../shared/ui/hooks/useSession';
import { useToast } from '../../../shared/ui/hooks/useToast';

type SavedAsTyped = Binding & { onBlur(): void };

export interface SettingsViewModel {
  settings: Settings;
  change(changes: Partial<Settings>): void;
  currency: SavedAsTyped;
  shiftHours: SavedAsTyped;
  deleteAll(): void;
}

const DELETE_ALL: Question = {
  title: 'Delete all data?',
  message:
    'Every crew, saved day and setting on this phone is deleted for good. Backups that you keep elsewhere remain.',
  confirmLabel: 'Delete',
};

function useSavedAsTyped(
  initial: string,
  read: (text: string) => Reading<string>,
  save: (value: string) => void,
): SavedAsTyped {
  const [text, setText] = useState(initial);
  // On its way to an invalid 25 the field passes a valid 2, which must not stay saved.
  const settled = useRef(initial);
  const { problem } = read(text);

  return {
    text,
    problem,
    onChange(typed) {
      setText(typed);
      const value = read(typed).value ?? read(settled.current).value;
      if (value !== undefined) {
        save(value);
      }
    },
    onBlur() {
      if (!problem) {
        settled.current = text;
      }
    },
  };
}

export function useSettingsScreen(): SettingsViewModel {
  const store = useStore();
  const settings = useSettings();
  const reopen = useReopen();
  const confirm = useConfirm();
  const showToast = useToast();
  const attempt = useAttempt();
  const change = (changes: Partial<Settings>) =>
    attempt(() => store.setSettings(changes));

  const deleteAll = useAction(async () => {
    if (await confirm(DELETE_ALL)) {
      // Even a wipe that fails late has changed what the screens should show.
      await store.wipeAll().finally(reopen);
      showToast({ text: 'All data deleted', endsOffers: true });
    }
  }, 'Could not delete everything, try again');

  return {
    settings,
    change,
    currency: useSavedAsTyped(settings.currency, readCurrency, currency =>
      change({ currency }),
    ),
    shiftHours: useSavedAsTyped(
      format.field(settings.defaultShiftHours),
      text => readFigure(text, 'shiftHours', 'h'),
      defaultShiftHours => change({ defaultShiftHours }),
    ),
    deleteAll: deleteAll.run,
  };
}
