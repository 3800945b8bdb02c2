import {
  faultOf,
  type StorageFault,
} from '../../../shared/application/ports/StorageError';
import {
  type FileFault,
  UnusableFileError,
} from '../../../shared/application/ports/Vault';

type Fault = FileFault | StorageFault;

const FULL = 'Storage is full. Free some space, then try again.';

const OF_A_BACKUP: Record<Fault, string> = {
  empty: 'This file is empty.',
  cutShort: 'This file is cut short. Download or copy it again.',
  damaged: 'This backup is damaged. Try another copy, or an earlier backup.',
  foreign: 'This file is not a Levelpeg backup.',
  newer:
    'This backup is from a newer version of Levelpeg. Update the app, then try again.',
  tooLarge: 'This file is over 1 GB, the most that Levelpeg restores.',
  migration:
    'This backup is damaged, and could not be brought up to this version.',
  full: FULL,
  other:
    'The file could not be read. Save it to this phone, then open it again.',
};

const DAMAGED = 'The data file is damaged.';

const OF_THE_DATABASE: Partial<Record<Fault, string>> = {
  cutShort: DAMAGED,
  damaged: DAMAGED,
  foreign: DAMAGED,
  newer:
    'The data is from a newer version of Levelpeg. Update the app to open it.',
  migration: 'The data could not be brought up to this version.',
  full: FULL,
};

export const classify = (error: unknown): Fault =>
  error instanceof UnusableFileError ? error.fault : faultOf(error);

export function explainRestoreFault(error: unknown): string {
  return `${OF_A_BACKUP[classify(error)]} Nothing has changed.`;
}

export function explainDatabaseFault(
  error: unknown,
  otherwise: string,
): string {
  return OF_THE_DATABASE[classify(error)] ?? otherwise;
}
