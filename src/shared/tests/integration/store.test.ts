import fc from 'fast-check';
import {
  awkwardText,
  crewTerms,
  dayEvents,
  dayFrom,
  lineSpecs,
} from '../../../../test/arbitraries';
import {
  buildDay,
  buildPlan,
  kerbCrew,
  readEverything,
  savePlans,
} from '../../../../test/builders';
import { createMemoryStore } from '../../../../test/memoryStore';
import { nodeDevice } from '../../../../test/nodeDevice';
import { describeStoreContract } from '../../../../test/storeContract';
import { recostDay } from '../../domain/costing';
import { plusDays } from '../../domain/dates';

describeStoreContract('The fake', createMemoryStore);
describeStoreContract('SQLite', () => nodeDevice().vault.open());

const LATER = '2027-02-01T00:00:00.000Z';
const id = fc.constantFrom('a', 'b', 'c');
const date = fc.nat(3).map(days => plusDays('2027-01-04', days));

const plan = fc
  .tuple(
    id,
    fc.constantFrom('North', 'NORTH', 'South', 'East', 'West'),
    fc.constantFrom('$', '$', '$', '€'),
    crewTerms,
    lineSpecs,
  )
  .map(([crewId, name, currency, terms, lines]) => {
    const { crew, resources } = buildPlan(
      { ...terms, id: crewId, name, currency },
      lines,
    );
    return {
      crew,
      resources: resources.map(line => ({
        ...line,
        id: crewId + line.sortOrder,
      })),
    };
  });

const day = fc
  .tuple(plan, date, dayEvents, fc.nat(6))
  .map(([crewPlan, on, events, number]) => ({
    ...dayFrom(crewPlan, on, events),
    id: `day${number}`,
  }));

const crewOperation = fc.oneof(
  {
    weight: 3,
    arbitrary: plan.map(({ crew, resources }) => ['saveCrew', crew, resources]),
  },
  plan.map(({ resources }) => ['saveResource', ...resources]),
  fc
    .tuple(id, fc.nat(2))
    .map(([crewId, order]) => ['removeResource', crewId + order, LATER]),
  id.map(crewId => ['deleteOrArchiveCrew', crewId]),
);

const operation = fc.oneof(
  { weight: 12, arbitrary: crewOperation },
  {
    weight: 16,
    arbitrary: fc
      .array(day, { minLength: 1, maxLength: 2 })
      .map(days => ['saveDay', ...days]),
  },
  {
    weight: 3,
    arbitrary: fc
      .tuple(fc.nat(6), awkwardText)
      .map(([number, note]) => ['saveNote', `day${number}`, note, LATER]),
  },
  {
    weight: 2,
    arbitrary: fc.nat(6).map(number => ['deleteDay', `day${number}`]),
  },
  fc.nat(6).map(weekStartsOn => ['setSettings', { weekStartsOn }]),
  fc.constant(['wipeAll']),
);

test('random operations leave the fake and SQLite equal', async () => {
  const filter = fc.record(
    { from: date, to: date, crewIds: fc.array(id), currency: fc.constant('$') },
    { requiredKeys: [] },
  );
  const sqlite = await nodeDevice().vault.open();

  async function play(store, operations, asked) {
    const outcomes = [];
    for (const [method, ...args] of [['wipeAll'], ...operations]) {
      outcomes.push(await store[method](...args).catch(error => error.name));
    }
    const reads = [
      'listDays',
      'listDayRows',
      'sumByCrew',
      'sumByDate',
      'countByDate',
      'sumLostTime',
    ].flatMap(method => [store[method]({}), store[method](asked)]);
    return Promise.all([
      outcomes,
      readEverything(store),
      store.listEndDays('first'),
      store.listEndDays('last'),
      store.getDateSpan(),
      ...reads,
    ]);
  }

  await fc.assert(
    fc.asyncProperty(
      fc.array(operation, { minLength: 20, maxLength: 40 }),
      filter,
      async (operations, asked) => {
        expect(await play(sqlite, operations, asked)).toEqual(
          await play(createMemoryStore(), operations, asked),
        );
      },
    ),
    { numRuns: 40, endOnFailure: true },
  );
});

test('nothing done to a crew alters a saved day', async () => {
  const store = await nodeDevice().vault.open();
  await fc.assert(
    fc.asyncProperty(
      plan,
      dayEvents,
      fc.array(crewOperation, { minLength: 5 }),
      async (crewPlan, events, operations) => {
        const saved = dayFrom(crewPlan, '2027-01-04', events);
        await store.wipeAll();
        await savePlans(store, crewPlan);
        await store.saveDay(saved);
        await Promise.allSettled(
          operations.map(([method, ...args]) => store[method](...args)),
        );
        expect(recostDay((await store.readDays({}))[0]).day).toEqual(saved);
      },
    ),
    { numRuns: 40 },
  );
});

test('the tables are STRICT, and refuse what breaks an invariant', async () => {
  const device = nodeDevice();
  const store = await device.vault.open();
  const north = kerbCrew();
  await savePlans(store, north);
  await store.saveDay(
    buildDay(north, '2027-01-04', { production: '1' }),
    buildDay(north, '2027-01-05', { production: '2' }),
  );

  expect(
    await device.sql(
      "SELECT name FROM pragma_table_list WHERE NOT strict AND name NOT LIKE 'sqlite%'",
    ),
  ).toEqual([]);
  for (const [statement, message] of [
    ["UPDATE days SET date = '2027-01-04'", 'UNIQUE'],
    [
      "UPDATE days SET date = '2027-02-30' WHERE production = 1000",
      'days_ranges',
    ],
    ['UPDATE days SET profit = profit + 1', 'days_add_up'],
    ['UPDATE resources SET rate = 1.5', 'cannot store REAL'],
    ['DELETE FROM crews', 'FOREIGN KEY'],
  ]) {
    expect(await device.sql(statement).catch(String)).toContain(message);
  }
});

test('a file that fills up mid-write says so, and keeps every earlier day', async () => {
  const device = nodeDevice();
  const store = await device.vault.open();
  const north = kerbCrew();
  const [first, ...rest] = Array.from({ length: 60 }, (_, index) =>
    buildDay(north, plusDays('2026-01-01', index), { production: '90' }),
  );
  await savePlans(store, north);
  await store.saveDay(first);

  await device.sql('PRAGMA max_page_count = 1');
  await expect(store.saveDay(...rest)).rejects.toMatchObject({
    name: 'StorageError',
    fault: 'full',
  });
  expect(await store.readDays({})).toEqual([first]);

  await device.sql('PRAGMA max_page_count = 100000');
  await store.saveDay(...rest);
  expect(await store.listDays({})).toHaveLength(60);
});
