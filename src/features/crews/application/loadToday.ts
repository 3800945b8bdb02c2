import { loadPlans } from '../../../shared/application/loadPlans';
import type { Store } from '../../../shared/application/ports/Store';
import { groupedBy } from '../../../shared/domain/collections';
import {
  dayOf,
  type LocalDate,
  type Weekday,
  weekOf,
} from '../../../shared/domain/dates';
import type { DaySummary } from '../../../shared/domain/day';
import { addTotals, type Totals } from '../../../shared/domain/totals';
import { type CostedPlan, costPlan } from './loadCostedPlan';

export interface CrewToday extends CostedPlan {
  /** Today's result, or else the latest. */
  lastDay: DaySummary | undefined;
  isEntered: boolean;
}

export interface Takings {
  currency: string;
  today: Totals;
  week: Totals;
}

export interface Today {
  crews: CrewToday[];
  /** One for each currency with results this week, and never none. */
  takings: Takings[];
}

export async function loadToday(
  store: Store,
  today: LocalDate,
  weekStartsOn: Weekday,
): Promise<Today> {
  const [plans, lastDays, todaysDays, week] = await Promise.all([
    loadPlans(store, { archived: false }),
    store.listEndDays('last'),
    // After a flight west, the latest result can be later than today's.
    store.listDays(dayOf(today)),
    store.sumByDate(weekOf(today, weekStartsOn)),
  ]);
  const shownDays = new Map(
    [...lastDays, ...todaysDays].map(day => [day.crewId, day]),
  );
  const byCurrency = groupedBy(week, sum => sum.currency);
  if (byCurrency.size === 0) {
    byCurrency.set(plans[0]?.crew.currency ?? '', []);
  }

  return {
    crews: plans.map(plan => {
      const lastDay = shownDays.get(plan.crew.id);
      return {
        ...costPlan(plan),
        lastDay,
        isEntered: lastDay?.date === today,
      };
    }),
    takings: [...byCurrency].map(([currency, sums]) => ({
      currency,
      today: addTotals(sums.filter(sum => sum.date === today)),
      week: addTotals(sums),
    })),
  };
}
