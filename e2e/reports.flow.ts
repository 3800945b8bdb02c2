import { parseCsv, saveDay, sumColumn } from './support/steps';
import { expect, test } from './support/test';

const dollars = cents =>
  `$${(Number(cents) / 100).toLocaleString('en-US', { minimumFractionDigits: 2 })}`;

test("the sample site's two files add up to the screen", async ({ phone }) => {
  await phone.open('/?sample=site');
  await phone.tab('Reports');
  await phone.choose('All time');
  const [days, lines] = [
    await phone.receive('Export CSV'),
    await phone.receive('Export cost lines'),
  ];
  expect([days.name, lines.name]).toEqual([
    'crew-profit_2026-11-12_2027-01-07.csv',
    'crew-cost-lines_2026-11-12_2027-01-07.csv',
  ]);

  const rows = parseCsv(days.text);
  const costs = parseCsv(lines.text).filter(
    line => line.category !== 'other_income',
  );
  expect(rows).toHaveLength(6 * 40 - 1);
  expect(sumColumn(costs, 'amount')).toBe(sumColumn(rows, 'total_cost'));
  await phone.sees(
    dollars(sumColumn(rows, 'revenue')),
    dollars(sumColumn(rows, 'total_cost')),
    `+${dollars(sumColumn(rows, 'profit'))}`,
    dollars(
      sumColumn(
        costs.filter(line => line.category === 'labour'),
        'amount',
      ),
    ),
  );
});

test('the range, the crews and the settings shape the file', async ({
  phone,
}) => {
  await phone.open('/?sample=site');
  await phone.tap(/Drainage/, 'Edit crew', 'Remove crew', 'Archive');
  await phone.sees('Drainage archived');
  await phone.tab('Settings');
  await phone.choose('Semicolon');
  await phone.choose('Sun');
  await phone.tab('Reports');
  await phone.tap('All crews');
  await phone.tick('Drainage');
  await phone.tap('Done');

  const { name, text } = await phone.receive('Export CSV');
  expect(name).toBe('crew-profit_2027-01-03_2027-01-09.csv');
  expect(text.match(/^[\d-]+;\w+/gm)).toEqual([
    '2027-01-04;Drainage',
    '2027-01-05;Drainage',
    '2027-01-06;Drainage',
  ]);

  await phone.tap(/^Drainage Archived/);
  await phone.sees('Profit to date');
  await phone.tap('Back');
  await phone.fill({ To: '2027-01-01' });
  await phone.sees('To cannot be before From', 'Nothing to export');
  await expect(phone.button('Export CSV')).toBeDisabled();
});

test('a gap opens the form that mends it', async ({ phone }) => {
  await phone.open('/?sample=site');
  await phone.tab('Reports');
  await phone.choose('Last week');
  await phone.tap('Subbase Thu 31 Dec No result');
  await phone.type('Production', '240');
  await saveDay(phone);
  await expect(phone.button(/^Subbase.*days on target/)).toContainText(
    'of 5 days',
  );
  await phone.doesNotSee('Gaps');
});

test('History pages back to the first day', async ({ phone, page }) => {
  await phone.open('/?sample=site');
  await phone.tap(/Kerb north/, 'History');
  await phone.text('This week').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 900);
    await expect(phone.text('Thu 12 Nov')).toBeInViewport({ timeout: 300 });
  }).toPass();
});
