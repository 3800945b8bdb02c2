export type StorageFault = 'full' | 'damaged' | 'other';

/** A read or a write failed. A failed write has changed nothing. */
export class StorageError extends Error {
  override readonly name = 'StorageError';

  constructor(
    readonly fault: StorageFault,
    message: string,
  ) {
    super(message);
  }
}

export function faultOf(error: unknown): StorageFault {
  return error instanceof StorageError ? error.fault : 'other';
}
