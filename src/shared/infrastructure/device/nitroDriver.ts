import { NitroSQLite, open } from 'react-native-nitro-sqlite';
import type { SqlDriver, SqlValue } from '../database/SqlDriver';

/** `file` is relative to the folder in which nitro-sqlite keeps databases. */
export function openNitroDriver(file: string): SqlDriver {
  const slash = file.lastIndexOf('/');
  const name = file.slice(slash + 1);
  try {
    // A reload of the JavaScript leaves the native side open, and opening twice throws.
    NitroSQLite.native.close(name);
  } catch {
    // It was not open, as is usual.
  }
  const database = open({
    name,
    location: slash < 0 ? undefined : file.slice(0, slash),
  });

  return {
    async execute(sql, params) {
      const { metadata, rows } = await database.executeAsync<
        Record<string, SqlValue>
      >(sql, params);
      // Rows cross from C++ as unordered maps.
      const columns = Object.values(metadata ?? {}).sort(
        (a, b) => a.index - b.index,
      );
      return rows._array.map(row =>
        columns.map(column => row[column.name] ?? null),
      );
    },
    close: async () => database.close(),
  };
}
