import { afterWrites } from '../../application/afterWrites';
import type { Vault } from '../../application/ports/Vault';
import { readSettings } from '../../domain/shapes';
import type { Connection } from '../database/connection';
import { openDatabase } from '../database/openDatabase';
import {
  createPreferences,
  type KeyValueStorage,
} from '../database/preferences';
import { manifest } from '../database/schema';
import { createSqliteStore } from '../database/sqliteStore';
import { toStorageError, withStorageErrors } from '../database/storageErrors';
import { createQueue } from '../queue';
import { auditRows, readContents } from './audit';
import {
  COPY,
  replaceRows,
  withCopy,
  withFreshDatabase,
  writeCopy,
} from './copies';
import {
  type DatabaseFiles,
  LIVE_FILE,
  moveDatabase,
  removeDatabase,
  SAFETY_FOLDER,
} from './DatabaseFiles';
import { inspectBackup } from './inspectBackup';

export function createSqliteVault(
  files: DatabaseFiles,
  storage: KeyValueStorage,
): Vault {
  const preferences = createPreferences(storage);
  // The scratch files have fixed names, so only one job may use them at a time.
  const enqueue = createQueue();
  let live: Connection | null = null;
  let hasUndo = false;

  function requireLive(): Connection {
    if (!live) {
      throw new Error('The database is not open');
    }
    return live;
  }

  async function close() {
    await live?.close();
    live = null;
  }

  async function open() {
    await close();
    live = await openDatabase(await files.open(LIVE_FILE), { mayCreate: true });
    try {
      await finishRestore(live);
      hasUndo = await files.exists(COPY.undo);
      const store = createSqliteStore(live, preferences, files.removeCopies);
      // Damage that would stop the first screen leads to recovery instead.
      await store.listEndDays('last');
      return afterWrites(store, forgetUndo);
    } catch (error) {
      await close();
      throw error;
    }
  }

  /** Each step can be repeated, so a restore survives being killed at any point. */
  async function finishRestore({ db, write }: Connection) {
    const [committed] = await db.select().from(manifest);
    if (committed) {
      await moveDatabase(files, COPY.replaced, COPY.undo);
      await preferences.setSettings(readSettings(committed.settings) ?? {});
      await write(db.delete(manifest));
    }
  }

  async function forgetUndo() {
    if (hasUndo) {
      hasUndo = false;
      await removeDatabase(files, COPY.undo);
    }
  }

  async function restoreInPlace(connection: Connection) {
    try {
      await writeCopy(files, connection, {
        name: COPY.replaced,
        settings: await preferences.getSettings(),
      });
      await replaceRows(connection, files.pathOf(COPY.incoming));
    } catch (error) {
      await removeDatabase(files, COPY.replaced);
      throw error;
    }
  }

  /** The file that cannot be read is set aside, never deleted. */
  async function restoreBeside() {
    await withFreshDatabase(files, fresh =>
      replaceRows(fresh, files.pathOf(COPY.incoming)),
    );
    await close();
    await removeDatabase(files, COPY.replaced);
    await removeDatabase(files, COPY.undo);
    await moveDatabase(
      files,
      LIVE_FILE,
      `${SAFETY_FOLDER}/set-aside-${Date.now()}.db`,
    );
    await moveDatabase(files, COPY.fresh, LIVE_FILE);
  }

  async function restore() {
    // The manifest marks the commit, so a file that lacks one is given one.
    await withCopy(files, COPY.incoming, async ({ db, write }) => {
      if ((await db.select().from(manifest)).length === 0) {
        await write(
          db.insert(manifest).values({
            settings: JSON.stringify(await preferences.getSettings()),
            unreadableDays: 0,
          }),
        );
      }
    });
    try {
      await (live ? restoreInPlace(live) : restoreBeside());
    } catch (error) {
      if (toStorageError(error).fault !== 'damaged') {
        throw error;
      }
      await restoreBeside();
    }
    await removeDatabase(files, COPY.incoming);
  }

  async function undoRestore() {
    if (!hasUndo) {
      throw new Error('There is no restore to undo');
    }
    // Opening it migrates it, in case the app was updated since the restore.
    await withCopy(files, COPY.undo, async () => undefined);
    await removeDatabase(files, COPY.replaced);
    await replaceRows(requireLive(), files.pathOf(COPY.undo));
    await forgetUndo();
  }

  return withStorageErrors<Vault>({
    open: () => enqueue(open),

    shareBackup: (name, settings, onProgress) =>
      enqueue(async () => {
        try {
          await writeCopy(
            files,
            requireLive(),
            { name: COPY.outgoing, settings },
            copy => auditRows(copy, onProgress),
          );
          return await files.share(COPY.outgoing, name);
        } finally {
          await removeDatabase(files, COPY.outgoing);
        }
      }),

    shareDatabase: name => enqueue(() => files.share(LIVE_FILE, name)),

    inspect: (file, onProgress) =>
      enqueue(async () => ({
        incoming: await inspectBackup(files, file, onProgress),
        present: live && (await readContents(live).catch(() => null)),
      })),

    discardInspected: () => enqueue(() => removeDatabase(files, COPY.incoming)),
    restore: () => enqueue(restore),
    canUndoRestore: async () => hasUndo,
    undoRestore: () => enqueue(undoRestore),
  });
}
