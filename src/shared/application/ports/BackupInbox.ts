/** A file that the user opened with Levelpeg. Nothing about it is trusted. */
export interface IncomingFile {
  /** In bytes; null when the sender does not say. */
  size: number | null;
  /** Resolves to the number of bytes copied. */
  copyTo(path: string): Promise<number>;
}

export interface BackupInbox {
  /** The file can be read until the listener's promise settles. */
  subscribe(listener: (file: IncomingFile) => Promise<void>): () => void;
  /** Opens a file chooser; null where files can only be sent by another app. */
  choose: (() => void) | null;
}
