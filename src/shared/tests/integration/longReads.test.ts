import { buildDay, kerbCrew, savePlans } from '../../../../test/builders';
import { nodeDevice } from '../../../../test/nodeDevice';
import { forEachWindow } from '../../application/forEachWindow';

const DATES = [
  '2023-12-31',
  '2024-01-01',
  '2024-02-29',
  '2024-12-31',
  '2027-01-01',
];
const plans = [kerbCrew(), kerbCrew({ name: 'Abroad', currency: '€' })];

async function openSite(note = '') {
  const store = await nodeDevice().vault.open();
  await savePlans(store, ...plans);
  await store.saveDay(
    ...DATES.flatMap(date =>
      plans.map(plan => buildDay(plan, date, { production: '50', note })),
    ),
  );
  return store;
}

test.each([
  [{}, DATES],
  [{ from: '2001-06-01', to: '2030-06-01' }, DATES],
  [{ from: '2024-01-02', to: '2026-12-31' }, ['2024-02-29', '2024-12-31']],
  [{ from: '2023-12-31', to: '2024-01-01' }, ['2023-12-31', '2024-01-01']],
  [{ from: '2027-01-01', to: '2023-12-31' }, []],
])(
  'the windows of %j hold each day once, across New Year',
  async (filter, dates) => {
    const store = await openSite();
    const [visited, onProgress] = [[], jest.fn()];
    await forEachWindow(store, { filter, size: 3, onProgress }, async part => {
      visited.push(...(await store.listDayRows(part)).map(day => day.date));
    });
    expect(visited).toEqual(dates.flatMap(date => [date, date]));
    expect(onProgress.mock.lastCall).toEqual(
      dates.length > 0 ? [1] : undefined,
    );
  },
);

test.each([
  '["a", null]',
  '123',
  'null',
  '\\u0041 \\ "x"',
  '\u0001\t\r\n\u2028',
  'm³ 🚜',
])('the note %j comes back from every read as it was typed', async note => {
  const store = await openSite(note);
  const reads = await Promise.all([
    store.listDays({}),
    store.listDayRows({}),
    store.readDays({}),
    store.listEndDays('last'),
  ]);
  expect(reads.map(([day]) => day.note)).toEqual([note, note, note, note]);
});
