import Database from 'better-sqlite3';
import { join } from 'node:path';
import { DocumentDirectoryPath } from './fsDouble';

// react-native-nitro-sqlite on real SQLite, with the rules of its cpp/operations.cpp.

const connections = new Map();

function close(name) {
  if (!connections.has(name)) {
    throw new Error(`${name} is not open`);
  }
  connections.get(name).close();
  connections.delete(name);
}

function bind(value) {
  if (value === undefined || typeof value === 'bigint') {
    throw new Error(`Cannot convert ${value} to any type in the variant`);
  }
  return Number.isInteger(value) ? BigInt(value) : value;
}

/** Text is read as a C string. */
const read = value =>
  typeof value === 'string' ? value.split('\0')[0] : value;

/** An unordered_map: any order, and one entry for a repeated name. */
const scrambled = entries =>
  Object.fromEntries(entries.sort(([a], [b]) => (a < b ? 1 : -1)));

export const NitroSQLite = { native: { close } };

export function open({ name, location = '' }) {
  if (connections.has(name)) {
    throw new Error(`Database ${name} is already open`);
  }
  const database = new Database(join(DocumentDirectoryPath, location, name));
  database.pragma('foreign_keys = OFF');
  connections.set(name, database);

  return {
    close: () => close(name),

    async executeAsync(sql, params = []) {
      const [firstStatement] = sql.split(';');
      const statement = database
        .prepare(firstStatement)
        .bind(...params.map(bind));
      if (!statement.reader) {
        statement.run();
        return { rows: { _array: [] }, metadata: undefined };
      }
      const names = statement.columns().map(column => column.name);
      return {
        rows: {
          _array: statement
            .raw()
            .all()
            .map(row =>
              scrambled(
                names.map((column, index) => [column, read(row[index])]),
              ),
            ),
        },
        metadata: scrambled(
          names.map((column, index) => [column, { name: column, index }]),
        ),
      };
    },
  };
}
