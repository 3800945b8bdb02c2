import { useRef, useState } from 'react';
import { faultOf } from '../../application/ports/StorageError';
import { Refusal } from '../../application/Refusal';
import { useStableCallback } from './useStableCallback';
import { useToast } from './useToast';

type Failure = string | ((error: unknown) => string);

export interface Action<Args extends unknown[] = []> {
  run(...args: Args): void;
  isPending: boolean;
}

const SAVE_FAILED = {
  full: 'Could not save: storage is full. Free some space and try again.',
  damaged:
    'Could not save: the data file is damaged. Restore a backup from Settings.',
  other: 'Could not save, try again',
};

const saveFailed = (error: unknown) =>
  error instanceof Refusal ? error.message : SAVE_FAILED[faultOf(error)];

/** Gives a function that runs work and turns its failure into a toast. */
export function useAttempt(failure: Failure = saveFailed) {
  const showToast = useToast();
  return useStableCallback(async (work: () => Promise<void>) => {
    try {
      await work();
    } catch (error) {
      showToast({
        text: typeof failure === 'string' ? failure : failure(error),
        isError: true,
      });
    }
  });
}

/** Work behind a button: it runs once at a time, however fast the taps come. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => Promise<void>,
  failure?: Failure,
): Action<Args> {
  const attempt = useAttempt(failure);
  const [isPending, setIsPending] = useState(false);
  // State would be a render too late for the second half of a double tap.
  const running = useRef(false);

  const run = useStableCallback(async (...args: Args) => {
    if (running.current) {
      return;
    }
    running.current = true;
    setIsPending(true);
    await attempt(() => work(...args));
    running.current = false;
    setIsPending(false);
  });

  return { run, isPending };
}
