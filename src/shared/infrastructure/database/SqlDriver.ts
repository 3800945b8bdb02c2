export type SqlValue = string | number | null;

/** Runs one statement. Each row comes back in column order. */
export type Execute = (
  sql: string,
  params?: SqlValue[],
) => Promise<SqlValue[][]>;

/** All that differs between SQLite on a phone, in a browser and in Node. */
export interface SqlDriver {
  execute: Execute;
  close(): Promise<void>;
}

/**
 * The phone's binding keys rows by column name, so a repeated name would lose
 * a column there. Other drivers refuse it too, which lets tests catch it.
 */
export function refuseRepeatedColumns(names: string[]): void {
  if (new Set(names).size !== names.length) {
    throw new Error(`A query repeats a column name: ${names.join(', ')}`);
  }
}
