import { expect, test } from './support/test';

// A window as short as the room that a small phone leaves above its keyboard.
const ABOVE_A_KEYBOARD = { width: 375, height: 400 };

async function expectInReach(...parts) {
  for (const part of parts) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
}

test('in little room the field, its message, the live figure and Save are all in reach', async ({
  phone,
  page,
}) => {
  await phone.open('/?sample=site');
  await phone.tap(/Kerb north/, 'Enter shift result');
  await phone.fill({ Production: '50', 'Hours worked': '12' });
  await page.setViewportSize(ABOVE_A_KEYBOARD);
  await expectInReach(
    phone.field('Hours worked'),
    phone.text('−$1,140.00'),
    phone.button('Save'),
  );
  await phone.fill({ 'Hours worked': '25' });
  await expectInReach(
    phone.field('Hours worked'),
    phone.text('Must be from 0 to 24'),
  );

  await phone.tap('Back', 'Discard', /^Excavator/);
  await phone.fill({ Rate: '150' });
  await expectInReach(
    phone.field('Rate'),
    phone.text('Needs 10.00 m more a day'),
    phone.button('Save'),
  );
  await phone.fill({ Rate: '-1' });
  await expectInReach(phone.field('Rate'), phone.text('Cannot be negative'));
});

test('the focus stays inside a sheet and inside a dialog', async ({
  phone,
  page,
}) => {
  async function expectFocusKeptIn(name) {
    for (let presses = 0; presses < 20; presses += 1) {
      await page.keyboard.press('Tab');
      await expect(
        page.locator(`:focus:not([role=dialog][aria-label="${name}"] *)`),
      ).toHaveCount(0);
    }
  }
  await phone.open('/?sample=site');
  await phone.tap(/Kerb north/, 'Add resource');
  await phone.type('Description', 'Pump');
  await expectFocusKeptIn('Add resource');
  await phone.tap('Close');
  await expectFocusKeptIn('Discard changes?');
});
