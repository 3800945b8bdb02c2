import type { KeyValueStorage } from '../../src/shared/infrastructure/database/preferences';

export function browserStorage(area: string): KeyValueStorage {
  const prefix = `${area}:`;
  const ownKeys = () =>
    Object.keys(localStorage).filter(key => key.startsWith(prefix));
  return {
    getItem: async key => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
    getAllKeys: async () => ownKeys().map(key => key.slice(prefix.length)),
    clear: async () => ownKeys().forEach(key => localStorage.removeItem(key)),
  };
}
