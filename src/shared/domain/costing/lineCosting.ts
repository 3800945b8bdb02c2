import Big from 'big.js';
import type { DayLine } from '../day';
import { type Cents, type Decimal, toCents } from '../exact';
import type { Line } from '../line';

type WorkedLine = Line & Partial<Pick<DayLine, 'hours' | 'used'>>;

interface Hours {
  hoursWorked: Decimal;
  lostHours: Decimal;
}

export interface Conditions extends Hours {
  production: Decimal;
  sharePercent: Decimal;
}

/** Hours of a per-hour line that are charged at one rate. */
interface Stretch {
  kind: 'ordinary' | 'overtime' | 'standby';
  hours: Decimal;
  rate: Decimal;
}

export function splitHours(line: WorkedLine, day: Hours): Stretch[] {
  const hours = line.hours ?? day.hoursWorked;
  const special = specialStretch(line, hours, day.lostHours);
  if (!special) {
    return [{ kind: 'ordinary', hours, rate: line.rate }];
  }
  const rest = Big(hours).minus(special.hours).toFixed();
  return rest === '0'
    ? [special]
    : [{ kind: 'ordinary', hours: rest, rate: line.rate }, special];
}

function specialStretch(
  line: Line,
  hours: Decimal,
  lostHours: Decimal,
): Stretch | null {
  const { overtimeAfter, overtimeRate, standbyRate } = line;
  if (
    overtimeAfter !== null &&
    overtimeRate !== null &&
    Big(hours).gt(overtimeAfter)
  ) {
    return {
      kind: 'overtime',
      hours: Big(hours).minus(overtimeAfter).toFixed(),
      rate: overtimeRate,
    };
  }
  if (standbyRate !== null && Big(lostHours).gt(0)) {
    return {
      kind: 'standby',
      hours: Big(lostHours).lt(hours) ? lostHours : hours,
      rate: standbyRate,
    };
  }
  return null;
}

/** How much of a per-unit line a day consumed. */
export function amountUsed(line: WorkedLine, production: Decimal): Big {
  return line.used ? Big(line.used) : Big(line.quantity).times(production);
}

/** The only place where a cost is rounded: once a line, half-up. */
export function lineCost(line: WorkedLine, day: Conditions): Cents {
  return toCents(exactCost(line, day));
}

function exactCost(line: WorkedLine, day: Conditions): Big {
  switch (line.rateBasis) {
    case 'per_hour':
      return splitHours(line, day)
        .map(({ hours, rate }) => Big(rate).times(hours))
        .reduce((sum, cost) => sum.plus(cost))
        .times(line.quantity);
    case 'per_day':
      return percentOf(Big(line.rate).times(line.quantity), day.sharePercent);
    case 'lump_sum_day':
      return percentOf(Big(line.rate), day.sharePercent);
    case 'per_unit':
      return amountUsed(line, day.production).times(line.rate);
  }
}

export function percentOf(whole: Big, percent: Decimal): Big {
  return whole.times(`${percent}e-2`);
}

/** A line's cost over a shift that goes to plan, before any production. */
export function shiftCost(line: Line, shiftHours: Decimal): Cents {
  return lineCost(line, {
    hoursWorked: shiftHours,
    lostHours: '0',
    production: '0',
    sharePercent: '100',
  });
}

/** A rate, not an amount, so it stays exact. */
export function costPerUnit(lines: readonly Line[]): Big {
  return lines
    .filter(line => line.rateBasis === 'per_unit')
    .reduce(
      (sum, line) => sum.plus(Big(line.quantity).times(line.rate)),
      Big(0),
    );
}
