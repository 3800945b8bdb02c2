import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Load } from '../../application/lookups';
import { useSession } from './useSession';

/** By then a screen has slid in and drawn its own data. */
export const AT_REST_MS = 400;

/** Reads what the next screen will ask for, so that it opens complete. */
export function useReadAhead<Args extends unknown[]>(
  load: Load<Args, unknown>,
  ...args: Args
): void {
  const { lookup, subscribe } = useSession();
  const { read } = lookup(load, ...args);

  useFocusEffect(
    useCallback(() => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function schedule() {
        clearTimeout(timer);
        // The screen that needs the data reads again, and shows the failure.
        timer = setTimeout(() => read().catch(() => undefined), AT_REST_MS);
      }
      schedule();
      const unsubscribe = subscribe(schedule);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    }, [read, subscribe]),
  );
}
