import { inspect } from './support/inspect';
import type { Phone } from './support/phone';
import {
  closeSheet,
  createCrew,
  holdLongWork,
  runSql,
  saveDay,
} from './support/steps';
import { expect, test } from './support/test';

const VIEWS = [
  { colorScheme: 'light', width: 390, height: 844 },
  { colorScheme: 'dark', width: 390, height: 844 },
  { colorScheme: 'light', width: 320, height: 640 },
  { colorScheme: 'dark', width: 320, height: 640 },
  { colorScheme: 'light', width: 820, height: 1180 },
  { colorScheme: 'light', width: 390, height: 844, hasLargeText: true },
] as const;

async function visitTheDailyLoop(phone: Phone, look) {
  await look('crews', 'Kerb north');
  await phone.tap('No work today');
  await phone.choose('Weather');
  await look('no-work', 'Cost for 6 crews');
  await phone.tap('Back');
  await look('discard-question', 'Discard changes?');
  await phone.tap('Discard', "Enter today's results");
  await look('walk-empty', 'To break even');
  await phone.type('Production', '79');
  // Without its settings, the sample has never been backed up.
  await phone.page.evaluate(() =>
    localStorage.removeItem('levelpeg-sample-site:settings'),
  );
  await phone.open('/?sample=site');
  await look('crews-notices', 'Unsaved result');
  await phone.tap('Dismiss', "Enter today's results");
  for (const [index, production] of ['790', '52'].entries()) {
    await phone.sees(new RegExp(`crew ${index + 1} of 6`));
    await phone.type('Production', production);
    await phone.tap('Save and next');
  }
  await look('toast', /crew 3 of 6/);
  await phone.fill({ Note: 'Concrete truck late', Production: '50' });
  await phone.doesNotSee(/^Day saved/);
  await look('shift-result', '−$900.00');

  await phone.tap(/^Changes for this day/, /^Excavator/);
  await phone.fill({ Hours: '4' });
  await look('day-line', 'Change line');
  await phone.tap('Done');
  await look('day-changes', 'Changed');
  await closeSheet(phone, 'Done');
  await phone.tap(/^Lost time/);
  await phone.fill({ 'Hours lost': '3' });
  await phone.choose('Materials');
  await look('lost-time', '10 h paid: 7 working, 3 lost');
  await closeSheet(phone, 'Done');
  await phone.tap(/^Other income/);
  await phone.fill({ Description: 'Dayworks', Amount: '1,100' });
  await look('other-income', /can be read two ways/);
  await phone.fill({ Amount: '110' });
  await closeSheet(phone, 'Done');
  await look('shift-result-changed', '3 h · Materials');
  await saveDay(phone);
  await phone.doesNotSee(/^Day saved/);
  await look('crews-evening', /3 of 6 entered/);
}

async function visitACrew(phone: Phone, look) {
  await phone.tap(/Kerb north/);
  await look('crew-detail', '8.00 m/h');
  await phone.tap('Add resource');
  await phone.type('Description', 'Roll');
  await look('resource-suggestions', /^Roller · /);
  await phone.tap(/^Roller · /);
  await phone.fill({ Rate: '450' });
  await look('resource-sheet', 'Needs 15.00 m more a day');
  await phone.tap('Close');
  await closeSheet(phone, 'Discard');
  await phone.tap('Enter shift result');
  await phone.fill({ Production: '900' });
  await look('shift-result-taken', 'Edit that day');
  await phone.tap('Save');
  await look('replace-question', 'Replace existing result for this date?');
  await phone.tap('Cancel', 'Back', 'Discard', 'History');
  await look('history', 'Profit to date');
  await phone.tap(/^Thu 7 Jan Has a note/);
  await look('saved-day', 'Why');
  await phone.tap('Delete day');
  await look('delete-day-question', 'Delete this day?');
  await phone.tap('Cancel', 'Edit day');
  await look('edit-day', 'Revenue rate');
  await phone.tab('Crews');
  await phone.tap(/Structures/, 'Edit crew');
  await look('edit-crew', 'Profit target');
  await phone.tap('Remove crew');
  await look('archive-question', 'Archive Structures?');
  await phone.tap('Archive');
}

async function visitSetUp(phone: Phone, look) {
  await phone.tap('New crew');
  await look('operations', 'Bulk excavation');
  await phone.tap(/^Pipe laying/);
  await look('new-crew', 'Revenue rate');
  await phone.fill({ 'Revenue rate': '150' });
  await phone.tap('Save');
  await look('crew-unpriced', /^Targets incomplete/);
  await phone.tap(/^Targets incomplete/, 'More options');
  await look('pricing', /^Use last rate/);
  await closeSheet(phone, 'Close');
  await phone.tap('Enter shift result');
  await phone.fill({ Production: '12' });
  await saveDay(phone);
}

