import * as v from 'valibot';
import { isLocalDate, WEEKDAYS } from './dates';
import { type FigureKind, findBrokenRule } from './figures';
import { MAX_LENGTH } from './limits';
import { CATEGORIES, RATE_BASES } from './line';
import { CSV_FORMATS, type Settings } from './settings';
import { countCharacters } from './text';

// What stored data must look like before the app will work with it.

const PLAIN_DECIMAL = /^(0|[1-9]\d*)(\.\d*[1-9])?$/;

export function figureShape(kind: FigureKind) {
  return v.custom<string>(
    value =>
      typeof value === 'string' &&
      PLAIN_DECIMAL.test(value) &&
      !findBrokenRule(value, kind),
  );
}

export function textShape(most: number) {
  return v.custom<string>(
    value =>
      typeof value === 'string' &&
      value !== '' &&
      countCharacters(value) <= most,
  );
}

const flagShape = v.optional(v.boolean(), false);

const instantShape = v.pipe(
  v.string(),
  v.check(text => !Number.isNaN(Date.parse(text))),
);
export const dateShape = v.pipe(v.string(), v.check(isLocalDate));

export const lineShape = v.object({
  category: v.picklist(CATEGORIES),
  description: textShape(MAX_LENGTH.description),
  quantity: figureShape('quantity'),
  rate: figureShape('rate'),
  rateBasis: v.picklist(RATE_BASES),
  needsRate: flagShape,
  overtimeAfter: v.nullish(figureShape('hours'), null),
  overtimeRate: v.nullish(figureShape('rate'), null),
  standbyRate: v.nullish(figureShape('rate'), null),
});

export const dayLineShape = v.object({
  ...lineShape.entries,
  id: v.string(),
  hours: v.nullish(figureShape('hours'), null),
  used: v.nullish(figureShape('amountUsed'), null),
  isOff: flagShape,
  isOneOff: flagShape,
  planned: v.nullish(lineShape, null),
});

export const crewShape = v.object({
  name: textShape(MAX_LENGTH.name),
  operationName: textShape(MAX_LENGTH.name),
  unit: textShape(MAX_LENGTH.unit),
  currency: textShape(MAX_LENGTH.currency),
  revenueRatePerUnit: figureShape('revenueRate'),
  profitTarget: v.nullable(figureShape('profitTarget')),
  planChangedAt: instantShape,
});

/** Partial, so that settings stored by an earlier release are still read. */
export const readSettings = jsonReader<Partial<Settings>>(
  v.partial(
    v.object({
      currency: textShape(MAX_LENGTH.currency),
      defaultShiftHours: figureShape('shiftHours'),
      csvFormat: v.picklist(CSV_FORMATS),
      weekStartsOn: v.picklist(WEEKDAYS),
      lastBackupOn: v.nullable(dateShape),
      reminderDismissedOn: v.nullable(dateShape),
    }),
  ),
);

/** Makes a reader that gives null for text that is not JSON of this shape. */
export function jsonReader<Output>(shape: v.GenericSchema<unknown, Output>) {
  const json = v.pipe(v.string(), v.parseJson(), shape);
  return (text: string | null): Output | null => {
    const result = v.safeParse(json, text);
    return result.success ? result.output : null;
  };
}
