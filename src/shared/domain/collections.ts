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

const REMEMBERED_CHARACTERS = 1_000_000;

/** The same function, without working out again a text that it met lately. */
export function remembering<T>(work: (text: string) => T): (text: string) => T {
  const known = new Map<string, T>();
  let characters = 0;
  return text => {
    let result = known.get(text);
    if (result === undefined) {
      result = work(text);
      characters += text.length;
      if (characters > REMEMBERED_CHARACTERS) {
        known.clear();
        characters = text.length;
      }
      known.set(text, result);
    }
    return result;
  };
}
