import type { Denomination } from './crew';
import type { Line } from './line';
import { nameKey } from './text';

type Named = Pick<Line, 'category' | 'description'>;

export function isSameThing(a: Named, b: Named): boolean {
  return (
    a.category === b.category &&
    nameKey(a.description) === nameKey(b.description)
  );
}

/** Whether the line's rate means the same in both crews. */
export function pricesAlike(
  line: Line,
  a: Denomination,
  b: Denomination,
): boolean {
  return (
    a.currency === b.currency &&
    (line.rateBasis !== 'per_unit' || a.unit === b.unit)
  );
}
