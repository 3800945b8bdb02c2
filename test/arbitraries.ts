import Big from 'big.js';
import fc from 'fast-check';
import { LOST_REASONS } from '../src/shared/domain/day';
import { BASES_OF, CATEGORIES } from '../src/shared/domain/line';
import { buildDay } from './builders';

/** A figure with up to so many decimals, from `leastSteps` of the last one to `most`. */
export const figure = (decimals, most, leastSteps = 0) =>
  fc
    .bigInt(BigInt(leastSteps), BigInt(most) * 10n ** BigInt(decimals))
    .map(steps => Big(`${steps}e-${decimals}`).toFixed());

const hours = figure(2, 24);
const rate = fc.oneof(figure(2, 500), figure(4, 5000));
const sometimes = arbitrary => fc.option(arbitrary, { freq: 2 });

export const awkwardText = fc
  .array(
    fc.constantFrom(...'=+-@\t\r\n,;"\' aZ1é³', '🚧', "'); DROP TABLE days;--"),
    { maxLength: 6 },
  )
  .map(parts => parts.join(''));

export const crewTerms = fc.record({
  revenueRatePerUnit: figure(4, 20_000, 1),
  shiftHours: figure(2, 24, 100),
});

const line = fc
  .tuple(
    fc.constantFrom(...CATEGORIES),
    fc.nat(1),
    fc.oneof(figure(0, 9, 1), figure(6, 3, 1)),
    rate,
    sometimes(fc.tuple(hours, rate)),
  )
  .map(([category, basisIndex, quantity, price, rule]) => {
    const basis = BASES_OF[category][basisIndex];
    const extras =
      rule &&
      basis === 'per_hour' &&
      (category === 'plant'
        ? { standbyRate: rule[1] }
        : { overtimeAfter: rule[0], overtimeRate: rule[1] });
    return [
      category,
      basis === 'lump_sum_day' ? '1' : quantity,
      price,
      basis,
      extras || {},
    ];
  });

export const lineSpecs = fc
  .array(line, { maxLength: 8 })
  .map(lines =>
    lines.map(([category, ...rest], index) => [
      category,
      `Line ${index}`,
      ...rest,
    ]),
  );

const lineChange = fc.record(
  { hours, used: figure(6, 900), rate, isOff: fc.boolean() },
  { requiredKeys: [] },
);

/** Everything that can happen on a day, for `dayFrom` to fit to a crew. */
export const dayEvents = fc.record({
  production: figure(3, 2000),
  hours: fc.tuple(hours, sometimes(hours)),
  lostReason: fc.constantFrom(...LOST_REASONS),
  isNoWork: fc.nat(7).map(roll => roll === 3),
  sharePercent: fc.oneof(fc.constant('100'), figure(2, 100)),
  income: fc.array(figure(2, 9000), { maxLength: 2 }),
  changes: fc.array(lineChange, { maxLength: 5 }),
  note: awkwardText,
});

export function dayFrom(
  plan,
  date,
  { hours: [first, second], changes, income, ...entry },
) {
  const [lostHours, hoursWorked] = [first, second ?? '0'].sort((a, b) =>
    Big(a).cmp(b),
  );
  const lines = plan.resources.map(({ description, rateBasis }, index) => {
    const { hours: own = null, used = null, ...change } = changes[index] ?? {};
    return [
      description,
      {
        ...change,
        hours: rateBasis === 'per_hour' ? own : null,
        used: rateBasis === 'per_unit' ? used : null,
      },
    ];
  });
  return buildDay(plan, date, {
    ...entry,
    production: entry.isNoWork ? '0' : entry.production,
    hoursWorked,
    lostHours,
    income: income.map((amount, key) => ({
      key,
      description: `Claim ${key}`,
      amount,
    })),
    lines: Object.fromEntries(lines),
  });
}
