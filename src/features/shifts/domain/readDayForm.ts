import Big from 'big.js';
import { costDay, fixedCostOfShift } from '../../../shared/domain/costing';
import { type LocalDate, readShiftDate } from '../../../shared/domain/dates';
import {
  type DayLine,
  type DayResult,
  type DaySnapshot,
  type Income,
  plannedLines,
} from '../../../shared/domain/day';
import { type Decimal, toCents } from '../../../shared/domain/exact';
import { AMOUNT_TOO_LARGE, readFigure } from '../../../shared/domain/figures';
import { format } from '../../../shared/domain/format';
import { isPastMaxAmount } from '../../../shared/domain/limits';
import {
  demand,
  type Problems,
  readAll,
  type Reading,
} from '../../../shared/domain/reading';
import { readDescription, readNote } from '../../../shared/domain/text';
import { type DayForm, type IncomeRow, isBlank } from './dayForm';
import type { DayPlan } from './dayPlan';
import { adoptLatePrice, linesOfDay } from './lineChanges';

export interface DayReading {
  /** The day as far as its figures can be read, with no production as 0. */
  preview: DayResult | null;
  /** The day, once the whole form is valid. */
  result: DayResult | null;
  hasProduction: boolean;
  isTooLarge: boolean;
  problems: Problems<DayForm>;
  /** By the key of each row that has any. */
  incomeProblems: Map<number, Problems<IncomeRow>>;
}

type Figures = Record<
  'production' | 'hoursWorked' | 'revenueRate' | 'sharePercent' | 'lostHours',
  Decimal
>;

type DayLines = Pick<DaySnapshot, 'lines' | 'plannedFixedCost'>;

/** Apart from readDayForm, so that a form need not repeat it on each keystroke. */
export function readDayLines(plan: DayPlan, changedLines: DayLine[]): DayLines {
  const lines = linesOfDay(plan, changedLines.map(adoptLatePrice));
  return {
    lines,
    plannedFixedCost: fixedCostOfShift(plannedLines(lines), plan.shiftHours),
  };
}

export function readDayForm(
  plan: DayPlan,
  form: DayForm,
  today: LocalDate,
  lines = readDayLines(plan, form.changedLines),
): DayReading {
  const production = readFigure(form.production, 'production', plan.unit);
  const isNoWork = form.isNoWork && production.value === '0';
  const hours = readHours(form, isNoWork);
  const hasLostTime = isNoWork || (hours.lostHours.value ?? '0') !== '0';
  const { income, incomeProblems } = readIncome(form.income, plan.currency);

  const figures = readAll<Figures>({
    ...hours,
    production: { value: production.value ?? '0' },
    revenueRate: readFigure(form.revenueRate, 'revenueRate', plan.currency),
    sharePercent: readFigure(form.sharePercent.trim() || '100', 'share', '%'),
  });
  const rest = readAll({
    production,
    date: readShiftDate(form.date, today),
    note: readNote(form.note),
    lostReason:
      hasLostTime && !form.lostReason
        ? demand('Choose a reason')
        : { value: form.lostReason },
  });

  const worked =
    figures.value &&
    workOut(
      plan,
      {
        ...form,
        isNoWork,
        note: rest.value?.note ?? '',
        lostReason: hasLostTime ? form.lostReason : null,
      },
      { ...figures.value, ...lines, income },
    );
  const isTooLarge =
    worked !== null && [worked.revenue, worked.totalCost].some(isPastMaxAmount);
  const preview = isTooLarge ? null : worked;

  return {
    preview,
    result: rest.value && incomeProblems.size === 0 ? preview : null,
    hasProduction: !production.problem,
    isTooLarge,
    problems: {
      ...figures.problems,
      ...rest.problems,
      ...(isTooLarge && { production: AMOUNT_TOO_LARGE }),
    },
    incomeProblems,
  };
}

function readHours(
  form: DayForm,
  isNoWork: boolean,
): Record<'hoursWorked' | 'lostHours', Reading<Decimal>> {
  const hoursWorked = readFigure(form.hoursWorked, 'hours', 'h');
  if (isNoWork) {
    return { hoursWorked, lostHours: { value: hoursWorked.value ?? '0' } };
  }
  const lostHours = readFigure(form.lostHours.trim() || '0', 'hours', 'h');
  if (
    hoursWorked.problem ||
    lostHours.problem ||
    Big(lostHours.value).lte(hoursWorked.value)
  ) {
    return { hoursWorked, lostHours };
  }
  return {
    hoursWorked,
    lostHours: demand(
      `Hours lost cannot be more than the ${format.measure(hoursWorked.value, 'h')} worked`,
    ),
  };
}

function readIncome(rows: IncomeRow[], currency: string) {
  const income: Income[] = [];
  const incomeProblems: DayReading['incomeProblems'] = new Map();
  for (const row of rows.filter(each => !isBlank(each))) {
    const amount = readFigure(row.amount, 'amount', currency);
    const { value, problems } = readAll({
      description: readDescription(row.description),
      amount,
    });
    // An amount counts in the preview before it has been described.
    income.push({
      description: value?.description ?? '',
      amount: toCents(amount.value ?? '0'),
    });
    if (!value) {
      incomeProblems.set(row.key, problems);
    }
  }
  return { income, incomeProblems };
}

function workOut(
  plan: DayPlan,
  form: DayForm,
  {
    production,
    hoursWorked,
    ...terms
  }: Figures & DayLines & { income: Income[] },
): DayResult {
  const { crewId, operationName, unit, currency, shiftHours } = plan;
  const { date, note, lostReason, isNoWork } = form;

  const work = {
    production,
    hoursWorked,
    isNoWork,
    snapshot: { ...terms, shiftHours },
  };
  return {
    crewId,
    operationName,
    unit,
    currency,
    date,
    note,
    lostReason,
    ...work,
    ...costDay(work).figures,
  };
}