async function visitReports(phone: Phone, look) {
  await phone.tab('Reports');
  await phone.doesNotSee(/^Day saved/);
  await look('reports-gaps', 'Gaps');
  await phone.tap(/^Pipe laying Thu 7 Jan/);
  await look('edit-incomplete-day', 'Some lines of this day need a rate');
  await phone.tap('Back');
  await phone.choose('Last week');
  await look('reports', /^Profit · 28 Dec/);
  await phone.choose('Last month');
  await phone.tap(/^Tue 15 Dec: profit/);
  await look('reports-bar', 'Tue 15 Dec');
  for (const [name, text] of [
    ['reports-crews', 'Where the money went'],
    ['reports-notes', 'Export cost lines'],
  ]) {
    await phone.text(text).scrollIntoViewIfNeeded();
    await look(name, text);
  }
  await phone.tap('All crews');
  await look('crew-picker', 'Crews in this report');
  await phone.tap('Done');
}

async function visitLongWork(phone: Phone, look) {
  for (const [tab, button, name, label] of [
    ['Reports', 'Export cost lines', 'exporting', 'Writing the file'],
    ['Settings', 'Back up', 'backing-up', 'Checking every day'],
  ]) {
    await phone.tab(tab);
    const finish = await holdLongWork(phone);
    await phone.tap(button);
    await expect(phone.control('progressbar', label)).toHaveAttribute(
      'aria-valuenow',
      /^[1-9]\d$/,
    );
    await look(name, label);
    await finish();
    await phone.doesNotSee(label);
  }
}

async function visitSettings(phone: Phone, look) {
  await phone.tab('Settings');
  await look('settings', 'CSV format');
  await phone.tap('Archived crews');
  await look('archived-crews', 'Bring back');
  await phone.tap('Back', 'About');
  await look('about', 'Licences');
  await phone.tap(/^Inter/);
  await look('licence', /SIL Open Font License/);
  await phone.tap('Close', 'Back');

  const { bytes } = await phone.receive('Back up');
  await phone.offerBackup(bytes.subarray(0, 20_000));
  await look('restore-refused', /cut short/);
  await phone.tap('OK');
  await phone.offerBackup(bytes);
  await look('restore', 'Restore this backup?');
  await phone.tap('Cancel', 'Delete all data');
  await look('delete-all-question', 'Delete all data?');
  await phone.tap('Delete');
  await look('crews-empty', 'No crews yet');
  await phone.tab('Reports');
  await look('reports-empty', 'Nothing to export');
}

async function visitExtremes(phone: Phone, look) {
  const name = 'Northern-interchange-and-eastern-approach-embankment-crew-02';
  await createCrew(
    phone,
    {
      'Crew name': name,
      'Revenue rate': '999999.9999',
      'Currency symbol': 'IDR',
    },
    [
      [
        'Plant',
        'Tunnel boring machine with its backup train',
        'Per hour',
        '99',
        '999999999.9999',
      ],
    ],
  );
  await look('extreme-crew', 'Fixed daily cost');
  await phone.tap('History');
  await look('history-empty', 'No shifts recorded');
  await phone.tap('Back', 'Enter shift result');
  await phone.fill({ Production: '1234.567' });
  await look('extreme-result', 'Below target');
  await saveDay(phone);
  await phone.tap('History');
  await look('extreme-history', 'Profit to date');
  await phone.tab('Crews');
  await look('extreme-crews', name);
  await phone.tab('Reports');
  await look('extreme-report', 'Revenue');
  await phone.text('Where the money went').scrollIntoViewIfNeeded();
  await look('extreme-report-crews', name);
}

async function visitFaults(phone: Phone, look) {
  await runSql(phone, "UPDATE day_snapshots SET snapshot = 'x'");
  await phone.tap(/day on target/, /in 10 h/);
  await look('unreadable-day', "This day's lines cannot be read");
  await runSql(phone, 'ALTER TABLE resources RENAME TO mislaid');
  await phone.tap('Enter this day again');
  await look('failed-read', 'Could not load this');
  await runSql(phone, 'PRAGMA user_version = 99');
  await phone.page.reload();
  await look('recovery', 'Levelpeg cannot open your data');
}

for (const view of VIEWS) {
  const { colorScheme, width, height, hasLargeText } = view;
  const label = `${colorScheme}-${width}${hasLargeText ? '-large-text' : ''}`;

  test.describe(label, () => {
    test.use({
      colorScheme,
      viewport: { width, height },
      deviceScaleFactor: width === 390 ? 2 : 1,
    });

    test('every screen, sheet and dialog is accessible and unclipped', async ({
      phone,
      page,
    }) => {
      test.setTimeout(600_000);
      async function look(name, text) {
        await phone.sees(text);
        await inspect(page, `build/screens/${label}/${name}.png`, hasLargeText);
      }

      await phone.open('/?sample=site');
      for (const visit of [
        visitTheDailyLoop,
        visitACrew,
        visitSetUp,
        visitReports,
        visitLongWork,
        visitSettings,
        visitExtremes,
        visitFaults,
      ]) {
        await visit(phone, look);
      }
    });
  });
}
