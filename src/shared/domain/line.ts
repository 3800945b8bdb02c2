import { differs } from './collections';
import type { Decimal } from './exact';

export const CATEGORIES = [
  'plant',
  'labour',
  'material',
  'subcontractor',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const RATE_BASES = [
  'per_hour',
  'per_day',
  'per_unit',
  'lump_sum_day',
] as const;
export type RateBasis = (typeof RATE_BASES)[number];

/** How each category may be charged; the first is the usual way. */
export const BASES_OF: Record<Category, readonly [RateBasis, RateBasis]> = {
  plant: ['per_hour', 'per_day'],
  labour: ['per_hour', 'per_day'],
  material: ['per_unit', 'per_day'],
  subcontractor: ['per_unit', 'lump_sum_day'],
};

export const CATEGORY_HEADINGS: Record<Category, string> = {
  plant: 'Plant',
  labour: 'Labour',
  material: 'Materials',
  subcontractor: 'Subcontractors',
};

/** Something a crew pays for. */
export interface Line {
  category: Category;
  description: string;
  /** A count, or on a per-unit line the amount used for each unit produced. */
  quantity: Decimal;
  rate: Decimal;
  rateBasis: RateBasis;
  needsRate: boolean;
  overtimeAfter: Decimal | null;
  overtimeRate: Decimal | null;
  standbyRate: Decimal | null;
}

export type LineKind = Pick<Line, 'category' | 'rateBasis'>;

export function takesOvertime({ category, rateBasis }: LineKind): boolean {
  return category === 'labour' && rateBasis === 'per_hour';
}

export function takesStandby({ category, rateBasis }: LineKind): boolean {
  return category === 'plant' && rateBasis === 'per_hour';
}

/** The line alone, without what its crew or its day adds to it. */
export function bareLine(line: Line): Line {
  return {
    category: line.category,
    description: line.description,
    quantity: line.quantity,
    rate: line.rate,
    rateBasis: line.rateBasis,
    needsRate: line.needsRate,
    overtimeAfter: line.overtimeAfter,
    overtimeRate: line.overtimeRate,
    standbyRate: line.standbyRate,
  };
}

export function isSameLine(a: Line, b: Line): boolean {
  return !differs(bareLine(a), bareLine(b));
}

export function placeholderLine(
  suggestion: LineKind & Pick<Line, 'description'>,
): Line {
  return {
    ...suggestion,
    quantity: '1',
    rate: '0',
    needsRate: true,
    overtimeAfter: null,
    overtimeRate: null,
    standbyRate: null,
  };
}

/** Plant first, subcontractors last, otherwise as given. */
export function inCategoryOrder<T extends LineKind>(lines: readonly T[]): T[] {
  return CATEGORIES.flatMap(category =>
    lines.filter(line => line.category === category),
  );
}
