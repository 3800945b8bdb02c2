import type { Store } from '../../application/ports/Store';
import { DEFAULT_SETTINGS } from '../../domain/settings';
import { readSettings } from '../../domain/shapes';
import { createQueue } from '../queue';

/** The part of async-storage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
  clear(): Promise<void>;
}

export type Preferences = Pick<
  Store,
  'getSettings' | 'setSettings' | 'listDrafts' | 'setDraft'
> & { clear(): Promise<void> };

const SETTINGS = 'settings';
const DRAFT = 'draft/';

export function createPreferences(storage: KeyValueStorage): Preferences {
  // A draft is written on each keystroke, and the last one must land last.
  const enqueue = createQueue();
  // A phone restored from its own backup can have crews but no settings.
  const load = async () => ({
    ...DEFAULT_SETTINGS,
    ...readSettings(await storage.getItem(SETTINGS)),
  });

  return {
    getSettings: () => enqueue(load),

    setSettings: changes =>
      enqueue(async () =>
        storage.setItem(
          SETTINGS,
          JSON.stringify({ ...(await load()), ...changes }),
        ),
      ),

    listDrafts: () =>
      enqueue(async () => {
        const drafts: Record<string, string> = {};
        for (const key of await storage.getAllKeys()) {
          if (key.startsWith(DRAFT)) {
            drafts[key.slice(DRAFT.length)] =
              (await storage.getItem(key)) ?? '';
          }
        }
        return drafts;
      }),

    setDraft: (key, text) =>
      enqueue(() =>
        text === null
          ? storage.removeItem(DRAFT + key)
          : storage.setItem(DRAFT + key, text),
      ),

    clear: () => enqueue(() => storage.clear()),
  };
}
