import type { LocalDate } from '../../../shared/domain/dates';
import {
  type DayLine,
  isChanged,
  type LostReason,
  type ShiftDay,
} from '../../../shared/domain/day';
import { fromCents } from '../../../shared/domain/exact';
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

export function isBlank({ description, amount }: IncomeRow): boolean {
  return (description + amount).trim() === '';
}
