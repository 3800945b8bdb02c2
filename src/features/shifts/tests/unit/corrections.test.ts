import fc from 'fast-check';
import {
  crewTerms,
  dayEvents,
  dayFrom,
  lineSpecs,
} from '../../../../../test/arbitraries';
import { buildPlan, kerbCrew, UNPRICED } from '../../../../../test/builders';
import { toDayForm } from '../../domain/dayForm';
import { planOfCrew, planOfDay } from '../../domain/dayPlan';
import { findPresentFigures } from '../../domain/lineChanges';
import { readDayForm } from '../../domain/readDayForm';
import { medianProduction } from '../../domain/unusualProduction';

test('opening any saved day and saving it again changes nothing', () => {
  fc.assert(
    fc.property(crewTerms, lineSpecs, dayEvents, (terms, lines, events) => {
      const day = dayFrom(buildPlan(terms, lines), '2027-01-07', events);
      const { id, createdAt, updatedAt, ...result } = day;
      expect(
        readDayForm(planOfDay(day), toDayForm(day), day.date).result,
      ).toEqual(result);
    }),
    { numRuns: 500 },
  );
});

describe("an unpriced line's present figures", () => {
  const plan = kerbCrew({}, [UNPRICED]);
  const saw = plan.resources.at(-1);
  const offered = (...now) =>
    findPresentFigures(planOfCrew(plan).lines, [
      { ...plan.resources[0], rate: '999' },
      ...now,
    ]);
  const priced = { ...saw, quantity: '2', rate: '85', needsRate: false };

  test('come from the same line, or from one added again under its name', () => {
    for (const id of [saw.id, 'added again']) {
      expect(offered({ ...priced, id })).toMatchObject([
        { id: saw.id, quantity: '2', rate: '85', needsRate: false },
      ]);
    }
  });

  test('switch it off if the crew dropped it', () => {
    expect(offered()).toMatchObject([{ id: saw.id, isOff: true }]);
  });

  test('are not guessed while it is unpriced, or if another line may have replaced it', () => {
    expect(offered(saw)).toEqual([]);
    expect(
      offered({ ...priced, id: 'other', description: 'Disc cutter' }),
    ).toEqual([]);
  });
});

test.each([
  [[], null],
  [['0', '0', '0', '80'], '80'],
  [['100', '9', '80', '81'], '80.5'],
])('the usual production of %j is %s', (outputs, median) => {
  expect(medianProduction(outputs.map(production => ({ production })))).toBe(
    median,
  );
});
