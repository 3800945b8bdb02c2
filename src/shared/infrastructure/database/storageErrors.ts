import { StorageError } from '../../application/ports/StorageError';
import { UnusableFileError } from '../../application/ports/Vault';

// The phone's bindings pass on only a message, never a result code.
const FULL = /disk is full|ENOSPC|no space left|out of space/i;
const DAMAGED =
  /malformed|not a database|unsupported file format|no such (table|column)/i;

export function toStorageError(error: unknown): StorageError {
  if (error instanceof StorageError) {
    return error;
  }
  // Drizzle's wrapper quotes the query's values, which are the user's own words.
  if (error instanceof Error && 'cause' in error && error.cause) {
    return toStorageError(error.cause);
  }
  const message = String(error);
  if (FULL.test(message)) {
    return new StorageError('full', message);
  }
  return new StorageError(DAMAGED.test(message) ? 'damaged' : 'other', message);
}

type Method = (...args: never[]) => Promise<unknown>;

/** The same methods, rejecting only with the errors that the ports name. */
export function withStorageErrors<T extends Record<keyof T, Method>>(
  methods: T,
): T {
  const guarded = Object.entries<Method>(methods).map(([name, method]) => [
    name,
    async (...args: never[]) => {
      try {
        return await method(...args);
      } catch (error) {
        throw error instanceof UnusableFileError
          ? error
          : toStorageError(error);
      }
    },
  ]);
  return Object.fromEntries(guarded) as T;
}
