import type { IncomingFile } from '../../application/ports/BackupInbox';
import {
  type Contents,
  type ProgressListener,
  UnusableFileError,
} from '../../application/ports/Vault';
import { MAX_BACKUP_BYTES } from '../../domain/limits';
import { toStorageError } from '../database/storageErrors';
import { auditBackup, describeTables, readContents } from './audit';
import { COPY, withCopy, withFreshDatabase } from './copies';
import { type DatabaseFiles, removeDatabase } from './DatabaseFiles';

/** Leaves a checked and migrated copy of the file at COPY.incoming, or nothing. */
export async function inspectBackup(
  files: DatabaseFiles,
  file: IncomingFile,
  onProgress: ProgressListener,
): Promise<Contents> {
  await files.prepare();
  await removeDatabase(files, COPY.incoming);
  checkSize(file.size);
  try {
    const bytes = await file.copyTo(files.pathOf(COPY.incoming));
    checkSize(bytes);
    const tables = await withFreshDatabase(files, describeTables);
    return await withCopy(files, COPY.incoming, async copy => {
      await auditBackup(copy, { bytes, tables }, onProgress);
      return readContents(copy);
    }).catch(blameFile);
  } catch (error) {
    await removeDatabase(files, COPY.incoming);
    throw error;
  } finally {
    await removeDatabase(files, COPY.fresh);
  }
}

function checkSize(bytes: number | null): void {
  if (bytes === 0) {
    throw new UnusableFileError('empty');
  }
  if (bytes !== null && bytes > MAX_BACKUP_BYTES) {
    throw new UnusableFileError('tooLarge');
  }
}

/** Damage makes SQLite fail in many ways; only a full disk is not the file's fault. */
function blameFile(error: unknown): never {
  const isExplained =
    error instanceof UnusableFileError ||
    toStorageError(error).fault === 'full';
  throw isExplained ? error : new UnusableFileError('damaged');
}
