import Database from 'better-sqlite3';
import fc from 'fast-check';
import * as fs from 'node:fs';
import { basename, join } from 'node:path';
import {
  exportEverything,
  restoreFrom,
  takeBackup,
} from '../../../../../test/backups';
import {
  buildDay,
  kerbCrew,
  readEverything,
  savePlans,
} from '../../../../../test/builders';
import { incomingFile, nodeDevice } from '../../../../../test/nodeDevice';
import { referenceDay } from '../../../../../test/referenceCosting';
import { scratchFolder } from '../../../../../test/scratch';
import { plusDays } from '../../../../shared/domain/dates';
import { loadToday } from '../../../crews/application/loadToday';
import { backUp, isBackupDue } from '../../application/backups';

const TODAY = '2027-01-07';

async function deviceWith(name, dayCount) {
  const device = nodeDevice();
  const store = await device.vault.open();
  const plan = kerbCrew({ id: name, name });
  await savePlans(store, {
    ...plan,
    resources: plan.resources.map(line => ({ ...line, id: line.description })),
  });
  await store.saveDay(
    ...Array.from({ length: dayCount }, (_, index) => ({
      ...buildDay(plan, plusDays(TODAY, -index), {
        production: String(60 + index),
        note: `${name} secret`,
      }),
      id: `day-${index}`,
    })),
  );
  await store.setSettings({ currency: name });
  return { device, store };
}

let backup;
beforeAll(async () => {
  const { device, store } = await deviceWith('Old', 40);
  backup = await takeBackup(device, store);
});

function fileOf(bytes) {
  const path = join(scratchFolder(), 'file.levelpeg');
  fs.writeFileSync(path, bytes);
  return path;
}

function edited(sql, bytes = fs.readFileSync(backup)) {
  const path = fileOf(bytes);
  new Database(path)
    .exec(
      `PRAGMA foreign_keys = OFF; PRAGMA ignore_check_constraints = ON; ${sql}`,
    )
    .close();
  return path;
}

test('back up, delete all and restore gives the same files and settings', async () => {
  const { device, store } = await deviceWith('North', 20);
  await store.setSettings({
    csvFormat: 'semicolon',
    weekStartsOn: 0,
    defaultShiftHours: '8.5',
  });
  const path = await takeBackup(device, store);
  const before = await exportEverything(store);
  expect(basename(device.sheet.shared[0])).toBe(
    'levelpeg-backup_2027-01-07.levelpeg',
  );

  await store.wipeAll();
  expect(await exportEverything(await restoreFrom(device, path))).toEqual(
    before,
  );
});

test.each([
  ['shared', false, TODAY],
  ['dismissed', true, null],
  ['unknown', false, null],
  ['unknown', true, TODAY],
])(
  'a share that is %s, with the user answering %s, records %s',
  async (outcome, answer, recorded) => {
    const { device, store } = await deviceWith('North', 1);
    device.sheet.outcome = outcome;
    await backUp({
      vault: device.vault,
      store,
      today: TODAY,
      onProgress: jest.fn(),
      askIfShared: async () => answer,
    });
    expect((await store.getSettings()).lastBackupOn).toBe(recorded);
  },
);

test("two restores in a row can both be undone, back to the user's own data", async () => {
  const { device, store } = await deviceWith('New', 3);
  const states = [
    await readEverything(store),
    await readEverything(await restoreFrom(device, backup)),
  ];
  await restoreFrom(device, edited("UPDATE days SET note = ''"));
  for (const state of states.reverse()) {
    await device.vault.undoRestore();
    expect(await readEverything(await device.vault.open())).toEqual(state);
  }
});

test('a backup made before a setting existed restores', async () => {
  const { device } = await deviceWith('New', 0);
  const store = await restoreFrom(
    device,
    edited(
      "UPDATE manifest SET settings = json_remove(settings, '$.weekStartsOn')",
    ),
  );
  expect(await store.getSettings()).toMatchObject({
    currency: 'Old',
    weekStartsOn: 1,
  });
});

test('a recovery that stops between its two moves ends at the next start', async () => {
  const device = nodeDevice();
  fs.writeFileSync(device.livePath, 'scrambled'.repeat(500));
  const { move } = device.files;
  device.files.move = (from, to) =>
    to === 'levelpeg.db'
      ? Promise.reject(new Error('Stopped'))
      : move(from, to);
  await expect(restoreFrom(device, backup)).rejects.toThrow('Stopped');
  expect(
    await (await nodeDevice(device.folder).vault.open()).listDays({}),
  ).toHaveLength(40);
});

