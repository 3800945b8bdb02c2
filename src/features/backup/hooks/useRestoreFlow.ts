import { useEffect, useReducer, useRef, useState } from 'react';
import type { IncomingFile } from '../../../shared/application/ports/BackupInbox';
import type { Contents } from '../../../shared/application/ports/Vault';
import { useAction } from '../../../shared/ui/hooks/useAction';
import { useProgress } from '../../../shared/ui/hooks/useProgress';
import { useReopen } from '../../../shared/ui/hooks/useSession';
import { useStableCallback } from '../../../shared/ui/hooks/useStableCallback';
import { useToast } from '../../../shared/ui/hooks/useToast';
import { requiredContext } from '../../../shared/ui/requiredContext';
import { useServices } from '../../../shared/ui/services';
import {
  explainDatabaseFault,
  explainRestoreFault,
} from '../application/explainFault';

export type RestoreStep =
  | { name: 'directions' }
  | { name: 'checking' }
  | { name: 'comparing'; incoming: Contents; present: Contents | null }
  | { name: 'replacing' }
  | { name: 'refused'; message: string };

export interface RestoreActions {
  start(): void;
  undo(): void;
}

export interface RestoreFlow extends RestoreActions {
  step: RestoreStep | null;
  /** Changes with each attempt, whose dialog is then presented afresh. */
  attempt: number;
  progress: number;
  replace(): void;
  cancel(): void;
}

export const [RestoreContext, useRestore] =
  requiredContext<RestoreActions>('Restore');

export function useRestoreFlow(): RestoreFlow {
  const { vault, inbox } = useServices();
  const reopen = useReopen();
  const showToast = useToast();
  const [step, setStep] = useState<RestoreStep | null>(null);
  const [attempt, countAttempt] = useReducer((count: number) => count + 1, 0);
  const begin = useStableCallback((first: RestoreStep) => {
    countAttempt();
    setStep(first);
  });
  const [progress, onProgress] = useProgress();
  // The file whose verdict is still wanted: not one cancelled or followed by another.
  const awaited = useRef<IncomingFile>(null);

  useEffect(
    () =>
      inbox.subscribe(async file => {
        awaited.current = file;
        onProgress(0);
        begin({ name: 'checking' });
        const verdict = await vault
          .inspect(file, onProgress)
          .then<RestoreStep, RestoreStep>(
            contents => ({ name: 'comparing', ...contents }),
            error => ({ name: 'refused', message: explainRestoreFault(error) }),
          );
        if (awaited.current === file) {
          setStep(verdict);
        }
      }),
    [inbox, vault, onProgress, begin],
  );

  const undo = useAction(
    async () => {
      if (!(await vault.canUndoRestore())) {
        showToast({
          text: 'Something has been saved since, so the restore can no longer be undone',
          isError: true,
        });
        return;
      }
      await vault.undoRestore();
      await reopen();
      showToast({ text: 'Restore undone', endsOffers: true });
    },
    error =>
      `Could not undo the restore. ${explainDatabaseFault(error, 'Try again.')}`,
  );

  const replace = useAction(async () => {
    setStep({ name: 'replacing' });
    try {
      await vault.restore();
    } catch (error) {
      setStep({ name: 'refused', message: explainRestoreFault(error) });
      return;
    }
    await reopen();
    setStep(last => (last?.name === 'replacing' ? null : last));
    const action = (await vault.canUndoRestore())
      ? { label: 'Undo restore', run: undo.run }
      : undefined;
    showToast({
      text: 'Backup restored',
      action,
      endsOffers: true,
      seconds: 8,
    });
  });

  return {
    step,
    attempt,
    progress: progress ?? 0,
    start: useStableCallback(() =>
      inbox.choose ? inbox.choose() : begin({ name: 'directions' }),
    ),
    undo: undo.run,
    replace: replace.run,

    cancel() {
      if (step?.name !== 'replacing') {
        awaited.current = null;
        setStep(null);
        // A copy that cannot be removed now is overwritten by the next.
        vault.discardInspected().catch(() => undefined);
      }
    },
  };
}
