import { amountUsed, recostDay } from '../../../shared/domain/costing';
import type { StoredDay } from '../../../shared/domain/day';
import {
  type Cents,
  type Decimal,
  fromCents,
  padDecimals,
} from '../../../shared/domain/exact';
import {
  CATEGORIES,
  type Category,
  type RateBasis,
} from '../../../shared/domain/line';
import type { Column } from './csv';
import type { NamedDay } from './dayColumns';

interface Entry {
  category: Category | 'other_income';
  description: string;
  amount: Cents;
  quantity?: Decimal;
  hours?: Decimal;
  rate?: Decimal;
  basis?: RateBasis;
}

interface CostLine extends NamedDay<StoredDay> {
  entry: Entry;
}

export const COST_LINE_COLUMNS: Column<CostLine>[] = [
  { name: 'date', kind: 'code', cellOf: ({ day }) => day.date },
  { name: 'crew', kind: 'text', cellOf: ({ crewName }) => crewName },
  { name: 'category', kind: 'code', cellOf: ({ entry }) => entry.category },
  {
    name: 'description',
    kind: 'text',
    cellOf: ({ entry }) => entry.description,
  },
  {
    name: 'quantity',
    kind: 'number',
    cellOf: ({ entry }) => entry.quantity ?? null,
  },
  { name: 'hours', kind: 'number', cellOf: ({ entry }) => entry.hours ?? null },
  {
    name: 'rate',
    kind: 'number',
    cellOf: ({ entry }) => (entry.rate ? padDecimals(entry.rate, 2) : null),
  },
  { name: 'basis', kind: 'code', cellOf: ({ entry }) => entry.basis ?? null },
  {
    name: 'amount',
    kind: 'number',
    cellOf: ({ entry }) => fromCents(entry.amount),
  },
  { name: 'currency', kind: 'text', cellOf: ({ day }) => day.currency },
];

export function toCostLines({
  day,
  crewName,
}: NamedDay<StoredDay>): CostLine[] {
  return entriesOf(day).map(entry => ({ day, crewName, entry }));
}

function entriesOf(day: StoredDay): Entry[] {
  const costing = recostDay(day);
  if (!costing) {
    return subtotalsOf(day);
  }
  const costs = costing.lines.map(({ line, cost }): Entry => ({
    category: line.category,
    description: line.description,
    amount: cost,
    quantity:
      line.rateBasis === 'per_unit'
        ? amountUsed(line, day.production).toFixed()
        : line.quantity,
    hours:
      line.rateBasis === 'per_hour'
        ? (line.hours ?? day.hoursWorked)
        : undefined,
    rate: line.needsRate ? undefined : line.rate,
    basis: line.rateBasis,
  }));
  return [
    ...costs,
    ...costing.day.snapshot.income.map((income): Entry => ({
      category: 'other_income',
      ...income,
    })),
  ];
}

/** Stands in for lines that cannot be read, so that the file still adds up. */
function subtotalsOf(day: StoredDay): Entry[] {
  const description = 'Lines unreadable';
  const entries: Entry[] = [
    ...CATEGORIES.map(category => ({
      category,
      description,
      amount: day[`${category}Cost`],
    })),
    { category: 'other_income', description, amount: day.otherIncome },
  ];
  return entries.filter(entry => entry.amount !== 0n);
}
