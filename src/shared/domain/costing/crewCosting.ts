import Big from 'big.js';
import type { Crew } from '../crew';
import {
  type Cents,
  type Decimal,
  divideUp,
  fromCents,
  sumCents,
} from '../exact';
import type { Line } from '../line';
import { costPerUnit, percentOf, shiftCost } from './lineCosting';

export interface Targets {
  /** Null when no output can break even. */
  breakEvenUnits: Decimal | null;
  targetPerHour: Decimal | null;
}

export interface CrewTotals extends Targets {
  fixedDailyCost: Cents;
  materialPerUnit: Decimal;
  marginPerUnit: Decimal;
  unpricedCount: number;
}

export function outputToCover(cost: Cents, margin: Big): Decimal | null {
  return margin.gt(0)
    ? divideUp(fromCents(cost > 0n ? cost : 0n), margin)
    : null;
}

/** The hourly target divides the rounded break-even, so a calculator agrees. */
export function targetsFor(cost: Cents, margin: Big, hours: Decimal): Targets {
  const breakEvenUnits = outputToCover(cost, margin);
  const targetPerHour =
    breakEvenUnits === null || Big(hours).eq(0)
      ? null
      : divideUp(breakEvenUnits, hours);
  return { breakEvenUnits, targetPerHour };
}

export function fixedCostOfShift(
  lines: readonly Line[],
  shiftHours: Decimal,
): Cents {
  return sumCents(
    lines
      .filter(line => line.rateBasis !== 'per_unit')
      .map(line => shiftCost(line, shiftHours)),
  );
}

export function costCrew(
  crew: Pick<Crew, 'revenueRatePerUnit' | 'shiftHours'>,
  lines: readonly Line[],
): CrewTotals {
  const fixedDailyCost = fixedCostOfShift(lines, crew.shiftHours);
  const perUnit = costPerUnit(lines);
  const margin = Big(crew.revenueRatePerUnit).minus(perUnit);
  return {
    fixedDailyCost,
    materialPerUnit: perUnit.toFixed(),
    marginPerUnit: margin.toFixed(),
    unpricedCount: lines.filter(line => line.needsRate).length,
    ...targetsFor(fixedDailyCost, margin, crew.shiftHours),
  };
}

/** The output at which profit is `percent` of revenue; null if out of reach. */
export function outputForProfit(
  crew: Pick<Crew, 'revenueRatePerUnit' | 'shiftHours'>,
  totals: CrewTotals,
  percent: Decimal,
): Targets {
  const profitPerUnit = percentOf(Big(crew.revenueRatePerUnit), percent);
  return targetsFor(
    totals.fixedDailyCost,
    Big(totals.marginPerUnit).minus(profitPerUnit),
    crew.shiftHours,
  );
}
