import Big from 'big.js';
import type { Store } from '../../../shared/application/ports/Store';
import type { DateRange } from '../../../shared/domain/dates';
import { type Cents, sumCents } from '../../../shared/domain/exact';
import { CATEGORIES, type Category } from '../../../shared/domain/line';
import {
  addTotals,
  type Bar,
  type CrewSum,
  type LostTimeSum,
  profitOf,
  type Totals,
} from '../../../shared/domain/totals';
import { toBars } from '../domain/bars';
import { type Calendar, type Preset, rangeOf } from '../domain/ranges';
import type { ReportFilter } from './exportReport';

export interface ReportChoice {
  range: Preset | DateRange;
  /** Absent for all crews. */
  crewIds?: string[];
  /** Used if the range holds it. */
  currency: string;
}

export interface Report {
  filter: ReportFilter;
  /** All that the range holds. Everything else is in the filter's one. */
  currencies: string[];
  totals: Totals;
  bars: Bar[];
  /** Worst first. */
  crews: CrewSum[];
  costs: { category: Category; amount: Cents }[];
  /** Most hours first. */
  lostTime: LostTimeSum[];
}

export async function loadReport(
  store: Store,
  choice: ReportChoice,
  calendar: Calendar,
): Promise<Report> {
  const range =
    typeof choice.range === 'string'
      ? rangeOf(
          choice.range,
          calendar,
          choice.range === 'All time' ? await store.getDateSpan() : null,
        )
      : choice.range;
  const { crewIds } = choice;
  const sums = await store.sumByCrew({ ...range, crewIds });
  const currencies = [...new Set(sums.map(sum => sum.currency))].sort();
  const currency = currencies.includes(choice.currency)
    ? choice.currency
    : (currencies[0] ?? choice.currency);
  const crews = sums
    .filter(sum => sum.currency === currency)
    .sort((a, b) => Number(profitOf(a) - profitOf(b)));

  const filter = { ...range, crewIds, currency };
  const [byDate, lostTime] = await Promise.all([
    store.sumByDate(filter),
    store.sumLostTime(filter),
  ]);
  return {
    filter,
    currencies,
    totals: addTotals(crews),
    bars: toBars(byDate, range, calendar),
    crews,
    costs: CATEGORIES.map(category => ({
      category,
      amount: sumCents(crews.map(crew => crew[`${category}Cost`])),
    })),
    lostTime: lostTime.sort((a, b) => Big(b.hours).cmp(a.hours)),
  };
}
