import type { Store } from './ports/Store';

/** The same store, calling back after each write that succeeds. Drafts do not count. */
export function afterWrites(
  store: Store,
  onWritten: () => void | Promise<void>,
): Store {
  const watched =
    <Args extends unknown[], Result>(
      write: (...args: Args) => Promise<Result>,
    ) =>
    async (...args: Args) => {
      const result = await write(...args);
      await onWritten();
      return result;
    };

  return {
    ...store,
    saveCrew: watched(store.saveCrew),
    deleteOrArchiveCrew: watched(store.deleteOrArchiveCrew),
    saveResource: watched(store.saveResource),
    removeResource: watched(store.removeResource),
    saveDay: watched(store.saveDay),
    saveNote: watched(store.saveNote),
    deleteDay: watched(store.deleteDay),
    setSettings: watched(store.setSettings),
    wipeAll: watched(store.wipeAll),
  };
}
