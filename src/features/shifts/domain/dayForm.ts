import type { LocalDate } from '../../../shared/domain/dates';
import {
  type DayLine,
  isChanged,
  type LostReason,
  type ShiftDay,
} from '../../../shared/domain/day';
import { fromCents } from '../../../shared/domain/exact';
import { readFigure } from '../../../shared/domain/figures';
import { format } from '../../../shared/domain/format';
import type { DayPlan } from './dayPlan';

export type DayField =
  | 'production'
  | 'hoursWorked'
  | 'note'
  | 'revenueRate'
  | 'sharePercent'
  | 'lostHours';

export interface IncomeRow {
  key: number;
  description: string;
  amount: string;
}

export interface DayForm extends Record<DayField, string> {
  date: LocalDate;
  lostReason: LostReason | null;
  /** Holds only while the production is 0. */
  isNoWork: boolean;
  income: IncomeRow[];
  changedLines: DayLine[];
}

export function newDayForm(plan: DayPlan, date: LocalDate): DayForm {
  return {
    date,
    production: '',
    hoursWorked: format.field(plan.shiftHours),
    note: '',
    revenueRate: format.field(plan.revenueRate),
    sharePercent: '100',
    lostHours: '',
    lostReason: null,
    isNoWork: false,
    income: [],
    changedLines: [],
  };
}

export function toDayForm({ snapshot, ...day }: ShiftDay): DayForm {
  return {
    date: day.date,
    production: format.field(day.production),
    hoursWorked: format.field(day.hoursWorked),
    note: day.note,
    revenueRate: format.field(snapshot.revenueRate),
    sharePercent: format.field(snapshot.sharePercent),
    lostHours:
      day.isNoWork || snapshot.lostHours === '0'
        ? ''
        : format.field(snapshot.lostHours),
    lostReason: day.lostReason,
    isNoWork: day.isNoWork,
    income: snapshot.income.map(({ description, amount }, key) => ({
      key,
      description,
      amount: format.field(fromCents(amount)),
    })),
    changedLines: snapshot.lines.filter(isChanged),
  };
}

/**
 * A no-work day that is given a production becomes a working day. Its few paid
 * hours would then flatter it, so they follow unless the user has set them.
 */
export function followProduction(
  plan: DayPlan,
  form: DayForm,
  saved: DayForm,
  production = form.production,
): Partial<DayForm> {
  const hoursFor = (typed: string) =>
    (readFigure(typed, 'production', plan.unit).value ?? '0') === '0'
      ? saved.hoursWorked
      : format.field(plan.shiftHours);
  return form.isNoWork && form.hoursWorked === hoursFor(form.production)
    ? { hoursWorked: hoursFor(production) }
    : {};
}

export function isBlank({ description, amount }: IncomeRow): boolean {
  return (description + amount).trim() === '';
}
