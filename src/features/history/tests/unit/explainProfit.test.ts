import fc from 'fast-check';
import {
  crewTerms,
  dayEvents,
  dayFrom,
  lineSpecs,
} from '../../../../../test/arbitraries';
import { buildDay, buildPlan, kerbCrew } from '../../../../../test/builders';
import { costDay } from '../../../../shared/domain/costing';
import { explainProfit } from '../../domain/explainProfit';

const explain = day => explainProfit(day, costDay(day).why);

test('the parts always add up to the profit, and each has words and an amount', () => {
  fc.assert(
    fc.property(crewTerms, lineSpecs, dayEvents, (terms, lines, events) => {
      const day = dayFrom(buildPlan(terms, lines), '2027-01-07', events);
      const reasons = explain(day);
      expect(reasons.reduce((sum, { amount }) => sum + amount, 0n)).toBe(
        day.profit,
      );
      expect(
        reasons.filter(({ text, amount }) => text === '' || amount === 0n),
      ).toEqual([]);
    }),
    { numRuns: 1000 },
  );
});

test.each([
  [
    {
      production: '85',
      hoursWorked: '12',
      lines: { 'Kerb units': { used: '95' } },
    },
    {
      '5 m over the planned 80 m': 15000n,
      '2 h longer than planned': -24000n,
      'Kerb units: 10 more used than allowed for': -15000n,
    },
  ],
  [
    { production: '80', lines: { Excavator: { isOff: true } } },
    { 'Excavator off': 120000n },
  ],
  [
    {
      production: '0',
      hoursWorked: '2',
      isNoWork: true,
      lostReason: 'weather',
    },
    { 'No work: Weather': -144000n },
  ],
  [{ production: '80' }, {}],
])('explains %j', (entry, expected) => {
  const reasons = explain(buildDay(kerbCrew(), '2027-01-07', entry));
  expect(reasons.map(({ text, amount }) => [text, amount])).toEqual(
    Object.entries(expected),
  );
});
