import {
  copyFileSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { exportEverything, restoreFrom } from '../../../../test/backups';
import { nodeDevice, openNodeDriver } from '../../../../test/nodeDevice';
import MIGRATIONS from '../../infrastructure/database/migrations.generated.json';
import { openDatabase } from '../../infrastructure/database/openDatabase';

const FORMATS = MIGRATIONS.map((_, index) => `format-${index + 1}`);

function deviceHolding(format) {
  const device = nodeDevice();
  for (const name of ['levelpeg.db', 'preferences.json']) {
    copyFileSync(`test/fixtures/${format}/${name}`, device.files.pathOf(name));
  }
  return device;
}

test('every format has its fixtures', () => {
  expect(readdirSync('test/fixtures').sort()).toEqual([...FORMATS].sort());
});

describe.each(FORMATS)('%s', format => {
  const fixture = name => `test/fixtures/${format}/${name}`;
  const expected = () =>
    JSON.parse(readFileSync(fixture('expected.json'), 'utf8'));

  test('its database opens whole', async () => {
    expect(
      await exportEverything(await deviceHolding(format).vault.open()),
    ).toMatchObject(expected());
  });

  test('its backup restores whole', async () => {
    const device = nodeDevice();
    await device.vault.open();
    expect(
      await exportEverything(
        await restoreFrom(device, fixture('backup.levelpeg')),
      ),
    ).toMatchObject(expected());
  });
});

describe('a later release', () => {
  const REBUILD_CREWS = [
    'CREATE TABLE rebuilt (id TEXT PRIMARY KEY, unit TEXT, currency TEXT, UNIQUE (id, unit, currency))',
    'INSERT INTO rebuilt SELECT id, unit, currency FROM crews',
    'DROP TABLE crews',
    'ALTER TABLE rebuilt RENAME TO crews',
  ];
  const upgrade = ({ livePath }, ...steps) =>
    openDatabase(openNodeDriver(livePath), {
      mayCreate: false,
      migrations: [...MIGRATIONS, ...steps],
    });

  test('runs each skipped step in turn, and a rebuilt table keeps its children', async () => {
    const device = deviceHolding('format-1');
    const children =
      'SELECT (SELECT count(*) FROM resources), (SELECT count(*) FROM days)';
    const before = await (await upgrade(device)).execute(children);
    const { execute } = await upgrade(device, REBUILD_CREWS, [
      'ALTER TABLE crews ADD site TEXT',
    ]);
    expect(await execute(children)).toEqual(before);
    expect(await execute('SELECT count(site) FROM crews')).toEqual([[0]]);
    expect(await execute('PRAGMA user_version')).toEqual([
      [MIGRATIONS.length + 2],
    ]);
    expect(await execute('PRAGMA foreign_keys')).toEqual([[1]]);
  });

  test.each([
    [['DELETE FROM day_snapshots', 'NOT SQL']],
    [['DELETE FROM crews']],
  ])('leaves the file as it was when %j fails', async step => {
    const device = deviceHolding(FORMATS.at(-1));
    const before = readFileSync(device.livePath);
    await expect(upgrade(device, step)).rejects.toMatchObject({
      fault: 'migration',
    });
    expect(readFileSync(device.livePath).equals(before)).toBe(true);
  });
});

test.each([
  ['newer', bytes => bytes.fill(9, 63, 64)],
  ['cutShort', bytes => bytes.subarray(0, 8192)],
  ['foreign', bytes => bytes.fill(7, 0, 100)],
  ['damaged', bytes => bytes.fill(7, 100)],
])('a database that is %s is refused and left alone', async (fault, spoil) => {
  const device = deviceHolding(FORMATS.at(-1));
  const bytes = spoil(readFileSync(device.livePath));
  writeFileSync(device.livePath, bytes);
  await expect(device.vault.open()).rejects.toMatchObject({ fault });
  expect(readFileSync(device.livePath).equals(bytes)).toBe(true);
});
