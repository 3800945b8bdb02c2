import type { GetColumnData } from 'drizzle-orm/column';
import { type SQL, sql } from 'drizzle-orm/sql';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

// Every SQLite binding, and Drizzle after it, spends far more on a cell than
// JSON.parse does. So long results are read with each row packed into one cell.

interface Field<T = unknown> {
  getSQL(): SQL;
  mapFromDriverValue(value: unknown): T;
}

type Row<Fields extends Record<string, Field>> = {
  [Name in keyof Fields]: Fields[Name] extends SQLiteColumn
    ? GetColumnData<Fields[Name]>
    : ReturnType<Fields[Name]['mapFromDriverValue']>;
};

export function numberOf(expression: SQL): Field<number> {
  return { getSQL: () => expression, mapFromDriverValue: Number };
}

/** Read as text, because a sum can pass what a double holds. */
export function exactSum<Column extends SQLiteColumn>(
  column: Column,
): Field<GetColumnData<Column>> {
  return {
    getSQL: () => sql`cast(sum(${column}) as text)`,
    mapFromDriverValue: sum =>
      column.mapFromDriverValue(sum) as GetColumnData<Column>,
  };
}

/** A selection, whose result goes to `unpacked`. */
export function packed<Fields extends Record<string, Field>>(fields: Fields) {
  const entries = Object.entries(fields).map(([name, field]) => ({
    name,
    field,
  }));

  function decode(json: string) {
    const cells = JSON.parse(json) as unknown[];
    const row: Record<string, unknown> = {};
    entries.forEach(({ name, field }, index) => {
      const cell = cells[index];
      row[name] = cell === null ? null : field.mapFromDriverValue(cell);
    });
    return row as Row<Fields>;
  }

  const cells = sql.join(
    entries.map(({ field }) => field.getSQL()),
    sql`, `,
  );
  return { row: sql`json_array(${cells})`.mapWith(decode) };
}

export async function unpacked<T>(
  query: PromiseLike<{ row: T }[]>,
): Promise<T[]> {
  return (await query).map(({ row }) => row);
}