test('a restore can be undone, even after a restart, until the next write', async () => {
  const { device, store } = await deviceWith('New', 3);
  const before = await readEverything(store);
  await (await restoreFrom(device, backup)).setDraft('typing', 'is no write');
  await device.close();

  const restarted = nodeDevice(device.folder);
  await restarted.vault.open();
  await restarted.vault.undoRestore();
  expect(await readEverything(await restarted.vault.open())).toEqual(before);
  expect(await restarted.vault.canUndoRestore()).toBe(false);

  await (await restoreFrom(restarted, backup)).deleteDay('day-1');
  await restarted.vault.open();
  await expect(restarted.vault.undoRestore()).rejects.toThrow(
    'no restore to undo',
  );
});

test.each([
  ['empty', 'nothing', () => fileOf('')],
  ['foreign', 'a CSV', () => fileOf('date,crew\r\n'.repeat(500))],
  [
    'foreign',
    "another app's database",
    () => edited('CREATE TABLE crews (id)', ''),
  ],
  [
    'cutShort',
    'half of its pages',
    () => fileOf(fs.readFileSync(backup).subarray(0, 40_960)),
  ],
  [
    'cutShort',
    'all but its last byte',
    () => fileOf(fs.readFileSync(backup).subarray(0, -1)),
  ],
  ['newer', 'a later format', () => edited('PRAGMA user_version = 99')],
  [
    'damaged',
    'a day that does not add up',
    () => edited('UPDATE days SET profit = profit + 1'),
  ],
  [
    'damaged',
    'a day at odds with its lines',
    () =>
      edited(
        "UPDATE day_snapshots SET snapshot = replace(snapshot, '120', '121')",
      ),
  ],
  [
    'damaged',
    'a day without lines',
    () => edited("DELETE FROM day_snapshots WHERE day_id = 'day-3'"),
  ],
  [
    'damaged',
    'a date that only SQLite accepts',
    () => edited("UPDATE days SET date = '-0001-01-01' WHERE id = 'day-3'"),
  ],
  ['damaged', 'days without their crew', () => edited('DELETE FROM crews')],
  [
    'damaged',
    'a rate out of range',
    () => edited('UPDATE resources SET rate = 10000000000000'),
  ],
  [
    'damaged',
    'a lost constraint',
    () => edited('DROP INDEX days_one_per_crew_and_date'),
  ],
  [
    'damaged',
    'unreadable settings',
    () => edited("UPDATE manifest SET settings = '{'"),
  ],
])(
  'refuses as %s a file holding %s, and changes nothing',
  async (fault, _what, make) => {
    const { device, store } = await deviceWith('New', 2);
    const before = await readEverything(store);
    await expect(restoreFrom(device, make())).rejects.toMatchObject({
      name: 'UnusableFileError',
      fault,
    });
    expect(await readEverything(store)).toEqual(before);
    expect(fs.readdirSync(device.files.pathOf('safety'))).toEqual([]);
  },
);

test('refuses a file over 1 GB, without copying it if its size is known', async () => {
  const { vault } = (await deviceWith('New', 0)).device;
  const copyTo = jest.fn(async () => 1_000_000_001);
  await expect(
    vault.inspect({ size: 1_000_000_001, copyTo }, jest.fn()),
  ).rejects.toMatchObject({ fault: 'tooLarge' });
  expect(copyTo).not.toHaveBeenCalled();
  await expect(
    vault.inspect({ size: null, copyTo }, jest.fn()),
  ).rejects.toMatchObject({ fault: 'tooLarge' });
});

test('a restore that fills the disk changes nothing, and works once there is room', async () => {
  const { device, store } = await deviceWith('New', 2);
  const before = await readEverything(store);
  await device.sql('PRAGMA max_page_count = 1');
  await expect(restoreFrom(device, backup)).rejects.toMatchObject({
    fault: 'full',
  });
  expect(await readEverything(store)).toEqual(before);

  await device.sql('PRAGMA max_page_count = 100000');
  expect(await (await restoreFrom(device, backup)).listDays({})).toHaveLength(
    40,
  );
});

