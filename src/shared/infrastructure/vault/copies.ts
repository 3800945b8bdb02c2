import type { Settings } from '../../domain/settings';
import type { Connection } from '../database/connection';
import { openDatabase } from '../database/openDatabase';
import { manifest } from '../database/schema';
import {
  type DatabaseFiles,
  removeDatabase,
  SAFETY_FOLDER,
} from './DatabaseFiles';

export const COPY = {
  /** A backup on its way to the share sheet. */
  outgoing: `${SAFETY_FOLDER}/outgoing.db`,
  /** A backup being checked, or waiting for the user's word. */
  incoming: `${SAFETY_FOLDER}/incoming.db`,
  /** A new database, to compare with or to fill. */
  fresh: `${SAFETY_FOLDER}/fresh.db`,
  /** The present data, while a restore has yet to commit. */
  replaced: `${SAFETY_FOLDER}/replaced.db`,
  /** Restored data, waiting to take the place of a file that cannot be read. */
  successor: `${SAFETY_FOLDER}/successor.db`,
};

type Work<T> = (connection: Connection) => Promise<T>;

async function workThenClose<T>(
  connection: Connection,
  work: Work<T>,
): Promise<T> {
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

/** Opens a copy, which migrates it, for the length of the work. */
export async function withCopy<T>(
  files: DatabaseFiles,
  name: string,
  work: Work<T>,
): Promise<T> {
  return workThenClose(
    await openDatabase(await files.open(name), { mayCreate: false }),
    work,
  );
}

export async function withFreshDatabase<T>(
  files: DatabaseFiles,
  work: Work<T>,
): Promise<T> {
  await removeDatabase(files, COPY.fresh);
  return workThenClose(
    await openDatabase(await files.open(COPY.fresh), { mayCreate: true }),
    work,
  );
}

/** Writes all of the data, with the settings inside, to a file of its own. */
export async function writeCopy(
  files: DatabaseFiles,
  source: Connection,
  { name, settings }: { name: string; settings: Settings },
  countUnreadableDays: Work<number> = async () => 0,
): Promise<void> {
  await files.prepare();
  await removeDatabase(files, name);
  await source.execute('VACUUM INTO ?', [files.pathOf(name)]);
  await withCopy(files, name, async copy => {
    const row = {
      settings: JSON.stringify(settings),
      unreadableDays: await countUnreadableDays(copy),
    };
    await copy.write(
      copy.db.delete(manifest),
      copy.db.insert(manifest).values(row),
    );
  });
}
