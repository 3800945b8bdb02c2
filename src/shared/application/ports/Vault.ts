import type { DateRange } from '../../domain/dates';
import type { Settings } from '../../domain/settings';
import type { IncomingFile } from './BackupInbox';
import type { Store } from './Store';

export type FileFault =
  | 'empty'
  | 'cutShort'
  | 'damaged'
  | 'foreign'
  | 'newer'
  | 'tooLarge'
  | 'migration';

/** A database or a backup cannot be used. It has been left as it was. */
export class UnusableFileError extends Error {
  override readonly name = 'UnusableFileError';

  constructor(readonly fault: FileFault) {
    super(fault);
  }
}

export interface Contents {
  crewCount: number;
  dayCount: number;
  dates: DateRange | null;
}

/** Android reports most real shares just as it reports a dismissal. */
export type ShareOutcome = 'shared' | 'dismissed' | 'unknown';

/** Hears the fraction done, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;

/** The database as a file: opening it, copying it out and replacing it. */
export interface Vault {
  /** Opens and migrates the database, closing any store opened before. */
  open(): Promise<Store>;
  /** Checks the copy as a restore would, then shares it. */
  shareBackup(
    name: string,
    settings: Settings,
    onProgress: ProgressListener,
  ): Promise<ShareOutcome>;
  /** Shares the database file as it is, for when it will not open. */
  shareDatabase(name: string): Promise<ShareOutcome>;
  /**
   * Checks a scratch copy of the file and keeps it for restore(). `present` is
   * null when the present data cannot be read.
   */
  inspect(
    file: IncomingFile,
    onProgress: ProgressListener,
  ): Promise<{ incoming: Contents; present: Contents | null }>;
  discardInspected(): Promise<void>;
  /** Puts the inspected file's data in place. Call open() afterwards. */
  restore(): Promise<void>;
  /** True from a restore until the next write. */
  canUndoRestore(): Promise<boolean>;
  /** Call open() afterwards. */
  undoRestore(): Promise<void>;
}
