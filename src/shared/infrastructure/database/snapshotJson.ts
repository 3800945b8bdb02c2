import * as v from 'valibot';
import type { DaySnapshot } from '../../domain/day';
import { MAX_LENGTH } from '../../domain/limits';
import {
  dayLineShape,
  figureShape,
  jsonReader,
  textShape,
} from '../../domain/shapes';

const centsShape = v.pipe(
  v.string(),
  v.digits(),
  v.transform(digits => BigInt(digits)),
);

export const readSnapshot = jsonReader<DaySnapshot>(
  v.object({
    revenueRate: figureShape('revenueRate'),
    shiftHours: figureShape('shiftHours'),
    plannedFixedCost: centsShape,
    sharePercent: figureShape('share'),
    lostHours: figureShape('hours'),
    lines: v.array(dayLineShape),
    income: v.array(
      v.object({
        description: textShape(MAX_LENGTH.description),
        amount: centsShape,
      }),
    ),
  }),
);

/** Leaving out null and false halves the size of the database. */
export function writeSnapshot(snapshot: DaySnapshot): string {
  return JSON.stringify(snapshot, (_key, value: unknown) => {
    if (value === null || value === false) {
      return undefined;
    }
    return typeof value === 'bigint' ? value.toString() : value;
  });
}
