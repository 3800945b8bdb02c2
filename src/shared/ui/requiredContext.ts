import { createContext, useContext } from 'react';

/** A context with no sensible default, and the hook that reads it. */
export function requiredContext<T>(name: string) {
  const Context = createContext<T | null>(null);

  function useRequired(): T {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`${name} has no provider`);
    }
    return value;
  }

  return [Context, useRequired] as const;
}
