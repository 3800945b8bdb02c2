import { getTableName } from 'drizzle-orm/table';
import type { Store } from '../../application/ports/Store';
import { type Connection, rebuildTables } from './connection';
import { crewQueries } from './crewQueries';
import { dayQueries } from './dayQueries';
import type { Preferences } from './preferences';
import { TABLES } from './schema';
import { withStorageErrors } from './storageErrors';
import { sumQueries } from './sumQueries';

/** `removeCopies` deletes whatever holds the same data outside the database. */
export function createSqliteStore(
  connection: Connection,
  { clear, ...preferences }: Preferences,
  removeCopies: () => Promise<void>,
): Store {
  return withStorageErrors<Store>({
    ...crewQueries(connection),
    ...dayQueries(connection),
    ...sumQueries(connection),
    ...preferences,

    async wipeAll() {
      // First, because it frees the room that the journal may need.
      await removeCopies();
      await connection.alone(execute =>
        rebuildTables(
          execute,
          TABLES.map(table => `DELETE FROM ${getTableName(table)}`),
        ),
      );
      await clear();
      // Freed pages keep their old text until the file is rebuilt.
      await connection.execute('VACUUM');
    },
  });
}
