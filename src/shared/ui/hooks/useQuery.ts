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
export function useQuery<T>(load: Load<T>): Query<T> {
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
      if (
        asked.current?.load !== load ||
        asked.current.revision !== session.getRevision()
      ) {
        void ask();
      }
      return session.subscribe(ask);
    }, [ask, load, session]),
  );

  return {
    data: answer.data,
    isCurrent: answer.load === load,
    error: answer.error,
    retry: ask,
  };
}
