import { StorageError } from '../src/shared/application/ports/StorageError';
import { DEFAULT_SETTINGS } from '../src/shared/domain/settings';
import {
  buildDay,
  buildPlan,
  kerbCrew,
  readEverything,
  savePlans,
  UNPRICED,
} from './builders';

const LATER = '2027-01-07T09:00:00.000Z';
const NOTHING = {
  crews: [],
  resources: [],
  days: [],
  settings: DEFAULT_SETTINGS,
};

/** What every Store must do, whatever it keeps its data in. */
export function describeStoreContract(name, openStore) {
  describe(`${name} keeps the store contract`, () => {
    const north = kerbCrew();
    const south = kerbCrew({ name: 'Kerb south', currency: '€' }, [UNPRICED]);
    const monday = buildDay(north, '2027-01-04', {
      production: '50',
      note: 'O\'Brien\'s "quote"; --',
      lostHours: '2',
      lostReason: 'weather',
    });
    const tuesday = buildDay(north, '2027-01-05', { production: '100.125' });
    const southTuesday = buildDay(south, '2027-01-05', { production: '90' });
    const idsOf = rows => rows.map(row => row.id);
    let store;

    beforeEach(async () => {
      store = await openStore();
      expect(await readEverything(store)).toEqual(NOTHING);
      await savePlans(store, south, north);
    });

    async function expectRefusal(write) {
      const before = await readEverything(store);
      await expect(write()).rejects.toBeInstanceOf(StorageError);
      expect(await readEverything(store)).toEqual(before);
    }

    test('gives crews back by name, and their lines in order', async () => {
      expect(await store.listCrews()).toEqual([north.crew, south.crew]);
      expect(await store.listCrews({ ids: [] })).toEqual([]);
      expect(await store.listResources([north.crew.id])).toEqual(
        north.resources,
      );
    });

    test('keeps the smallest and the largest figures exactly', async () => {
      const line = {
        ...north.resources[0],
        quantity: '999999999.999999',
        rate: '0.0001',
        standbyRate: '999999999.9999',
      };
      await store.saveResource(line);
      expect(await store.listResources([north.crew.id])).toContainEqual(line);
    });

    test('refuses a name that differs only in case, in any alphabet', async () => {
      await savePlans(store, kerbCrew({ name: 'Équipe Straße' }));
      await expectRefusal(() =>
        savePlans(store, kerbCrew({ name: 'éQUIPE STRASSE' })),
      );
    });

    test('writes all of an action or none of it', async () => {
      await expectRefusal(() =>
        store.saveDay(monday, { ...tuesday, crewId: 'nobody' }),
      );
      await expectRefusal(() =>
        store.saveResource(
          { ...north.resources[0], rate: '1' },
          { ...north.resources[1], crewId: 'nobody' },
        ),
      );
    });

    test('loses no write that runs beside a failing one', async () => {
      const outcomes = await Promise.allSettled([
        store.saveDay({ ...tuesday, crewId: 'nobody' }),
        store.saveDay(monday),
      ]);
      expect(outcomes.map(outcome => outcome.status)).toEqual([
        'rejected',
        'fulfilled',
      ]);
      expect(await store.readDays({})).toEqual([monday]);
    });

    test("dates a crew's plan by the last change to its lines", async () => {
      await store.removeResource(north.resources[0].id, LATER);
      await store.saveResource({ ...south.resources[0], updatedAt: LATER });
      expect((await store.listCrews()).map(crew => crew.planChangedAt)).toEqual(
        [LATER, LATER],
      );
      expect(await store.listResources([north.crew.id])).toEqual(
        north.resources.slice(1),
      );
    });

    test('archives a crew with days, and deletes one without', async () => {
      await store.saveDay(monday);
      expect(await store.deleteOrArchiveCrew(north.crew.id)).toBe('archived');
      expect(await store.deleteOrArchiveCrew(south.crew.id)).toBe('deleted');
      expect(await readEverything(store)).toMatchObject({
        crews: [{ ...north.crew, archived: true }],
        resources: north.resources,
        days: [monday],
      });
      expect(await store.listCrews({ archived: false })).toEqual([]);
      expect(await store.listEndDays('last')).toEqual([]);
    });

    test("fixes a crew's unit and currency once it has days", async () => {
      await store.saveDay(monday);
      await expectRefusal(() => store.saveCrew({ ...north.crew, unit: 'LF' }));
      await expectRefusal(() =>
        store.saveCrew({ ...north.crew, currency: '£' }),
      );
    });

    test('holds one day for a crew and a date, also when a day is moved', async () => {
      const again = buildDay(north, monday.date, { production: '70' });
      await store.saveDay(monday, tuesday);
      await store.saveDay(again);
      expect(await store.readDays({})).toEqual([tuesday, again]);
      await store.saveDay({ ...again, date: tuesday.date });
      expect(await store.readDays({})).toEqual([
        { ...again, date: tuesday.date },
      ]);
    });

    test('changes only the note of a day, and deletes only that day', async () => {
      await store.saveDay(monday, tuesday);
      await store.saveNote(tuesday.id, 'm³ 🚧', LATER);
      await store.deleteDay(monday.id);
      expect(await store.readDays({})).toEqual([
        { ...tuesday, note: 'm³ 🚧', updatedAt: LATER },
      ]);
    });

    test('finds and pages days, newest first', async () => {
      await store.saveDay(monday, tuesday, southTuesday);
      const find = async query => idsOf(await store.listDays(query));
      expect(await find({ crewIds: [north.crew.id] })).toEqual([
        tuesday.id,
        monday.id,
      ]);
      expect(await find({ currency: '$', offset: 1, limit: 1 })).toEqual([
        monday.id,
      ]);
      expect(await find({ from: '2027-01-01', to: monday.date })).toEqual([
        monday.id,
      ]);
      expect(await find({ only: 'noted' })).toEqual([monday.id]);
      expect(await find({ only: 'incomplete' })).toEqual([southTuesday.id]);
      expect(idsOf(await store.listEndDays('first')).sort()).toEqual(
        [monday.id, southTuesday.id].sort(),
      );
      expect(idsOf(await store.listEndDays('last')).sort()).toEqual(
        [tuesday.id, southTuesday.id].sort(),
      );
      expect(await store.getDateSpan()).toEqual({
        from: monday.date,
        to: tuesday.date,
      });
    });

    test('sums by crew, date and reason, and keeps currencies apart', async () => {
      await store.saveDay(monday, tuesday, southTuesday);
      expect(await store.sumByCrew({ currency: '$' })).toMatchObject([
        {
          name: 'Kerb north',
          dayCount: 2,
          onTargetCount: 1,
          production: '150.125',
          hoursWorked: '20',
          revenue: 675563n,
          totalCost: 705188n,
          plantCost: 240000n,
        },
      ]);
      expect(await store.countByDate({ from: tuesday.date })).toEqual([
        { date: tuesday.date, dayCount: 2 },
      ]);
      expect(await store.sumByDate({ from: tuesday.date })).toEqual([
        {
          date: tuesday.date,
          currency: '$',
          dayCount: 1,
          incompleteCount: 0,
          revenue: 450563n,
          totalCost: 390188n,
        },
        {
          date: tuesday.date,
          currency: '€',
          dayCount: 1,
          incompleteCount: 1,
          revenue: 405000n,
          totalCost: 375000n,
        },
      ]);
      expect(await store.sumLostTime({})).toEqual([
        { reason: 'weather', currency: '$', hours: '2', cost: 48000n },
      ]);
    });

    test('sums to the cent past what a double holds', async () => {
      const rich = buildPlan(
        { name: 'Rich', revenueRatePerUnit: '999999999.99' },
        [],
      );
      await savePlans(store, rich);
      await store.saveDay(
        ...Array.from({ length: 99 }, (_, year) =>
          buildDay(rich, `${2000 + year}-01-01`, { production: '999' }),
        ),
      );
      expect((await store.sumByCrew({}))[0].revenue).toBe(
        99n * 999n * 99_999_999_999n,
      );
    });

    test('merges settings, and keeps the last draft written', async () => {
      await Promise.all([
        store.setSettings({ currency: '£' }),
        store.setSettings({ csvFormat: 'semicolon' }),
      ]);
      await Promise.all([
        store.setDraft('a', '1'),
        store.setDraft('a', '12'),
        store.setDraft('b', '3'),
        store.setDraft('b', null),
      ]);
      expect(await store.getSettings()).toEqual({
        ...DEFAULT_SETTINGS,
        currency: '£',
        csvFormat: 'semicolon',
      });
      expect(await store.listDrafts()).toEqual({ a: '12' });
    });

    test('wipes crews, days, settings and drafts', async () => {
      await Promise.all([
        store.saveDay(monday),
        store.setSettings({ currency: '£' }),
        store.setDraft('a', '1'),
      ]);
      await store.wipeAll();
      expect(await readEverything(store)).toEqual(NOTHING);
      expect(await store.listDrafts()).toEqual({});
    });
  });
}
