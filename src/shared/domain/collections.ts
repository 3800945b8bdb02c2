/** Groups in order of first appearance. Hermes has no Map.groupBy. */
export function groupedBy<T, Key>(
  items: readonly T[],
  keyOf: (item: T) => Key,
): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** For plain data whose keys are always in the same order. */
export function differs<T>(a: T, b: T): boolean {
  return a !== b && JSON.stringify(a) !== JSON.stringify(b);
}

export function changedFields<T extends object>(now: T, before: T): Partial<T> {
  const changed: Partial<T> = {};
  for (const field in now) {
    if (differs(now[field], before[field])) {
      changed[field] = now[field];
    }
  }
  return changed;
}

/** The same function, working each text out only once. */
export function remembering<T>(work: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  return text => {
    let result = known.get(text);
    if (result === undefined) {
      result = work(text);
      known.set(text, result);
    }
    return result;
  };
}