test('200 corruptions are each refused, or restored with every invariant holding', async () => {
  const whole = fs.readFileSync(backup);
  const used = [...whole.keys()].filter(offset => whole[offset] !== 0);
  const offset = fc.nat(used.length - 1).map(index => used[index]);
  const corruption = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.tuple(offset, fc.nat(255)).map(
        ([at, value]) =>
          bytes =>
            bytes.fill(value, at, at + 1),
      ),
    },
    fc.tuple(fc.nat(99), fc.nat(255)).map(
      ([at, value]) =>
        bytes =>
          bytes.fill(value, at, at + 1),
    ),
    offset.map(
      at => bytes => bytes.fill(0, at, Math.min(at + 512, bytes.length)),
    ),
    offset.map(at => bytes => bytes.subarray(0, at)),
  );
  const { device, store: first } = await deviceWith('New', 2);
  const before = await readEverything(first);
  const tally = { refused: 0, restored: 0 };

  for (const corrupt of fc.sample(fc.noBias(corruption), 200)) {
    const refusal = await device.vault
      .inspect(incomingFile(fileOf(corrupt(Buffer.from(whole)))), jest.fn())
      .then(
        () => null,
        error => error,
      );
    if (refusal) {
      expect(refusal.name).toBe('UnusableFileError');
    } else {
      await device.vault.restore();
      const store = await device.vault.open();
      const days = await store.readDays({});
      expect(await device.sql('PRAGMA integrity_check')).toEqual([['ok']]);
      expect(await device.sql('PRAGMA foreign_key_check')).toEqual([]);
      expect(days).toHaveLength(40);
      expect(days.map(day => referenceDay(day).profit)).toEqual(
        days.map(day => day.profit),
      );
      expect((await loadToday(store, TODAY, 1)).crews).toHaveLength(1);
      await device.vault.undoRestore();
    }
    expect(await readEverything(await device.vault.open())).toEqual(before);
    tally[refusal ? 'refused' : 'restored'] += 1;
  }
  expect(Math.min(tally.refused, tally.restored)).toBeGreaterThan(10);
});

test.each([
  ['will not open', bytes => bytes.fill(7, 0, 100)],
  ['opens but has a damaged page', bytes => bytes.fill(7, bytes.length - 4096)],
])(
  'restoring over a database that %s sets its file aside',
  async (_what, spoil) => {
    const { device } = await deviceWith('New', 30);
    await device.close();
    const spoilt = spoil(fs.readFileSync(device.livePath));
    fs.writeFileSync(device.livePath, spoilt);
    await device.vault.open().catch(() => undefined);

    expect(
      (await (await restoreFrom(device, backup)).getSettings()).currency,
    ).toBe('Old');
    const [setAside, ...others] = fs.readdirSync(device.files.pathOf('safety'));
    expect(others).toEqual([]);
    expect(
      fs.readFileSync(device.files.pathOf(`safety/${setAside}`)).equals(spoilt),
    ).toBe(true);
  },
);

test('a day that was already unreadable does not spoil the backup', async () => {
  const { device, store } = await deviceWith('North', 3);
  await device.sql(
    "UPDATE day_snapshots SET snapshot = '{' WHERE day_id = 'day-1'",
  );
  const path = await takeBackup(device, store);
  const before = await readEverything(store);
  await store.wipeAll();
  expect(await readEverything(await restoreFrom(device, path))).toEqual(before);
});

test('deleting all data leaves no trace of it in any file', async () => {
  const { device, store: first } = await deviceWith('New', 30);
  await takeBackup(device, first);
  const store = await restoreFrom(device, backup);
  await store.setDraft('note', 'secret');
  const traces = () =>
    fs
      .readdirSync(device.folder, { recursive: true })
      .map(device.files.pathOf)
      .filter(
        path =>
          fs.statSync(path).isFile() &&
          /secret|Excavator|Old/.test(fs.readFileSync(path, 'latin1')),
      );

  expect(traces()).toHaveLength(4);
  await store.wipeAll();
  expect(traces()).toEqual([]);
});

test.each([
  [false, 14, {}],
  [true, 15, {}],
  [false, 60, { lastBackupOn: plusDays(TODAY, -13) }],
  [true, 60, { lastBackupOn: plusDays(TODAY, -14) }],
  [false, 0, { lastBackupOn: plusDays(TODAY, -99) }],
  [false, 60, { reminderDismissedOn: plusDays(TODAY, -13) }],
  [true, 60, { reminderDismissedOn: plusDays(TODAY, -14) }],
])(
  'the reminder is %s after %i days of results with %j',
  async (isDue, dayCount, settings) => {
    const { store } = await deviceWith('North', dayCount);
    await store.setSettings(settings);
    expect(await isBackupDue(store, TODAY)).toBe(isDue);
  },
);
