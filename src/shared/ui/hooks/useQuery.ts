import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import type { Load, Lookup } from '../../application/lookups';
import { useSession } from './useSession';

export interface Query<T> {
  /** The last answer, kept while the next one loads so that nothing flickers. */
  data: T | undefined;
  /** False while `data` still answers earlier arguments. */
  isCurrent: boolean;
  error: unknown;
  retry(): void;
}

interface Answer<T> {
  lookup?: Lookup<T>;
  data?: T;
  error?: unknown;
}

function useAnswer<T>(lookup: Lookup<T>): Query<T> {
  const [answer, setAnswer] = useState<Answer<T>>(() => {
    const data = lookup.peek();
    return data === undefined ? {} : { lookup, data };
  });
  const newest = useRef<Promise<T>>(null);

  const ask = useCallback(async () => {
    const asked = lookup.read();
    newest.current = asked;
    const next: Answer<T> = await asked.then(
      data => ({ lookup, data }),
      (error: unknown) => ({ lookup, error }),
    );
    if (newest.current === asked) {
      setAnswer(last =>
        last.lookup === lookup && last.data === next.data ? last : next,
      );
    }
  }, [lookup]);

  return {
    data: answer.data,
    isCurrent: answer.lookup === lookup,
    error: answer.error,
    retry: ask,
  };
}

/**
 * Loads data, and again after every write. A screen that is out of sight waits
 * until it is shown, so that it never slows the one in use.
 */
export function useQuery<Args extends unknown[], T>(
  load: Load<Args, T>,
  ...args: Args
): Query<T> {
  const { lookup, subscribe } = useSession();
  const query = useAnswer(lookup(load, ...args));
  const ask = query.retry;
  useFocusEffect(
    useCallback(() => {
      ask();
      return subscribe(ask);
    }, [ask, subscribe]),
  );
  return query;
}

/** Loads what a form starts from, which later writes must not change under it. */
export function useStartingData<Args extends unknown[], T>(
  load: Load<Args, T>,
  ...args: Args
): Query<T> {
  const query = useAnswer(useSession().lookup(load, ...args));
  const ask = query.retry;
  useEffect(() => {
    ask();
  }, [ask]);
  return query;
}
