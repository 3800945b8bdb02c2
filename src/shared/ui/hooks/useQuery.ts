import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { Store } from '../../application/ports/Store';
import { useSession } from './useSession';

type Load<T> = (store: Store) => Promise<T>;

export interface Query<T> {
  /** The last answer, kept while the next one loads so that nothing flickers. */
  data: T | undefined;
  /** False while `data` still answers an earlier question. */
  isCurrent: boolean;
  error: unknown;
  retry(): void;
}

/**
 * Loads data, and again after every write. A screen that is out of sight waits
 * until it is shown, so that it never slows the one in use. `load` must keep
 * its identity until the question changes.
 */
export function useQuery<T>(load: Load<T>, { isLive = true } = {}): Query<T> {
  const session = useSession();
  const [answer, setAnswer] = useState<{
    load?: Load<T>;
    data?: T;
    error?: unknown;
  }>({});
  const asked = useRef<{ load: Load<T>; revision: number }>(null);

  const ask = useCallback(async () => {
    const question = { load, revision: session.getRevision() };
    asked.current = question;
    const outcome = await load(session.store).then(
      data => ({ data }),
      (error: unknown) => ({ error }),
    );
    if (asked.current === question) {
      setAnswer({ load, ...outcome });
    }
  }, [load, session]);

  useFocusEffect(
    useCallback(() => {
      const isStale =
        isLive && asked.current?.revision !== session.getRevision();
      if (asked.current?.load !== load || isStale) {
        void ask();
      }
      return isLive ? session.subscribe(ask) : undefined;
    }, [ask, isLive, load, session]),
  );

  return {
    data: answer.data,
    isCurrent: answer.load === load,
    error: answer.error,
    retry: ask,
  };
}

/** Loads what a form starts from, which later writes must not change under it. */
export function useStartingData<T>(load: Load<T>): Query<T> {
  return useQuery(load, { isLive: false });
}
