import { toBars } from '../../domain/bars';
import { checkedDates, findMissingResults } from '../../domain/missingResults';
import { rangeOf } from '../../domain/ranges';

const today = '2027-01-07';

test.each([
  ['This week', 1, '2027-01-04', '2027-01-10'],
  ['This week', 0, '2027-01-03', '2027-01-09'],
  ['Last week', 4, '2026-12-31', '2027-01-06'],
  ['This month', 1, '2027-01-01', '2027-01-31'],
  ['Last month', 1, '2026-12-01', '2026-12-31'],
  ['All time', 1, '2024-02-29', today],
])('%s, with weeks from day %i', (preset, weekStartsOn, from, to) => {
  expect(
    rangeOf(
      preset,
      { today, weekStartsOn },
      { from: '2024-02-29', to: '2026-05-01' },
    ),
  ).toEqual({ from, to });
});

test.each([
  [today, 1, 'Thu 7 Jan'],
  ['2026-12-08', 31, 'Tue 8 Dec'],
  ['2026-12-02', 6, '2–6 Dec'],
  ['2026-03-15', 11, '15–31 Mar 2026'],
  ['2020-06-01', 8, '1 Jun – 31 Dec 2020'],
])('from %s the chart has %i bars', (from, count, firstTitle) => {
  const sums = [from, today].map(date => ({
    date,
    dayCount: 1,
    incompleteCount: 0,
    revenue: 5n,
    totalCost: 3n,
  }));
  const bars = toBars(sums, { from, to: today }, { today, weekStartsOn: 1 });
  expect([bars.length, bars[0].title]).toEqual([count, firstTitle]);
});

test('gaps are sought in the last 14 days that have come', () => {
  expect(checkedDates({ from: '2026-01-01', to: '2027-12-31' }, today)).toEqual(
    { from: '2026-12-25', to: today },
  );
  expect(checkedDates({ from: '2026-03-05', to: '2026-03-08' }, today)).toEqual(
    { from: '2026-03-05', to: '2026-03-08' },
  );
});

test('a result is missing only when most of the started crews have one', () => {
  const results = (date, crews) => [...crews].map(crewId => ({ crewId, date }));
  const firstDays = [...results('1', 'abc'), ...results('4', 'd')];
  const days = [
    ...results('2', 'ab'),
    ...results('3', 'az'),
    ...results('4', 'ad'),
    ...results('5', 'abc'),
  ];
  expect(findMissingResults(days, firstDays)).toEqual([
    ...results('2', 'c'),
    ...results('5', 'd'),
  ]);
});
