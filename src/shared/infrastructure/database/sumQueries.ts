import { and, count, eq, isNotNull, sql } from 'drizzle-orm/sql';
import type { Store } from '../../application/ports/Store';
import type { LostReason } from '../../domain/day';
import { sortByName } from '../../domain/text';
import { exactSum } from './columns';
import type { Connection } from './connection';
import { matchingDays } from './dayConditions';
import { crews, days } from './schema';

const TOTALS = {
  dayCount: count(),
  incompleteCount: sql<number>`sum(${days.isIncomplete})`,
  revenue: exactSum(days.revenue),
  totalCost: exactSum(days.totalCost),
};

export function sumQueries({ db }: Connection) {
  return {
    async sumByCrew({ currency, ...filter }) {
      const sums = await db
        .select({
          crewId: crews.id,
          name: crews.name,
          archived: crews.archived,
          unit: crews.unit,
          currency: crews.currency,
          ...TOTALS,
          onTargetCount: sql<number>`total(${days.metTarget})`,
          production: exactSum(days.production),
          hoursWorked: exactSum(days.hoursWorked),
          otherIncome: exactSum(days.otherIncome),
          plantCost: exactSum(days.plantCost),
          labourCost: exactSum(days.labourCost),
          materialCost: exactSum(days.materialCost),
          subcontractorCost: exactSum(days.subcontractorCost),
        })
        .from(crews)
        // A cross join keeps crews as the outer loop, so no days need sorting.
        .crossJoin(days)
        .where(
          and(
            eq(days.crewId, crews.id),
            currency === undefined ? undefined : eq(crews.currency, currency),
            matchingDays(filter),
          ),
        )
        .groupBy(crews.id);
      return sortByName(sums);
    },

    sumByDate: filter =>
      db
        .select({ date: days.date, currency: days.currency, ...TOTALS })
        .from(days)
        .where(matchingDays(filter))
        .groupBy(days.date, days.currency)
        .orderBy(days.date, days.currency),

    sumLostTime: filter =>
      db
        .select({
          reason: sql<LostReason>`${days.lostReason}`,
          currency: days.currency,
          hours: exactSum(days.lostTimeHours),
          cost: exactSum(days.lostTimeCost),
        })
        .from(days)
        .where(and(isNotNull(days.lostReason), matchingDays(filter)))
        .groupBy(days.lostReason, days.currency)
        .orderBy(days.lostReason, days.currency),
  } satisfies Partial<Store>;
}
