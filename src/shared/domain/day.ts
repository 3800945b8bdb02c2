import type { Denomination } from './crew';
import type { LocalDate } from './dates';
import type { Cents, Decimal } from './exact';
import { bareLine, type Category, type Line } from './line';

export const LOST_REASONS = [
  'weather',
  'breakdown',
  'materials',
  'access',
  'instruction',
  'other',
] as const;
export type LostReason = (typeof LOST_REASONS)[number];

export const LOST_REASON_LABELS: Record<LostReason, string> = {
  weather: 'Weather',
  breakdown: 'Breakdown',
  materials: 'Materials',
  access: 'Access',
  instruction: 'Instruction',
  other: 'Other',
};

/** A line as it was worked on one day. */
export interface DayLine extends Line {
  id: string;
  /** Its own hours, where they differ from the day's. */
  hours: Decimal | null;
  /** The amount really used, in place of factor × production. */
  used: Decimal | null;
  isOff: boolean;
  isOneOff: boolean;
  /** The line as the plan had it; null unless the day changed it. */
  planned: Line | null;
}

/** What the resource form gives. On a crew's line, hours and amount used are null. */
export type EditedLine = Line & Pick<DayLine, 'hours' | 'used'>;

export interface Income {
  description: string;
  amount: Cents;
}

/** With the production and the hours, all that is needed to cost a day again. */
export interface DaySnapshot {
  revenueRate: Decimal;
  shiftHours: Decimal;
  plannedFixedCost: Cents;
  sharePercent: Decimal;
  /** Paid hours in which the crew could not work. */
  lostHours: Decimal;
  lines: DayLine[];
  income: Income[];
}

export type CategoryCosts = Record<`${Category}Cost`, Cents>;

/** What the main CSV needs of a day. */
export interface DayRow {
  crewId: string;
  date: LocalDate;
  operationName: string;
  unit: string;
  production: Decimal;
  hoursWorked: Decimal;
  revenue: Cents;
  fixedCost: Cents;
  variableCost: Cents;
  totalCost: Cents;
  profit: Cents;
  breakEvenUnits: Decimal | null;
  metTarget: boolean | null;
  note: string;
}

/** What lists need of a day. Reading it never opens a snapshot. */
export interface DaySummary extends DayRow, Denomination {
  id: string;
  lostReason: LostReason | null;
  isNoWork: boolean;
  /** Saved while a line still needed a rate. */
  isIncomplete: boolean;
}

/** A day as stored. Its snapshot is null if that has become unreadable. */
export interface StoredDay extends DaySummary, CategoryCosts {
  targetPerHour: Decimal | null;
  otherIncome: Cents;
  /** As reported: a no-work day loses its whole shift, whatever was paid. */
  lostTimeHours: Decimal;
  lostTimeCost: Cents;
  createdAt: string;
  updatedAt: string;
  snapshot: DaySnapshot | null;
}

export interface ShiftDay extends StoredDay {
  snapshot: DaySnapshot;
}

/** A day that has been worked out but not saved. */
export type DayResult = Omit<ShiftDay, 'id' | 'createdAt' | 'updatedAt'>;

export function asPlanned(id: string, line: Line): DayLine {
  return {
    ...bareLine(line),
    id,
    hours: null,
    used: null,
    isOff: false,
    isOneOff: false,
    planned: null,
  };
}

export function isChanged(line: DayLine): boolean {
  return line.isOneOff || line.planned !== null;
}

/** The lines that the day started from. */
export function plannedLines(lines: readonly DayLine[]): DayLine[] {
  return lines
    .filter(line => !line.isOneOff)
    .map(line => (line.planned ? asPlanned(line.id, line.planned) : line));
}
