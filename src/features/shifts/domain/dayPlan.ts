import type { CrewPlan, Denomination } from '../../../shared/domain/crew';
import {
  asPlanned,
  type DayLine,
  plannedLines,
  type ShiftDay,
} from '../../../shared/domain/day';
import type { Decimal } from '../../../shared/domain/exact';

/** What a day starts from: the crew as it is now, or a saved day's own record. */
export interface DayPlan extends Denomination {
  crewId: string;
  operationName: string;
  revenueRate: Decimal;
  shiftHours: Decimal;
  lines: DayLine[];
}

export function planOfCrew({ crew, resources }: CrewPlan): DayPlan {
  const { id, operationName, unit, currency, revenueRatePerUnit, shiftHours } =
    crew;
  return {
    crewId: id,
    operationName,
    unit,
    currency,
    revenueRate: revenueRatePerUnit,
    shiftHours,
    lines: resources.map(line => asPlanned(line.id, line)),
  };
}

export function planOfDay({
  crewId,
  operationName,
  unit,
  currency,
  snapshot,
}: ShiftDay): DayPlan {
  const { revenueRate, shiftHours, lines } = snapshot;
  return {
    crewId,
    operationName,
    unit,
    currency,
    revenueRate,
    shiftHours,
    lines: plannedLines(lines),
  };
}
