import { and, eq, gte, inArray, lte, type SQL, sql } from 'drizzle-orm/sql';
import type { DayQuery } from '../../application/ports/Store';
import { days } from './schema';

// Literals, since SQLite matches a partial index by the text of its condition.
const ONLY = {
  noted: sql`${days.note} <> ''`,
  incomplete: sql`${days.isIncomplete} = 1`,
};

export function matchingDays({
  id,
  crewIds,
  from,
  to,
  currency,
  only,
}: DayQuery): SQL | undefined {
  return and(
    id === undefined ? undefined : eq(days.id, id),
    crewIds && inArray(days.crewId, [...crewIds]),
    from === undefined ? undefined : gte(days.date, from),
    to === undefined ? undefined : lte(days.date, to),
    currency === undefined ? undefined : eq(days.currency, currency),
    only && ONLY[only],
  );
}
