import type { EditedLine } from '../../../shared/domain/day';
import type { Decimal } from '../../../shared/domain/exact';
import {
  type FigureKind,
  readFigure,
  readOptionalFigure,
} from '../../../shared/domain/figures';
import { format } from '../../../shared/domain/format';
import {
  BASES_OF,
  type Category,
  type LineKind,
  takesOvertime,
  takesStandby,
} from '../../../shared/domain/line';
import {
  demand,
  type FormReading,
  readAll,
  type Reading,
} from '../../../shared/domain/reading';
import { readDescription } from '../../../shared/domain/text';

export type LineField = Exclude<keyof EditedLine, keyof LineKind | 'needsRate'>;
export type LineForm = LineKind & Record<LineField, string>;

export function toLineForm(line: Partial<EditedLine>): LineForm {
  const field = (value: Decimal | null = null) => format.field(value);
  return {
    category: line.category ?? 'plant',
    rateBasis: line.rateBasis ?? 'per_hour',
    description: line.description ?? '',
    quantity: field(line.quantity ?? '1'),
    // A placeholder's 0 is no rate: one has to be typed, even if that is 0.
    rate: line.needsRate ? '' : field(line.rate),
    overtimeAfter: field(line.overtimeAfter),
    overtimeRate: field(line.overtimeRate),
    standbyRate: field(line.standbyRate),
    hours: field(line.hours),
    used: field(line.used),
  };
}

/** Keeps the basis where the new category allows it. */
export function changeCategory(
  { rateBasis }: LineKind,
  category: Category,
): LineKind {
  const bases = BASES_OF[category];
  return {
    category,
    rateBasis: bases.includes(rateBasis) ? rateBasis : bases[0],
  };
}

/** Fields that the line's kind hides are ignored, whatever they hold. */
export function readLineForm(
  form: LineForm,
  currency: string,
): FormReading<EditedLine> {
  const optional = (
    isShown: boolean,
    field: LineField,
    kind: FigureKind,
  ): Reading<Decimal | null> =>
    isShown
      ? readOptionalFigure(form[field], kind, kind === 'hours' ? 'h' : currency)
      : { value: null };
  const after = optional(takesOvertime(form), 'overtimeAfter', 'hours');
  const overtimeRate = optional(takesOvertime(form), 'overtimeRate', 'rate');
  const isHalfRule = (after.value === null) !== (overtimeRate.value === null);

  return readAll<EditedLine>({
    category: { value: form.category },
    rateBasis: { value: form.rateBasis },
    needsRate: { value: false },
    description: readDescription(form.description),
    quantity:
      form.rateBasis === 'lump_sum_day'
        ? { value: '1' }
        : readFigure(form.quantity, 'quantity'),
    rate: readFigure(form.rate, 'rate', currency),
    overtimeAfter:
      isHalfRule && after.value === null
        ? demand('Enter when overtime starts, or clear its rate')
        : after,
    overtimeRate:
      isHalfRule && overtimeRate.value === null
        ? demand('Enter the overtime rate, or clear its hours')
        : overtimeRate,
    standbyRate: optional(takesStandby(form), 'standbyRate', 'rate'),
    hours: optional(form.rateBasis === 'per_hour', 'hours', 'hours'),
    used: optional(form.rateBasis === 'per_unit', 'used', 'amountUsed'),
  });
}
