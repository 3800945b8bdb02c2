import Big from 'big.js';
import fc from 'fast-check';
import {
  crewTerms,
  dayEvents,
  dayFrom,
  lineSpecs,
} from '../../../../test/arbitraries';
import { buildLine, buildPlan, kerbCrew } from '../../../../test/builders';
import plain from '../../../../test/cases/plain-days.json';
import published from '../../../../test/cases/published.json';
import real from '../../../../test/cases/real-days.json';
import { referenceDay } from '../../../../test/referenceCosting';
import { costCrew, costDay, outputForProfit } from '../../domain/costing';
import { asPlanned } from '../../domain/day';
import { fromCents, padDecimals, toCents } from '../../domain/exact';

const toLine = ({ category, description, quantity, rate, basis, ...more }) => ({
  ...asPlanned(
    description,
    buildLine([category, description, quantity, rate, basis]),
  ),
  ...more,
});

function printed(figures) {
  const print = (name, value) => {
    if (typeof value === 'bigint') {
      return fromCents(value);
    }
    return value && ['breakEvenUnits', 'targetPerHour'].includes(name)
      ? padDecimals(value, 2)
      : value;
  };
  return Object.fromEntries(
    Object.entries(figures).map(([name, value]) => [name, print(name, value)]),
  );
}

test.each([...plain.cases, ...published.cases, ...real.cases])(
  '$name',
  ({ crew, header, day, result }) => {
    const totals = costCrew(
      { ...crew, revenueRatePerUnit: crew.revenueRate },
      crew.lines.map(toLine),
    );
    const { figures, why } = costDay({
      production: day.production,
      hoursWorked: day.hoursWorked,
      isNoWork: day.noWork ?? false,
      snapshot: {
        revenueRate: crew.revenueRate,
        shiftHours: crew.shiftHours,
        plannedFixedCost: totals.fixedDailyCost,
        sharePercent: day.sharePercent ?? '100',
        lostHours: day.lostHours ?? '0',
        lines: (day.lines ?? crew.lines).map(toLine),
        income: day.otherIncome
          ? [{ description: 'Dayworks', amount: toCents(day.otherIncome) }]
          : [],
      },
    });

    expect(printed(totals)).toMatchObject(header);
    expect({ ...printed(figures), why: printed(why) }).toMatchObject(result);
  },
);

const hundredths = value => value && BigInt(Big(value).times(100).toFixed());

test('any day agrees with the reference, to the cent', () => {
  fc.assert(
    fc.property(crewTerms, lineSpecs, dayEvents, (terms, lines, events) => {
      const day = dayFrom(buildPlan(terms, lines), '2027-01-07', events);
      expect({
        ...day,
        breakEven: hundredths(day.breakEvenUnits),
        perHour: hundredths(day.targetPerHour),
      }).toMatchObject(referenceDay(day));
    }),
    { numRuns: 1500 },
  );
});

test("any crew's header agrees with the reference for a day that goes to plan", () => {
  fc.assert(
    fc.property(crewTerms, lineSpecs, (terms, specs) => {
      const lines = specs.map(buildLine);
      const totals = costCrew(terms, lines);
      const snapshot = {
        revenueRate: terms.revenueRatePerUnit,
        lostHours: '0',
        sharePercent: '100',
        lines,
        income: [],
      };
      expect(
        referenceDay({
          production: '0',
          hoursWorked: terms.shiftHours,
          snapshot,
        }),
      ).toMatchObject({
        fixedCost: totals.fixedDailyCost,
        breakEven: hundredths(totals.breakEvenUnits),
        perHour: hundredths(totals.targetPerHour),
      });
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['0', '80'],
  ['10', '94.12'],
  ['66.66', '800000'],
  ['66.67', null],
])('a profit of %s percent takes %s m', (percent, output) => {
  const { crew, resources } = kerbCrew();
  expect(
    outputForProfit(crew, costCrew(crew, resources), percent).breakEvenUnits,
  ).toBe(output);
});
