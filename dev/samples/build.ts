import { v4 as uuid } from 'uuid';
import {
  type DayForm,
  newDayForm,
} from '../../src/features/shifts/domain/dayForm';
import { planOfCrew } from '../../src/features/shifts/domain/dayPlan';
import { withChange } from '../../src/features/shifts/domain/lineChanges';
import { readDayForm } from '../../src/features/shifts/domain/readDayForm';
import type { Crew, CrewPlan } from '../../src/shared/domain/crew';
import type { LocalDate } from '../../src/shared/domain/dates';
import type { DayLine, ShiftDay } from '../../src/shared/domain/day';
import {
  type Category,
  type Line,
  placeholderLine,
  type RateBasis,
} from '../../src/shared/domain/line';

const LONG_AGO = '2000-01-01T12:00:00.000Z';

export type LineSpec = [
  category: Category,
  description: string,
  quantity: string,
  rate: string,
  rateBasis: RateBasis,
  more?: Partial<Line>,
];

export function buildLine([
  category,
  description,
  quantity,
  rate,
  rateBasis,
  more,
]: LineSpec): Line {
  return {
    ...placeholderLine({ category, description, rateBasis }),
    quantity,
    rate,
    needsRate: false,
    ...more,
  };
}

export function buildPlan(terms: Partial<Crew>, lines: LineSpec[]): CrewPlan {
  const crew: Crew = {
    id: uuid(),
    name: 'Kerb north',
    operationId: 'kerb-laying',
    operationName: 'Kerb laying',
    unit: 'm',
    currency: '$',
    revenueRatePerUnit: '45',
    shiftHours: '10',
    profitTarget: null,
    archived: false,
    createdAt: LONG_AGO,
    updatedAt: LONG_AGO,
    planChangedAt: LONG_AGO,
    ...terms,
  };
  return {
    crew,
    resources: lines.map((line, sortOrder) => ({
      ...buildLine(line),
      id: uuid(),
      crewId: crew.id,
      sortOrder,
      updatedAt: LONG_AGO,
    })),
  };
}

/** What would be typed into the form. `lines` holds the day's changes by description. */
export type DayEntry = Partial<DayForm> & {
  lines?: Record<string, Partial<DayLine>>;
};

/** Goes through the app's own form, so that a made-up day is one a user could save. */
export function buildDay(
  crewPlan: CrewPlan,
  date: LocalDate,
  { lines = {}, ...entry }: DayEntry,
): ShiftDay {
  const plan = planOfCrew(crewPlan);
  const changedLines = plan.lines
    .filter(line => line.description in lines)
    .flatMap(line =>
      withChange(plan, [], { ...line, ...lines[line.description] }),
    );
  const { result, problems } = readDayForm(
    plan,
    { ...newDayForm(plan, date), changedLines, ...entry },
    date,
  );
  if (!result) {
    throw new Error(`Not a valid day: ${JSON.stringify(problems)}`);
  }
  const savedAt = `${date}T18:00:00.000Z`;
  return { ...result, id: uuid(), createdAt: savedAt, updatedAt: savedAt };
}
