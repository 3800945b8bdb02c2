import type { DayRow } from '../../../shared/domain/day';
import { fromCents, padDecimals } from '../../../shared/domain/exact';
import type { Column } from './csv';

export interface NamedDay<Day = DayRow> {
  day: Day;
  crewName: string;
}

/** Offices build sheets on these names and this order: see docs/csv.md. */
export const DAY_COLUMNS: Column<NamedDay>[] = [
  { name: 'date', kind: 'code', cellOf: ({ day }) => day.date },
  { name: 'crew', kind: 'text', cellOf: ({ crewName }) => crewName },
  { name: 'operation', kind: 'text', cellOf: ({ day }) => day.operationName },
  { name: 'unit', kind: 'text', cellOf: ({ day }) => day.unit },
  { name: 'production', kind: 'number', cellOf: ({ day }) => day.production },
  { name: 'hours', kind: 'number', cellOf: ({ day }) => day.hoursWorked },
  {
    name: 'revenue',
    kind: 'number',
    cellOf: ({ day }) => fromCents(day.revenue),
  },
  {
    name: 'fixed_cost',
    kind: 'number',
    cellOf: ({ day }) => fromCents(day.fixedCost),
  },
  {
    name: 'variable_cost',
    kind: 'number',
    cellOf: ({ day }) => fromCents(day.variableCost),
  },
  {
    name: 'total_cost',
    kind: 'number',
    cellOf: ({ day }) => fromCents(day.totalCost),
  },
  {
    name: 'profit',
    kind: 'number',
    cellOf: ({ day }) => fromCents(day.profit),
  },
  {
    name: 'break_even_units',
    kind: 'number',
    cellOf: ({ day }) =>
      day.breakEvenUnits && padDecimals(day.breakEvenUnits, 2),
  },
  {
    name: 'met_target',
    kind: 'code',
    cellOf: ({ day }) => day.metTarget?.toString() ?? null,
  },
  { name: 'note', kind: 'text', cellOf: ({ day }) => day.note },
];
