import Database from 'better-sqlite3';
import * as fs from 'node:fs';
import { join } from 'node:path';
import type { IncomingFile } from '../src/shared/application/ports/BackupInbox';
import type { ShareOutcome } from '../src/shared/application/ports/Vault';
import type { KeyValueStorage } from '../src/shared/infrastructure/database/preferences';
import {
  refuseRepeatedColumns,
  type SqlDriver,
  type SqlValue,
} from '../src/shared/infrastructure/database/SqlDriver';
import {
  type DatabaseFiles,
  LIVE_FILE,
  SAFETY_FOLDER,
} from '../src/shared/infrastructure/vault/DatabaseFiles';
import { createSqliteVault } from '../src/shared/infrastructure/vault/sqliteVault';
import { scratchFolder } from './scratch';

export function openNodeDriver(path: string): SqlDriver {
  const database = new Database(path);
  // As on the phone, so that the app has to turn them on itself.
  database.pragma('foreign_keys = OFF');
  return {
    async execute(sql, params = []) {
      const statement = database.prepare<SqlValue[], SqlValue[]>(sql);
      if (!statement.reader) {
        statement.run(...params);
        return [];
      }
      refuseRepeatedColumns(statement.columns().map(column => column.name));
      return statement.raw().all(...params);
    },
    async close() {
      database.close();
    },
  };
}

function fileStorage(path: string): KeyValueStorage {
  const read = (): Record<string, string | undefined> =>
    fs.existsSync(path) ? JSON.parse(fs.readFileSync(path, 'utf8')) : {};
  async function write(items: object) {
    fs.writeFileSync(`${path}.new`, JSON.stringify(items));
    fs.renameSync(`${path}.new`, path);
  }
  return {
    getItem: async key => read()[key] ?? null,
    setItem: (key, value) => write({ ...read(), [key]: value }),
    removeItem: key => write({ ...read(), [key]: undefined }),
    getAllKeys: async () => Object.keys(read()),
    clear: () => write({}),
  };
}

export function incomingFile(source: string): IncomingFile {
  return {
    size: fs.statSync(source).size,
    async copyTo(path) {
      fs.copyFileSync(source, path);
      return fs.statSync(path).size;
    },
  };
}

/** The real vault on real SQLite files in a folder. */
export function nodeDevice(folder = scratchFolder()) {
  const pathOf = (name: string) => join(folder, name);
  const remove = async (name: string) =>
    fs.rmSync(pathOf(name), { recursive: true, force: true });
  const drivers = new Map<string, SqlDriver>();
  const sheet = { shared: [] as string[], outcome: 'shared' as ShareOutcome };

  const files: DatabaseFiles = {
    pathOf,
    remove,
    exists: async name => fs.existsSync(pathOf(name)),
    move: async (from, to) => fs.renameSync(pathOf(from), pathOf(to)),
    async prepare() {
      fs.mkdirSync(pathOf(SAFETY_FOLDER), { recursive: true });
    },
    async open(name) {
      const driver = openNodeDriver(pathOf(name));
      drivers.set(name, driver);
      return driver;
    },
    async share(name, shownName) {
      fs.cpSync(pathOf(name), pathOf(`exports/${shownName}`));
      sheet.shared.push(pathOf(`exports/${shownName}`));
      return sheet.outcome;
    },
    async removeCopies() {
      await remove(SAFETY_FOLDER);
      await remove('exports');
    },
  };
  const storage = fileStorage(pathOf('preferences.json'));

  return {
    folder,
    files,
    storage,
    sheet,
    livePath: pathOf(LIVE_FILE),
    vault: createSqliteVault(files, storage),
    /** Runs SQL on the app's own connection. */
    sql: (sql: string, params?: SqlValue[]) =>
      drivers.get(LIVE_FILE)!.execute(sql, params),
    close: async () => drivers.get(LIVE_FILE)?.close(),
  };
}
