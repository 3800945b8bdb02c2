import type { Store } from './ports/Store';

interface Watcher {
  onStart?(): void;
  /** Only after a write that succeeded. */
  onWritten(): void | Promise<void>;
}

/** The same store, calling back around each write. Drafts do not count. */
export function watchWrites(
  store: Store,
  { onStart, onWritten }: Watcher,
): Store {
  const watched =
    <Args extends unknown[], Result>(
      write: (...args: Args) => Promise<Result>,
    ) =>
    async (...args: Args) => {
      onStart?.();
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
