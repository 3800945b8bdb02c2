import { and, desc, eq, max, min, or } from 'drizzle-orm/sql';
import type { SQLiteSelect } from 'drizzle-orm/sqlite-core';
import { getTableColumns } from 'drizzle-orm/utils';
import type { DayQuery, Store } from '../../application/ports/Store';
import { remembering } from '../../domain/collections';
import type { ShiftDay } from '../../domain/day';
import type { Connection } from './connection';
import { matchingDays } from './dayConditions';
import { packed, unpacked } from './packedRows';
import { crews, days, daySnapshots } from './schema';
import { readSnapshot, writeSnapshot } from './snapshotJson';

const ROW_COLUMNS = {
  crewId: days.crewId,
  date: days.date,
  operationName: days.operationName,
  unit: days.unit,
  production: days.production,
  hoursWorked: days.hoursWorked,
  revenue: days.revenue,
  fixedCost: days.fixedCost,
  variableCost: days.variableCost,
  totalCost: days.totalCost,
  profit: days.profit,
  breakEvenUnits: days.breakEvenUnits,
  metTarget: days.metTarget,
  note: days.note,
};

const ROW = packed(ROW_COLUMNS);

const SUMMARY = packed({
  ...ROW_COLUMNS,
  id: days.id,
  currency: days.currency,
  lostReason: days.lostReason,
  isNoWork: days.isNoWork,
  isIncomplete: days.isIncomplete,
});

const WHOLE = {
  ...packed(getTableColumns(days)),
  snapshot: daySnapshots.snapshot,
};

function newestFirst<Select extends SQLiteSelect>(
  select: Select,
  query: DayQuery,
) {
  return select
    .where(matchingDays(query))
    .orderBy(desc(days.date), desc(days.crewId))
    .limit(query.limit ?? Number.MAX_SAFE_INTEGER)
    .offset(query.offset ?? 0);
}

export function dayQueries({ db, write }: Connection) {
  // A crew's usual days all have the very same snapshot.
  const readKnown = remembering(readSnapshot);

  const put = ({ snapshot, ...day }: ShiftDay) => [
    db
      .delete(days)
      .where(
        or(
          eq(days.id, day.id),
          and(eq(days.crewId, day.crewId), eq(days.date, day.date)),
        ),
      ),
    db.insert(days).values(day),
    db
      .insert(daySnapshots)
      .values({ dayId: day.id, snapshot: writeSnapshot(snapshot) }),
  ];
  // Alone in its query, min or max is one step into an index.
  const endDate = (end: 'first' | 'last') =>
    db
      .select({ date: end === 'first' ? min(days.date) : max(days.date) })
      .from(days);

  return {
    saveDay: (...saved) => write(...saved.flatMap(put)),

    saveNote: (id, note, updatedAt) =>
      write(db.update(days).set({ note, updatedAt }).where(eq(days.id, id))),

    deleteDay: id => write(db.delete(days).where(eq(days.id, id))),

    listDays: query =>
      unpacked(newestFirst(db.select(SUMMARY).from(days).$dynamic(), query)),

    listDayRows: filter =>
      unpacked(
        db
          .select(ROW)
          .from(days)
          .where(matchingDays(filter))
          .orderBy(days.date, days.currency, days.crewId),
      ),

    async readDays(query) {
      const whole = db
        .select(WHOLE)
        .from(days)
        .leftJoin(daySnapshots, eq(daySnapshots.dayId, days.id));
      const rows = await newestFirst(whole.$dynamic(), query);
      return rows.map(({ row, snapshot }) => ({
        ...row,
        snapshot: readKnown(snapshot ?? ''),
      }));
    },

    listEndDays: end =>
      unpacked(
        db
          .select(SUMMARY)
          .from(crews)
          .crossJoin(days)
          .where(
            and(
              eq(crews.archived, false),
              eq(days.crewId, crews.id),
              eq(days.date, endDate(end).where(eq(days.crewId, crews.id))),
            ),
          )
          .orderBy(crews.id),
      ),

    async getDateSpan() {
      const [[first], [last]] = await Promise.all([
        endDate('first'),
        endDate('last'),
      ]);
      return first?.date && last?.date
        ? { from: first.date, to: last.date }
        : null;
    },
  } satisfies Partial<Store>;
}
