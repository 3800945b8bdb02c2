import { getTableName } from 'drizzle-orm/table';
import type { Settings } from '../../domain/settings';
import { type Connection, rebuildTables } from '../database/connection';
import { manifest, TABLES } from '../database/schema';
import { COPY, withCopy, withFreshDatabase, writeCopy } from './copies';
import {
  type DatabaseFiles,
  LIVE_FILE,
  moveDatabase,
  removeDatabase,
  SAFETY_FOLDER,
} from './DatabaseFiles';

/** Swaps every row for the file's, manifest included, in one transaction. */
export function replaceRows(target: Connection, path: string): Promise<void> {
  const statements = TABLES.map(getTableName).flatMap(table => [
    `DELETE FROM main.${table}`,
    `INSERT OR ROLLBACK INTO main.${table} SELECT * FROM source.${table}`,
  ]);
  return target.alone(async execute => {
    await execute('ATTACH ? AS source', [path]);
    try {
      await rebuildTables(execute, statements);
    } finally {
      // Failing here would pass a committed restore off as one that changed nothing.
      await execute('DETACH source').catch(() => undefined);
    }
  });
}

/** The manifest marks a restore as committed, so a file without one is given one. */
export function ensureManifest(
  files: DatabaseFiles,
  settings: Settings,
): Promise<void> {
  return withCopy(files, COPY.incoming, async ({ db, write }) => {
    if ((await db.select().from(manifest)).length === 0) {
      await write(
        db
          .insert(manifest)
          .values({ settings: JSON.stringify(settings), unreadableDays: 0 }),
      );
    }
  });
}

export async function restoreInPlace(
  files: DatabaseFiles,
  live: Connection,
  settings: Settings,
): Promise<void> {
  try {
    await writeCopy(files, live, { name: COPY.replaced, settings });
    await replaceRows(live, files.pathOf(COPY.incoming));
  } catch (error) {
    await removeDatabase(files, COPY.replaced);
    throw error;
  }
}

/** For data that cannot be read. The last move is the commit. */
export async function prepareSuccessor(files: DatabaseFiles): Promise<void> {
  await removeDatabase(files, COPY.replaced);
  await withFreshDatabase(files, fresh =>
    replaceRows(fresh, files.pathOf(COPY.incoming)),
  );
  await moveDatabase(files, COPY.fresh, COPY.successor);
}

/** Puts a waiting successor in place. The old file is set aside, never deleted. */
export async function promoteSuccessor(files: DatabaseFiles): Promise<void> {
  if (await files.exists(COPY.successor)) {
    await moveDatabase(
      files,
      LIVE_FILE,
      `${SAFETY_FOLDER}/set-aside-${Date.now()}.db`,
    );
    await moveDatabase(files, COPY.successor, LIVE_FILE);
  }
}
