import Big from 'big.js';
import {
  type CategoryCosts,
  type DayLine,
  type DaySnapshot,
  plannedLines,
  type ShiftDay,
  type StoredDay,
} from '../day';
import {
  type Cents,
  type Decimal,
  fromCents,
  sumCents,
  toCents,
} from '../exact';
import { outputToCover, targetsFor } from './crewCosting';
import { type Conditions, costPerUnit, lineCost } from './lineCosting';

export type DayWork = Pick<
  ShiftDay,
  'production' | 'hoursWorked' | 'isNoWork' | 'snapshot'
>;

/** The figures stored with a day, so that lists and totals need no snapshot. */
export type DayFigures = CategoryCosts &
  Pick<
    ShiftDay,
    | 'revenue'
    | 'otherIncome'
    | 'fixedCost'
    | 'variableCost'
    | 'totalCost'
    | 'profit'
    | 'breakEvenUnits'
    | 'targetPerHour'
    | 'metTarget'
    | 'lostTimeHours'
    | 'lostTimeCost'
    | 'isIncomplete'
  >;

export interface DayCosting {
  figures: DayFigures;
  /** Lines that were switched off are left out. */
  lines: { line: DayLine; cost: Cents }[];
  /** The parts of the profit. They add up to it exactly. */
  why: Record<
    'output' | 'hoursAndLines' | 'materialUse' | 'otherIncome',
    Cents
  >;
}

export function costDay(work: DayWork): DayCosting {
  const { production, hoursWorked, snapshot } = work;
  const { lostHours, sharePercent, plannedFixedCost } = snapshot;
  const worked = snapshot.lines.filter(line => !line.isOff);
  const { lines, categoryCosts, fixedCost, variableCost, overuse } = addUp(
    worked,
    { production, hoursWorked, lostHours, sharePercent },
  );

  const earned = toCents(Big(production).times(snapshot.revenueRate));
  const otherIncome = sumCents(snapshot.income.map(({ amount }) => amount));
  const margin = Big(snapshot.revenueRate).minus(costPerUnit(worked));
  const targets = targetsFor(
    fixedCost + overuse - otherIncome,
    margin,
    hoursWorked,
  );
  const revenue = earned + otherIncome;
  const totalCost = fixedCost + variableCost;

  return {
    lines,
    figures: {
      revenue,
      otherIncome,
      fixedCost,
      variableCost,
      totalCost,
      profit: revenue - totalCost,
      metTarget:
        targets.breakEvenUnits === null
          ? null
          : Big(production).gte(targets.breakEvenUnits),
      isIncomplete: worked.some(line => line.needsRate),
      ...targets,
      ...categoryCosts,
      ...lostTime(work, fixedCost),
    },
    why: {
      output: earned - (variableCost - overuse) - plannedFixedCost,
      hoursAndLines: plannedFixedCost - fixedCost,
      materialUse: -overuse,
      otherIncome,
    },
  };
}

function addUp(worked: DayLine[], day: Conditions) {
  const byCategory = { plant: 0n, labour: 0n, material: 0n, subcontractor: 0n };
  let [fixedCost, variableCost, overuse] = [0n, 0n, 0n];
  const lines = worked.map(line => ({ line, cost: lineCost(line, day) }));
  for (const { line, cost } of lines) {
    byCategory[line.category] += cost;
    if (line.rateBasis === 'per_unit') {
      variableCost += cost;
    } else {
      fixedCost += cost;
    }
    if (line.used !== null) {
      overuse += cost - lineCost({ ...line, used: null }, day);
    }
  }
  const categoryCosts: CategoryCosts = {
    plantCost: byCategory.plant,
    labourCost: byCategory.labour,
    materialCost: byCategory.material,
    subcontractorCost: byCategory.subcontractor,
  };
  return { lines, categoryCosts, fixedCost, variableCost, overuse };
}

function lostTime(
  { isNoWork, hoursWorked, snapshot }: DayWork,
  fixedCost: Cents,
) {
  if (isNoWork) {
    return { lostTimeHours: snapshot.shiftHours, lostTimeCost: fixedCost };
  }
  const { lostHours } = snapshot;
  return {
    lostTimeHours: lostHours,
    lostTimeCost:
      lostHours === '0' || hoursWorked === '0'
        ? 0n
        : toCents(Big(fromCents(fixedCost)).times(lostHours).div(hoursWorked)),
  };
}

/** The break-even of the plan that the day started from. */
export function plannedBreakEven(snapshot: DaySnapshot): Decimal | null {
  const margin = Big(snapshot.revenueRate).minus(
    costPerUnit(plannedLines(snapshot.lines)),
  );
  return outputToCover(snapshot.plannedFixedCost, margin);
}

/**
 * Works a stored day out again from its own snapshot. Null when the snapshot
 * is unreadable or no longer gives the stored figures.
 */
export function recostDay(
  stored: StoredDay,
): (DayCosting & { day: ShiftDay }) | null {
  if (!hasSnapshot(stored)) {
    return null;
  }
  const costing = costDay(stored);
  const names = Object.keys(costing.figures) as (keyof DayFigures)[];
  return names.every(name => costing.figures[name] === stored[name])
    ? { ...costing, day: stored }
    : null;
}

function hasSnapshot(day: StoredDay): day is ShiftDay {
  return day.snapshot !== null;
}
