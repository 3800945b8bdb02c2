import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { createQueue } from '../queue';
import type { Execute, SqlDriver, SqlValue } from './SqlDriver';

interface Statement {
  toSQL(): { sql: string; params: unknown[] };
}

/** One queue serves reads and writes, so nothing can land inside a transaction. */
export interface Connection {
  db: SqliteRemoteDatabase;
  execute: Execute;
  /** Applies all of the statements or none. */
  write(...statements: Statement[]): Promise<void>;
  /** Holds the queue for work of several steps. */
  alone<T>(work: (execute: Execute) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export function connect(driver: SqlDriver): Connection {
  const enqueue = createQueue();
  const execute: Execute = (sql, params) =>
    enqueue(() => driver.execute(sql, params));
  return {
    db: drizzle(async (sql, params) => ({ rows: await execute(sql, params) })),
    execute,
    write: (...statements) =>
      enqueue(() =>
        inTransaction(driver.execute, async () => {
          for (const statement of statements) {
            const { sql, params } = statement.toSQL();
            await driver.execute(sql, params as SqlValue[]);
          }
        }),
      ),
    alone: work => enqueue(() => work(driver.execute)),
    close: () => enqueue(driver.close),
  };
}

async function inTransaction(
  execute: Execute,
  work: () => Promise<void>,
): Promise<void> {
  await execute('BEGIN');
  try {
    await work();
    await execute('COMMIT');
  } catch (error) {
    // On a full disk SQLite has rolled back already, and this would hide why.
    await execute('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** With foreign keys on, emptying or rebuilding a table deletes its children. */
export async function rebuildTables(
  execute: Execute,
  statements: string[],
): Promise<void> {
  await execute('PRAGMA foreign_keys = OFF');
  try {
    await inTransaction(execute, async () => {
      for (const statement of statements) {
        await execute(statement);
      }
      if ((await execute('PRAGMA main.foreign_key_check')).length > 0) {
        throw new Error('The change would leave rows without their parents');
      }
    });
  } finally {
    await execute('PRAGMA foreign_keys = ON');
  }
}

export async function readNumber(
  execute: Execute,
  sql: string,
): Promise<number> {
  const [row] = await execute(sql);
  return Number(row?.[0]);
}
