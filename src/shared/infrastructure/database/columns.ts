import { type SQL, sql } from 'drizzle-orm/sql';
import {
  customType,
  integer,
  type SQLiteColumn,
} from 'drizzle-orm/sqlite-core';
import {
  type Cents,
  type Decimal,
  fromScaled,
  toScaled,
} from '../../domain/exact';
import { type FigureKind, FIGURES } from '../../domain/figures';

/** The phone's binding refuses bigint, and any one amount fits a double exactly. */
export const cents = customType<{ data: Cents; driverData: number | string }>({
  dataType: () => 'integer',
  toDriver: Number,
  fromDriver: BigInt,
});

/** A figure kept as a count of its smallest step, which SQL can sum exactly. */
export function figure(name: string, kind: FigureKind) {
  const { decimals } = FIGURES[kind];
  return customType<{ data: Decimal; driverData: number | string }>({
    dataType: () => 'integer',
    toDriver: value => Number(toScaled(value, decimals)),
    fromDriver: steps => fromScaled(String(steps), decimals),
  })(name);
}

export function flag(name: string) {
  return integer(name, { mode: 'boolean' });
}

export function isBetween(
  column: SQLiteColumn,
  least: number,
  most: number | bigint,
): SQL {
  return sql`${column} between ${sql.raw(`${least} and ${most}`)}`;
}

export function isOneOf(column: SQLiteColumn, values: readonly string[]): SQL {
  return sql`${column} in (${sql.raw(values.map(value => `'${value}'`).join(', '))})`;
}

export function allOf(...conditions: SQL[]): SQL {
  return sql.join(conditions, sql` and `);
}
