import type { Store } from './ports/Store';

/** A function declared once, whose arguments are plain JSON. */
export type Load<Args extends unknown[], T> = (
  reader: Reader,
  ...args: Args
) => Promise<T>;

/** One load with its arguments. The same pair always gives the same object. */
export interface Lookup<T> {
  /** Reads the store only if it has changed since the last answer. */
  read(): Promise<T>;
  /** The answer, if it is at hand and still true. */
  peek(): T | undefined;
  /** Supplies an answer taken from another lookup's peek(). */
  prime(answer: T): void;
}

export interface Reader extends Store {
  lookup<Args extends unknown[], T>(
    load: Load<Args, T>,
    ...args: Args
  ): Lookup<T>;
}

/** Remembers what was read. Call `forget` whenever the store changes. */
export function createLookups(store: Store) {
  const byLoad = new WeakMap<object, Map<string, Lookup<unknown>>>();
  const answers = new Map<
    Lookup<unknown>,
    { promise: Promise<unknown>; value?: unknown }
  >();

  function create(load: () => Promise<unknown>): Lookup<unknown> {
    const created: Lookup<unknown> = {
      peek: () => answers.get(created)?.value,
      prime: value =>
        answers.set(created, { promise: Promise.resolve(value), value }),
      async read() {
        const answer = answers.get(created) ?? { promise: load() };
        answers.set(created, answer);
        try {
          answer.value = await answer.promise;
          return answer.value;
        } catch (error) {
          answers.delete(created);
          throw error;
        }
      },
    };
    return created;
  }

  function lookup<Args extends unknown[], T>(
    load: Load<Args, T>,
    ...args: Args
  ): Lookup<T> {
    const key = JSON.stringify(args);
    const byArgs = byLoad.get(load) ?? new Map<string, Lookup<unknown>>();
    const found =
      byArgs.get(key) ?? create(() => load({ ...store, lookup }, ...args));
    byLoad.set(load, byArgs.set(key, found));
    return found as Lookup<T>;
  }

  return { lookup, forget: () => answers.clear() };
}
