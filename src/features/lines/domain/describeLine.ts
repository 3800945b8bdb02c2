import { amountUsed, splitHours } from '../../../shared/domain/costing';
import type { Denomination } from '../../../shared/domain/crew';
import type { DayLine, ShiftDay } from '../../../shared/domain/day';
import { format } from '../../../shared/domain/format';
import type { Category, Line, RateBasis } from '../../../shared/domain/line';

export const CATEGORY_LABELS: Record<Category, string> = {
  plant: 'Plant',
  labour: 'Labour',
  material: 'Material',
  subcontractor: 'Subcontractor',
};

export const BASIS_LABELS: Record<RateBasis, string> = {
  per_hour: 'Per hour',
  per_day: 'Per day',
  per_unit: 'Per unit',
  lump_sum_day: 'Lump sum per day',
};

/** Short enough to sit inside a narrow field: "$/h". */
export function rateSuffix(
  basis: RateBasis,
  { unit, currency }: Denomination,
): string {
  return `${currency}/${{ per_hour: 'h', per_day: 'day', per_unit: unit, lump_sum_day: 'day' }[basis]}`;
}

function describeBasis(basis: RateBasis, unit: string): string {
  return {
    per_hour: 'per hour',
    per_day: 'per day',
    per_unit: `per ${unit}`,
    lump_sum_day: 'per day',
  }[basis];
}

/** "$120.00 per hour" */
export function describeRate(
  line: Line,
  { unit, currency }: Denomination,
): string {
  return `${format.rate(line.rate, currency)} ${describeBasis(line.rateBasis, unit)}`;
}

/** "3 × $400.00 per day" */
export function describeCharge(line: Line, denomination: Denomination): string {
  if (line.rateBasis === 'lump_sum_day') {
    return BASIS_LABELS.lump_sum_day;
  }
  return line.needsRate
    ? `Charged ${describeBasis(line.rateBasis, denomination.unit)}`
    : `${format.figure(line.quantity)} × ${describeRate(line, denomination)}`;
}

/** The line's overtime or standby rule, if it has one. */
export function describeExtras(
  { overtimeAfter, overtimeRate, standbyRate }: Line,
  currency: string,
): string | null {
  if (overtimeAfter !== null && overtimeRate !== null) {
    return `Overtime ${format.rate(overtimeRate, currency)} after ${format.measure(overtimeAfter, 'h')}`;
  }
  return standbyRate === null
    ? null
    : `Standby ${format.rate(standbyRate, currency)}`;
}

/** The sum behind a line's cost on one day: "1 × $120.00 × 12 h". */
export function describeWorked(line: DayLine, day: ShiftDay): string {
  const { lostHours, sharePercent } = day.snapshot;
  if (line.needsRate) {
    return describeCharge(line, day);
  }
  if (line.rateBasis === 'per_unit') {
    const amount = format.figure(amountUsed(line, day.production).toFixed());
    return `${amount}${line.used === null ? '' : ' used'} × ${format.rate(line.rate, day.currency)}`;
  }
  if (line.rateBasis !== 'per_hour') {
    return (
      describeCharge(line, day) +
      (sharePercent === '100' ? '' : ` × ${format.figure(sharePercent)}%`)
    );
  }
  const stretches = splitHours(line, {
    hoursWorked: day.hoursWorked,
    lostHours,
  }).map(
    ({ kind, hours, rate }) =>
      `${format.rate(rate, day.currency)} × ${format.measure(hours, kind === 'ordinary' ? 'h' : `h ${kind}`)}`,
  );
  const sum = stretches.join(' + ');
  return `${format.figure(line.quantity)} × ${stretches.length > 1 ? `(${sum})` : sum}`;
}
