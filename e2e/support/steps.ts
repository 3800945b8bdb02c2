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

/** Marks the stored database as a far later format, behind the app's back. */
export async function makeDatabaseNewer({ page }: Phone, area: string) {
  await page.route('**/blank', route =>
    route.fulfill({
      contentType: 'text/html',
      body: '<link rel="icon" href="data:,">',
    }),
  );
  await page.goto('/blank');
  await expect(() =>
    page.evaluate(async name => {
      const POOL_HEADER = 4096;
      const USER_VERSION_LOW_BYTE = 63;
      const pool = await (
        await navigator.storage.getDirectory()
      ).getDirectoryHandle(name);
      for await (const handle of (
        await pool.getDirectoryHandle('.opaque')
      ).values()) {
        if (
          (await (await handle.getFile()).slice(0, 13).text()) ===
          '/levelpeg.db\0'
        ) {
          const file = await handle.createWritable({ keepExistingData: true });
          await file.write({
            type: 'write',
            position: POOL_HEADER + USER_VERSION_LOW_BYTE,
            data: new Uint8Array([99]),
          });
          await file.close();
        }
      }
    }, area),
  ).toPass();
}
