import type { Vault } from '../../application/ports/Vault';
import { watchWrites } from '../../application/watchWrites';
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
import { COPY, withCopy, writeCopy } from './copies';
import { type DatabaseFiles, LIVE_FILE, removeDatabase } from './DatabaseFiles';
import { inspectBackup } from './inspectBackup';
import {
  ensureManifest,
  prepareSuccessor,
  promoteSuccessor,
  replaceRows,
  restoreInPlace,
} from './restoring';
import { undoCopies } from './undoCopies';

export function createSqliteVault(
  files: DatabaseFiles,
  storage: KeyValueStorage,
): Vault {
  const preferences = createPreferences(storage);
  const undo = undoCopies(files);
  // The scratch files have fixed names, so only one job may use each at a time.
  const enqueue = createQueue();
  // Apart, so that a share sheet left open holds up no restore.
  const enqueueBackup = createQueue();
  let live: Connection | null = null;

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
    await promoteSuccessor(files);
    live = await openDatabase(await files.open(LIVE_FILE), { mayCreate: true });
    try {
      await undo.load();
      await finishRestore(live);
      const store = createSqliteStore(live, preferences, files.removeCopies);
      // Damage that would stop the first screen leads to recovery instead.
      await store.listEndDays('last');
      return watchWrites(store, { onWritten: undo.clear });
    } catch (error) {
      await close();
      throw error;
    }
  }

  /** Each step can be repeated, so a restore survives being killed at any point. */
  async function finishRestore({ db, write }: Connection) {
    const [committed] = await db.select().from(manifest);
    if (committed) {
      if (await files.exists(COPY.replaced)) {
        await undo.push(COPY.replaced);
      }
      await preferences.setSettings(readSettings(committed.settings) ?? {});
      await write(db.delete(manifest));
    }
  }

  async function restore() {
    const settings = await preferences.getSettings();
    await ensureManifest(files, settings);
    try {
      await (live
        ? restoreInPlace(files, live, settings)
        : prepareSuccessor(files));
    } catch (error) {
      if (toStorageError(error).fault !== 'damaged') {
        throw error;
      }
      await prepareSuccessor(files);
    }
    // The restore has committed, and the next one overwrites a copy that is left.
    await removeDatabase(files, COPY.incoming).catch(() => undefined);
  }

  async function undoRestore() {
    const replaced = undo.newest();
    if (!replaced) {
      throw new Error('There is no restore to undo');
    }
    // Opening it migrates it, in case the app was updated since the restore.
    await withCopy(files, replaced, async () => undefined);
    await removeDatabase(files, COPY.replaced);
    await replaceRows(requireLive(), files.pathOf(replaced));
    await undo.pop();
  }

  return withStorageErrors<Vault>({
    open: () => enqueue(open),

    shareBackup: (name, settings, onProgress) =>
      enqueueBackup(async () => {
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

    shareDatabase: name => files.share(LIVE_FILE, name),

    inspect: (file, onProgress) =>
      enqueue(async () => ({
        incoming: await inspectBackup(files, file, onProgress),
        present: live && (await readContents(live).catch(() => null)),
      })),

    discardInspected: () => enqueue(() => removeDatabase(files, COPY.incoming)),
    restore: () => enqueue(restore),
    canUndoRestore: async () => undo.newest() !== null,
    undoRestore: () => enqueue(undoRestore),
  });
}
