import { fixedCostOfShift } from '../../../shared/domain/costing';
import type { Crew } from '../../../shared/domain/crew';
import {
  AMOUNT_TOO_LARGE,
  readFigure,
  readOptionalFigure,
} from '../../../shared/domain/figures';
import { format } from '../../../shared/domain/format';
import { isPastMaxAmount, MAX_LENGTH } from '../../../shared/domain/limits';
import type { Line } from '../../../shared/domain/line';
import {
  type FormReading,
  readAll,
  type Reading,
  refuse,
} from '../../../shared/domain/reading';
import type { Settings } from '../../../shared/domain/settings';
import { nameKey, readCurrency, readText } from '../../../shared/domain/text';
import type { Operation } from './catalogue';

/** What the user decides about a crew, apart from its lines. */
export type CrewTerms = Pick<
  Crew,
  | 'name'
  | 'operationName'
  | 'unit'
  | 'revenueRatePerUnit'
  | 'shiftHours'
  | 'currency'
  | 'profitTarget'
>;

export type CrewForm = Record<keyof CrewTerms, string>;

export function toCrewForm(crew: CrewTerms): CrewForm {
  return {
    name: crew.name,
    operationName: crew.operationName,
    unit: crew.unit,
    revenueRatePerUnit: format.field(crew.revenueRatePerUnit),
    shiftHours: format.field(crew.shiftHours),
    currency: crew.currency,
    profitTarget: format.field(crew.profitTarget),
  };
}

export function newCrewForm(
  operation: Operation | undefined,
  settings: Settings,
  others: Crew[],
): CrewForm {
  return {
    name: operation ? suggestName(operation.name, others) : '',
    operationName: operation?.name ?? '',
    unit: operation?.unit ?? '',
    revenueRatePerUnit: '',
    shiftHours: format.field(settings.defaultShiftHours),
    currency: settings.currency,
    profitTarget: '',
  };
}

/** "Kerb laying", or else "Kerb laying 2", and so on. */
export function suggestName(wanted: string, others: Crew[]): string {
  const taken = new Set(others.map(crew => nameKey(crew.name)));
  const stem = Array.from(wanted.replace(/ \d{1,2}$/, ''));
  let name = wanted;
  for (let number = 2; taken.has(nameKey(name)); number += 1) {
    const ending = ` ${number}`;
    name = stem.slice(0, MAX_LENGTH.name - ending.length).join('') + ending;
  }
  return name;
}

function readName(typed: string, others: Crew[]): Reading<string> {
  const reading = readText(typed, 'a crew name', MAX_LENGTH.name);
  const key = nameKey(reading.value ?? '');
  const namesake = others.find(crew => nameKey(crew.name) === key);
  if (!namesake) {
    return reading;
  }
  return refuse(
    namesake.archived
      ? 'An archived crew has this name. Choose another, or bring it back from Settings.'
      : 'Another crew already has this name',
  );
}

export function readCrewForm(
  form: CrewForm,
  others: Crew[],
  lines: Line[],
): FormReading<CrewTerms> {
  const shiftHours = readFigure(form.shiftHours, 'shiftHours', 'h');
  const isTooCostly =
    shiftHours.value !== undefined &&
    isPastMaxAmount(fixedCostOfShift(lines, shiftHours.value));
  return readAll<CrewTerms>({
    name: readName(form.name, others),
    operationName: readText(
      form.operationName,
      'the name of the operation',
      MAX_LENGTH.name,
    ),
    unit: readText(form.unit, 'a unit', MAX_LENGTH.unit),
    revenueRatePerUnit: readFigure(
      form.revenueRatePerUnit,
      'revenueRate',
      form.currency.trim(),
    ),
    shiftHours: isTooCostly ? { problem: AMOUNT_TOO_LARGE } : shiftHours,
    currency: readCurrency(form.currency),
    profitTarget: readOptionalFigure(form.profitTarget, 'profitTarget', '%'),
  });
}
