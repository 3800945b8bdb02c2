import type { ShareOutcome } from '../../application/ports/Vault';
import type { SqlDriver } from '../database/SqlDriver';

export const LIVE_FILE = 'levelpeg.db';

/** Scratch and safety copies. The phone's own backup leaves this folder out. */
export const SAFETY_FOLDER = 'safety';

/** The app's private files, named relative to its data folder. */
export interface DatabaseFiles {
  /** The path by which SQLite finds the file. */
  pathOf(name: string): string;
  /** Makes sure that the safety folder exists. */
  prepare(): Promise<void>;
  /** Creates the file if it is missing. */
  open(name: string): Promise<SqlDriver>;
  exists(name: string): Promise<boolean>;
  /** Does nothing if the file is missing. */
  remove(name: string): Promise<void>;
  /** Nothing may be at `to` yet. */
  move(from: string, to: string): Promise<void>;
  /** Hands a copy to the share sheet. */
  share(name: string, shownName: string): Promise<ShareOutcome>;
  /** Deletes the safety folder and all cached exports. */
  removeCopies(): Promise<void>;
}

const journalOf = (name: string) => `${name}-journal`;

/** A journal left behind would be played into the next file of that name. */
export async function removeDatabase(
  files: DatabaseFiles,
  name: string,
): Promise<void> {
  await files.remove(name);
  await files.remove(journalOf(name));
}

export async function moveDatabase(
  files: DatabaseFiles,
  from: string,
  to: string,
): Promise<void> {
  if (!(await files.exists(from))) {
    return;
  }
  await removeDatabase(files, to);
  await files.move(from, to);
  if (await files.exists(journalOf(from))) {
    await files.move(journalOf(from), journalOf(to));
  }
}
