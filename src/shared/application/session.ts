import { differs } from '../domain/collections';
import type { Settings } from '../domain/settings';
import { createLookups, type Reader } from './lookups';
import type { Store } from './ports/Store';
import { watchWrites } from './watchWrites';

/** An open store that tells screens when anything was written. */
export interface Session {
  store: Store;
  lookup: Reader['lookup'];
  /** Goes up with each write. */
  getRevision(): number;
  getSettings(): Settings;
  subscribe(listener: () => void): () => void;
}

export async function startSession(store: Store): Promise<Session> {
  const listeners = new Set<() => void>();
  const { lookup, forget } = createLookups(store);
  let revision = 0;
  let settings = await store.getSettings();

  async function announce() {
    // The write has succeeded, so a failed read must not be reported as its failure.
    const stored = await store.getSettings().catch(() => settings);
    if (differs(stored, settings)) {
      settings = stored;
    }
    revision += 1;
    forget();
    listeners.forEach(listener => listener());
  }

  return {
    store: {
      // Forgetting at the start too makes a read wait its turn behind the write.
      ...watchWrites(store, { onStart: forget, onWritten: announce }),
      // A draft changes on each keystroke, so it outdates answers but reloads no screen.
      setDraft(key, text) {
        forget();
        return store.setDraft(key, text);
      },
    },
    lookup,
    getRevision: () => revision,
    getSettings: () => settings,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
