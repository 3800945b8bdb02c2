import * as v from 'valibot';
import { forEachWindow } from '../../application/forEachWindow';
import {
  type Contents,
  type ProgressListener,
  UnusableFileError,
} from '../../application/ports/Vault';
import { recostDay } from '../../domain/costing';
import { crewShape, lineShape, readSettings } from '../../domain/shapes';
import { nameKey } from '../../domain/text';
import { addTotals } from '../../domain/totals';
import { type Connection, readNumber } from '../database/connection';
import { crewQueries } from '../database/crewQueries';
import { dayQueries } from '../database/dayQueries';
import { crews, manifest, resources } from '../database/schema';
import { sumQueries } from '../database/sumQueries';
import { isLocalDate } from '../../domain/dates';

const DAYS_PER_WINDOW = 60;

function insist(isSound: boolean): void {
  if (!isSound) {
    throw new UnusableFileError('damaged');
  }
}

export async function describeTables({ execute }: Connection): Promise<string> {
  return JSON.stringify(
    await execute('SELECT type, name, sql FROM sqlite_schema ORDER BY name'),
  );
}

/** Checks every page and row, and resolves to the number of unreadable days. */
export async function auditRows(
  connection: Connection,
  onProgress: ProgressListener,
): Promise<number> {
  const { db, execute } = connection;
  const [verdict] = await execute('PRAGMA integrity_check(1)');
  insist(verdict?.[0] === 'ok');
  insist((await execute('PRAGMA foreign_key_check')).length === 0);
  insist(
    (await db.select().from(crews)).every(
      crew => crew.nameKey === nameKey(crew.name) && v.is(crewShape, crew),
    ),
  );
  insist(
    (await db.select().from(resources)).every(line => v.is(lineShape, line)),
  );

  const queries = { ...dayQueries(connection), ...sumQueries(connection) };
  const span = await queries.getDateSpan();
  insist(!span || [span.from, span.to].every(isLocalDate));
  let unreadableDays = 0;
  await forEachWindow(
    queries,
    { filter: {}, size: DAYS_PER_WINDOW, onProgress },
    async part => {
      unreadableDays += (await queries.readDays(part)).filter(
        day => !recostDay(day),
      ).length;
    },
  );
  return unreadableDays;
}

export async function auditBackup(
  connection: Connection,
  expected: { bytes: number; tables: string },
  onProgress: ProgressListener,
): Promise<void> {
  // SQLite reads the missing end of a last page as zeros, without complaint.
  if (
    expected.bytes %
      (await readNumber(connection.execute, 'PRAGMA page_size')) !==
    0
  ) {
    throw new UnusableFileError('cutShort');
  }
  // The same tables mean the same constraints, which the integrity check then tests.
  insist((await describeTables(connection)) === expected.tables);
  const unreadableDays = await auditRows(connection, onProgress);

  // A file shared from the recovery screen has no manifest.
  const [stated] = await connection.db.select().from(manifest);
  insist(!stated || readSettings(stated.settings) !== null);
  // A day that was unreadable on the phone must not make its backups useless.
  insist(unreadableDays <= (stated?.unreadableDays ?? 0));
}

export async function readContents(connection: Connection): Promise<Contents> {
  return {
    crewCount: (await crewQueries(connection).listCrews()).length,
    dayCount: addTotals(await sumQueries(connection).sumByCrew({})).dayCount,
    dates: await dayQueries(connection).getDateSpan(),
  };
}
