import { and, count, eq, isNotNull, sql } from 'drizzle-orm/sql';
import type { Store } from '../../application/ports/Store';
import { sortByName } from '../../domain/text';
import type { LostTimeSum } from '../../domain/totals';
import type { Connection } from './connection';
import { matchingDays } from './dayConditions';
import { exactSum, numberOf, packed, unpacked } from './packedRows';
import { crews, days } from './schema';

const TOTALS = {
  dayCount: numberOf(count()),
  incompleteCount: numberOf(sql`total(${days.isIncomplete})`),
  revenue: exactSum(days.revenue),
  totalCost: exactSum(days.totalCost),
};

const CREW_SUM = packed({
  crewId: crews.id,
  name: crews.name,
  archived: crews.archived,
  unit: crews.unit,
  currency: crews.currency,
  ...TOTALS,
  onTargetCount: numberOf(sql`total(${days.metTarget})`),
  production: exactSum(days.production),
  hoursWorked: exactSum(days.hoursWorked),
  otherIncome: exactSum(days.otherIncome),
  plantCost: exactSum(days.plantCost),
  labourCost: exactSum(days.labourCost),
  materialCost: exactSum(days.materialCost),
  subcontractorCost: exactSum(days.subcontractorCost),
});

const DATE_SUM = packed({
  date: days.date,
  currency: days.currency,
  ...TOTALS,
});

const DATE_COUNT = packed({ date: days.date, dayCount: TOTALS.dayCount });

const LOST_TIME_SUM = packed({
  reason: days.lostReason,
  currency: days.currency,
  hours: exactSum(days.lostTimeHours),
  cost: exactSum(days.lostTimeCost),
});

export function sumQueries({ db }: Connection) {
  return {
    sumByCrew: ({ currency, ...filter }) =>
      unpacked(
        db
          .select(CREW_SUM)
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
          .groupBy(crews.id),
      ).then(sortByName),

    sumByDate: filter =>
      unpacked(
        db
          .select(DATE_SUM)
          .from(days)
          .where(matchingDays(filter))
          .groupBy(days.date, days.currency)
          .orderBy(days.date, days.currency),
      ),

    countByDate: filter =>
      unpacked(
        db
          .select(DATE_COUNT)
          .from(days)
          .where(matchingDays(filter))
          .groupBy(days.date)
          .orderBy(days.date),
      ),

    sumLostTime: filter =>
      unpacked(
        db
          .select(LOST_TIME_SUM)
          .from(days)
          .where(and(isNotNull(days.lostReason), matchingDays(filter)))
          .groupBy(days.lostReason, days.currency)
          .orderBy(days.lostReason, days.currency),
      ) as Promise<LostTimeSum[]>,
  } satisfies Partial<Store>;
}
