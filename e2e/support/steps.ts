import { expect } from '@playwright/test';
import Papa from 'papaparse';
import type { Phone } from './phone';

export const SPEC_LINES = [
  ['Plant', 'Excavator', 'Per hour', '1', '120'],
  ['Labour', 'Kerb layer', 'Per day', '3', '400'],
  ['Material', 'Kerb units', 'Per unit', '1', '15'],
];

export async function closeSheet(phone: Phone, button = 'Save') {
  await phone.tap(button);
  await expect(phone.page.locator('[role=dialog]')).toHaveCount(0);
}

export async function addResource(
  phone: Phone,
  [category, description, basis, quantity, rate, more = null],
) {
  await phone.tap('Add resource');
  await phone.type('Description', description);
  await phone.choose(category);
  await phone.choose(basis);
  await phone.fill({ ...(quantity && { Quantity: quantity }), Rate: rate });
  if (more) {
    await phone.tap('More options');
    await phone.fill(more);
  }
  await closeSheet(phone);
}

/** A crew with only the given lines, left open on Crew detail. */
export async function createCrew(
  phone: Phone,
  fields = {},
  lines = SPEC_LINES,
) {
  await phone.tab('Crews');
  await phone.tap('New crew');
  await phone.fill({ 'Search operations': 'my own' });
  await phone.tap(/^Other operation/);
  await phone.fill({
    'Operation name': 'Kerb laying',
    'Crew name': 'Kerb north',
    'Revenue rate': '45',
    Unit: 'm',
    ...fields,
  });
  await phone.tap('Save');
  await phone.button('Add resource').waitFor();
  for (const line of lines) {
    await addResource(phone, line);
  }
}

export async function saveDay(phone: Phone) {
  await phone.tap('Save');
  await expect(phone.field('Production')).toHaveCount(0);
}

export async function enterShift(phone: Phone, fields) {
  await phone.tap('Enter shift result');
  await phone.fill(fields);
  await saveDay(phone);
}

export async function changeRate(
  phone: Phone,
  description: string,
  rate: string,
) {
  await phone.tap(new RegExp(`^${description}`));
  await phone.fill({ Rate: rate });
  await closeSheet(phone);
}

export function parseCsv(text: string) {
  return Papa.parse<Record<string, string>>(text, {
    header: true,
    skipEmptyLines: true,
  }).data;
}

export function sumColumn(rows, column) {
  return rows.reduce(
    (sum, row) => sum + BigInt(row[column].replace(/[.,]/, '')),
    0n,
  );
}

/** Changes the database behind the app's back. */
export async function runSql({ page }: Phone, sql: string) {
  await page.evaluate(async statement => {
    const { callWorker } = await import('/standIns/callWorker.ts');
    await callWorker('execute', '/levelpeg.db', statement, []);
  }, sql);
}

/** Holds long work up after its first window of days. Resolves to the function that lets it go on. */
export async function holdLongWork({ page }: Phone) {
  await page.evaluate(() => {
    const { postMessage } = Worker.prototype;
    let windows = 0;
    const released = new Promise(resolve => (globalThis.release = resolve));
    Worker.prototype.postMessage = async function (call) {
      if (/snapshot/.test(call.args[1]) && ++windows > 1) {
        Worker.prototype.postMessage = postMessage;
        await released;
      }
      postMessage.call(this, call);
    };
  });
  return () =>
    Promise.all([
      page.waitForEvent('download'),
      page.evaluate(() => globalThis.release()),
    ]);
}
