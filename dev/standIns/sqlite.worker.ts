import initSqlite, {
  type Database,
  type SAHPoolUtil,
} from '@sqlite.org/sqlite-wasm';
import {
  refuseRepeatedColumns,
  type SqlValue,
} from '../../src/shared/infrastructure/database/SqlDriver';

// After a reload, the last page's worker takes a moment to let go.
const PATIENCE_MS = 3000;
// A restore holds several copies, each with a journal, besides the files already kept.
const SPARE_FILES = 10;
const SECTOR = 512;

let pool: SAHPoolUtil;
const databases = new Map<string, Database>();

function holdLock(name: string): Promise<boolean> {
  return new Promise(resolve => {
    navigator.locks
      .request(name, { signal: AbortSignal.timeout(PATIENCE_MS) }, () => {
        resolve(true);
        return new Promise(() => undefined);
      })
      .catch(() => resolve(false));
  });
}

/** The pool deletes its folder if it fails to take a file, so try each first. */
async function untilFilesAreFree(
  folder: FileSystemDirectoryHandle,
): Promise<void> {
  for await (const entry of folder.values()) {
    if (entry instanceof FileSystemDirectoryHandle) {
      await untilFilesAreFree(entry);
    } else {
      const file = entry as FileSystemFileHandle;
      while (
        !(await file
          .createSyncAccessHandle()
          .then(handle => handle.close())
          .then(
            () => true,
            () => false,
          ))
      ) {
        await new Promise(resolve => setTimeout(resolve, 20));
      }
    }
  }
}

const calls = {
  /** False if another tab has this area's files. */
  async claim(area: string): Promise<boolean> {
    const [isOurs, sqlite] = await Promise.all([holdLock(area), initSqlite()]);
    if (isOurs) {
      const root = await navigator.storage.getDirectory();
      await untilFilesAreFree(
        await root.getDirectoryHandle(area, { create: true }),
      );
      pool = await sqlite.installOpfsSAHPoolVfs({ directory: area });
    }
    return isOurs;
  },

  async open(path: string): Promise<void> {
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILES);
    databases.set(path, new pool.OpfsSAHPoolDb(path));
  },

  execute(path: string, sql: string, params: SqlValue[]): SqlValue[][] {
    const database = databases.get(path);
    if (!database) {
      throw new Error(`${path} is not open`);
    }
    const columnNames: string[] = [];
    const rows = database.exec({
      sql,
      bind: params,
      columnNames,
      rowMode: 'array',
      returnValue: 'resultRows',
    });
    refuseRepeatedColumns(columnNames);
    return rows as SqlValue[][];
  },

  close(path: string): void {
    databases.get(path)?.close();
    databases.delete(path);
  },

  list: (): string[] => pool.getFileNames(),
  remove: (path: string): boolean => pool.unlink(path),
  read: async (path: string): Promise<Blob> =>
    new Blob([new Uint8Array(await pool.exportFile(path))]),

  /** The pool takes only whole sectors that start like a database. */
  async write(path: string, blob: Blob): Promise<void> {
    const bytes = new Uint8Array(Math.ceil(blob.size / SECTOR) * SECTOR);
    bytes.set(new Uint8Array(await blob.arrayBuffer()));
    await pool.importDb(path, bytes);
  },
};

export type WorkerCalls = typeof calls;

self.onmessage = async ({
  data: { id, name, args },
}: MessageEvent<{ id: number; name: keyof WorkerCalls; args: unknown[] }>) => {
  try {
    self.postMessage({
      id,
      result: await Reflect.apply(calls[name], calls, args),
    });
  } catch (error) {
    self.postMessage({ id, failure: String(error) });
  }
};
