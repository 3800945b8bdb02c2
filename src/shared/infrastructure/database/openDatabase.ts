import { UnusableFileError } from '../../application/ports/Vault';
import {
  connect,
  type Connection,
  readNumber,
  rebuildTables,
} from './connection';
import MIGRATIONS from './migrations.generated.json';
import type { Execute, SqlDriver } from './SqlDriver';
import { toStorageError } from './storageErrors';

/** "LVPG" */
const APPLICATION_ID = 0x4c565047;

// The default rollback journal keeps all data in the one file that OS backups copy.
const PRAGMAS = [
  'foreign_keys = ON',
  'synchronous = EXTRA',
  // iOS otherwise leaves a commit in the drive's cache.
  'fullfsync = ON',
  // Android gives SQLite no folder for temporary files.
  'temp_store = MEMORY',
];

interface Options {
  /** Whether a blank file becomes a new database. */
  mayCreate: boolean;
  migrations?: string[][];
}

/** Checks whose file this is and brings it up to date. It never recreates one. */
export async function openDatabase(
  driver: SqlDriver,
  { mayCreate, migrations = MIGRATIONS }: Options,
): Promise<Connection> {
  const { execute } = driver;
  try {
    const version = await identify(execute, mayCreate);
    if (version > migrations.length) {
      throw new UnusableFileError('newer');
    }
    for (const pragma of PRAGMAS) {
      await execute(`PRAGMA ${pragma}`);
    }
    for (const [index, statements] of migrations.entries()) {
      if (index >= version) {
        await migrate(execute, statements, index + 1);
      }
    }
    return connect(driver);
  } catch (error) {
    await driver.close();
    throw error;
  }
}

/** Resolves to the file's format version. */
async function identify(execute: Execute, mayCreate: boolean): Promise<number> {
  const owner = await readNumber(execute, 'PRAGMA application_id').catch(
    explainHeader,
  );
  const version = await readNumber(execute, 'PRAGMA user_version');
  if (owner === APPLICATION_ID) {
    if (version < 1) {
      throw new UnusableFileError('damaged');
    }
    return version;
  }
  if (mayCreate && (await readNumber(execute, 'PRAGMA page_count')) === 0) {
    return 0;
  }
  throw new UnusableFileError('foreign');
}

/** Reading only the header, SQLite says "malformed" when pages are missing. */
function explainHeader(error: unknown): never {
  const { fault, message } = toStorageError(error);
  if (fault !== 'damaged') {
    throw error;
  }
  throw new UnusableFileError(
    message.includes('malformed') ? 'cutShort' : 'foreign',
  );
}

async function migrate(
  execute: Execute,
  statements: string[],
  version: number,
) {
  try {
    await rebuildTables(execute, [
      ...statements,
      `PRAGMA application_id = ${APPLICATION_ID}`,
      `PRAGMA user_version = ${version}`,
    ]);
  } catch (error) {
    throw toStorageError(error).fault === 'full'
      ? error
      : new UnusableFileError('migration');
  }
}
