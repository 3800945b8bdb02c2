import { enterShift, runSql } from './support/steps';
import { expect, setClock, test } from './support/test';

async function exportAllTime(phone) {
  await phone.tab('Reports');
  await phone.choose('All time');
  return [
    (await phone.receive('Export CSV')).bytes,
    (await phone.receive('Export cost lines')).bytes,
  ].map(bytes => bytes.toString('latin1'));
}

async function restore(phone, bytes) {
  await phone.offerBackup(bytes);
  await phone.tap('Replace my data');
  await phone.sees('Backup restored', 'Today · 0 of 6 entered');
}

async function backUpTheSample(phone) {
  await phone.open('/?sample=site');
  await phone.tab('Settings');
  return (await phone.receive('Back up')).bytes;
}

test('back up, delete all and restore gives the same bytes and the same settings', async ({
  phone,
}) => {
  await phone.open('/?sample=site');
  await phone.tab('Settings');
  await phone.fill({ 'Currency symbol': 'kr', 'Shift length': '7,5' });
  await phone.choose('Semicolon');
  const before = await exportAllTime(phone);

  await phone.tab('Settings');
  const backup = await phone.receive('Back up');
  expect(backup.name).toBe('levelpeg-backup_2027-01-07.levelpeg');
  await phone.sees('Last shared Thu 7 Jan');
  await phone.tap('Delete all data', 'Delete');
  await phone.sees('No crews yet');
  await phone.tab('Settings');
  await expect(phone.field('Currency symbol')).toHaveValue('$');

  await restore(phone, backup.bytes);
  await phone.open('/?sample=site');
  expect(await exportAllTime(phone)).toEqual(before);
  await phone.tab('Settings');
  await expect(phone.field('Currency symbol')).toHaveValue('kr');
  await expect(phone.field('Shift length')).toHaveValue('7.5');
});

test('a restore can be undone until the next write', async ({ phone }) => {
  const backup = await backUpTheSample(phone);
  await phone.open();
  await phone.tab('Settings');
  await restore(phone, backup);
  await phone.tap('Undo restore');
  await phone.sees('No crews yet');

  await phone.tab('Settings');
  await restore(phone, backup);
  await phone.open();
  await phone.tab('Settings');
  await phone.sees('Undo restore');
  await phone.tab('Crews');
  await phone.tap(/Kerb north/);
  await enterShift(phone, { Production: '90' });
  await phone.tab('Settings');
  await phone.doesNotSee('Undo restore');
});

test('a bad file is refused with its cause', async ({ phone }) => {
  const backup = await backUpTheSample(phone);
  for (const [bytes, cause] of [
    [Buffer.alloc(0), /^This file is empty/],
    [Buffer.from('date,crew\r\n'), /^This file is not a Levelpeg backup/],
    [backup.subarray(0, -100), /^This file is cut short/],
    [Buffer.from(backup).fill(7, 50_000, 60_000), /^This backup is damaged/],
    [
      Buffer.from(backup).fill(99, 63, 64),
      /^This backup is from a newer version/,
    ],
  ] as const) {
    await phone.offerBackup(bytes);
    await phone.sees(cause);
    await phone.tap('OK');
  }
  await phone.tab('Crews');
  await phone.sees('Today · 0 of 6 entered');
});

test('the recovery screen restores, and weeks later Crews asks for a new backup', async ({
  phone,
  page,
}) => {
  const backup = await backUpTheSample(phone);
  await phone.open();
  await runSql(phone, 'PRAGMA user_version = 99');
  await setClock(page, '2027-02-01T17:00Z');
  await page.goto('/');
  await restore(phone, backup);

  await phone.tap(/Kerb north/);
  await enterShift(phone, { Production: '90' });
  await phone.tap('Back', 'Dismiss');
  await phone.doesNotSee(/^No backup for/);
});
