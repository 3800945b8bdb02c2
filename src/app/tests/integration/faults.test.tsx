import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';
import { takeBackup } from '../../../../test/backups';
import {
  buildDay,
  kerbCrew,
  readEverything,
  savePlans,
} from '../../../../test/builders';
import { fillDisk } from '../../../../test/fullDisk';
import { nodeDevice } from '../../../../test/nodeDevice';
import {
  daysAgo,
  fill,
  launch,
  press,
  renderApp,
  sees,
  tap,
} from '../../../../test/renderApp';
import { format } from '../../../shared/domain/format';

const north = kerbCrew();
const site = {
  plans: [
    north,
    kerbCrew({ name: 'Spare' }),
    kerbCrew({ name: 'Old', archived: true }),
  ],
  days: [buildDay(north, daysAgo(1), { production: '50' })],
};
const TO_THE_DAY = [/Kerb north/, 'History', /50 m in 10 h/];

test.each([
  [
    'a new crew',
    ['New crew', /^Bulk excavation/],
    { 'Revenue rate': '8' },
    ['Save'],
  ],
  [
    'an edited crew',
    [/Kerb north/, 'Edit crew'],
    { 'Crew name': 'Renamed' },
    ['Save'],
  ],
  [
    'an archived crew',
    [/Kerb north/, 'Edit crew'],
    {},
    ['Remove crew', 'Archive'],
  ],
  ['a deleted crew', [/Spare/, 'Edit crew'], {}, ['Remove crew', 'Delete']],
  [
    'a new line',
    [/Kerb north/, 'Add resource'],
    { Description: 'Roller', Rate: '45' },
    ['Save'],
  ],
  ['a removed line', [/Kerb north/, /^Excavator/], {}, ['Remove']],
  [
    'a result',
    [/Kerb north/, 'Enter shift result'],
    { Production: '90', Note: 'Kept' },
    ['Save'],
  ],
  [
    'a step of the walk',
    ["Enter today's results"],
    { Production: '90' },
    ['Save and next'],
  ],
  ['no work', ['No work today'], { 'Paid hours': '2' }, ['Save']],
  ['a correction', [...TO_THE_DAY, 'Edit day'], { Production: '55' }, ['Save']],
  ['a note', TO_THE_DAY, { Note: 'Late' }, ['Save note']],
  ['a deleted day', TO_THE_DAY, {}, ['Delete day', 'Delete']],
])(
  'a full disk at %s gives the toast, keeps the form, and allows a retry',
  async (kind, path, typed, save) => {
    const { device, store } = await renderApp(site);
    const before = await readEverything(store);
    await tap(...path);
    await fill(typed);
    if (kind === 'no work') {
      await press('radio', 'Weather');
    }

    const freeSpace = await fillDisk(device);
    await tap(...save);
    await sees(/^Could not save: storage is full/);
    Object.entries(typed).forEach(([label, text]) =>
      expect(screen.getByLabelText(label)).toHaveDisplayValue(text),
    );
    expect(await readEverything(store)).toEqual(before);

    await freeSpace();
    await tap(...save);
    expect(await readEverything(store)).not.toEqual(before);
  },
);

test('a setting that cannot be written gives the toast, and stays as it was', async () => {
  const { device } = await renderApp();
  jest
    .spyOn(device.storage, 'setItem')
    .mockRejectedValueOnce(new Error('database or disk is full'));
  await press('tab', 'Settings');
  await press('radio', 'Semicolon');
  await sees(/storage is full/);
  expect(screen.getByRole('radio', { name: 'Comma' })).toBeChecked();
  await press('radio', 'Semicolon');
  expect(screen.getByRole('radio', { name: 'Semicolon' })).toBeChecked();
});

test('a failed export says so, and the next one works', async () => {
  const { exporter } = await renderApp(site);
  await press('tab', 'Reports');
  await press('radio', 'All time');
  exporter.shouldFail = true;
  await tap('Export CSV');
  await sees('Export failed, try again');
  exporter.shouldFail = false;
  await tap('Export CSV');
  expect(exporter.files).toMatchObject([
    { text: expect.stringContaining(',-900.00,') },
  ]);
});

test('a day with unreadable lines is listed, and can be entered again', async () => {
  const { device, store } = await renderApp(site);
  await device.sql("UPDATE day_snapshots SET snapshot = 'x'");
  await tap(...TO_THE_DAY);
  await sees("This day's lines cannot be read", '−$900.00');
  await tap('Enter this day again');
  await fill({ Production: '50' });
  await tap('Save', 'Replace');
  expect(await store.readDays({})).toMatchObject([
    { date: daysAgo(1), snapshot: site.days[0].snapshot },
  ]);
});

test('data too damaged to back up can still be shared as it is', async () => {
  const { device, store } = await renderApp(site);
  await device.sql("UPDATE resources SET description = ''");
  await press('tab', 'Settings');
  await tap('Back up', 'Share the data file');
  expect(device.sheet.shared).toEqual([
    expect.stringContaining('levelpeg-data_'),
  ]);
  expect((await store.getSettings()).lastBackupOn).toBeNull();
});

test('a failed read offers to try again', async () => {
  const { device } = await renderApp(site);
  await device.sql('ALTER TABLE resources RENAME TO mislaid');
  await tap("Enter today's results");
  await sees('Could not load this');
  await device.sql('ALTER TABLE mislaid RENAME TO resources');
  await tap('Try again');
  await sees('80.00 m');
});

test('a render error shows a way back', async () => {
  await renderApp(site);
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => undefined),
    jest.spyOn(format, 'rate').mockImplementation(() => {
      throw new Error('Cannot draw');
    }),
  ];
  await tap(/Kerb north/);
  await sees('Something went wrong');
  await tap('Go back');
  await sees("Enter today's results");
  spies.forEach(spy => spy.mockRestore());
});

test('data that will not open can be shared, retried and restored over', async () => {
  const device = nodeDevice();
  const store = await device.vault.open();
  await savePlans(store, north);
  const backup = await takeBackup(device, store);
  await device.close();
  writeFileSync(device.livePath, 'scrambled'.repeat(500));

  const { openFile } = await launch(device);
  await tap('Try again', 'Share the data file');
  await sees('The data file is damaged. Nothing has been deleted.');
  expect(readFileSync(device.sheet.shared.at(-1), 'utf8')).toBe(
    'scrambled'.repeat(500),
  );

  await openFile(backup);
  await sees('Its file is set aside, not deleted');
  await tap('Replace my data');
  await sees('Kerb north');
});
