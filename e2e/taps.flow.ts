import {
  changeRate,
  closeSheet,
  createCrew,
  enterShift,
} from './support/steps';
import { expect, test } from './support/test';

test('six crews are closed out in 7 taps', async ({ phone }) => {
  await phone.open('/?sample=site');
  await phone.tap("Enter today's results");
  for (const [index, production] of [
    '790',
    '52',
    '95',
    '260',
    '36',
    '240',
  ].entries()) {
    await phone.sees(new RegExp(`crew ${index + 1} of 6`));
    await phone.type('Production', production);
    await phone.tap(index < 5 ? 'Save and next' : 'Save');
  }
  await phone.sees('Today · 6 of 6 entered', 'Today · 95 m · Above target');
  expect(phone.taps).toBe(7);
});

test('six crews are rained off in 4 taps', async ({ phone }) => {
  await phone.open('/?sample=site');
  await phone.tap('No work today');
  await phone.choose('Weather');
  await phone.press(phone.field('Paid hours'));
  await phone.type('Paid hours', '2');
  await phone.tap('Save');
  await phone.sees('Today · 6 of 6 entered', '−$1,440.00');
  expect(phone.taps).toBe(4);
});

test('an empty app has a priced six-line crew in 16 taps', async ({
  phone,
}) => {
  await phone.open();
  await phone.tap('Create crew', /^Kerb laying/);
  await phone.type('Revenue rate', '45');
  await phone.tap('Save', /^Targets incomplete/);
  const prices = [
    ['1', '70'],
    ['1', '5'],
    ['2', '48'],
    ['1', '39'],
    ['1.1', '10'],
    ['0.025', '160'],
  ];
  for (const [index, [quantity, rate]] of prices.entries()) {
    await phone.sees(new RegExp(`${index + 1} of 6$`));
    await phone.type('Quantity', quantity);
    await phone.doesNotSee('Enter a rate');
    await phone.press(phone.field('Rate'));
    await phone.type('Rate', rate);
    await phone.tap(index < 5 ? 'Save and next' : 'Save');
  }
  await phone.sees('70.00 m', '7.00 m/h');
  await phone.doesNotSee(/^Targets incomplete/);
  expect(phone.taps).toBe(16);
});

test('a rate rise reaches four crews in 5 taps, and no saved day', async ({
  phone,
}) => {
  await phone.open();
  await createCrew(phone);
  for (let copies = 0; copies < 3; copies += 1) {
    await enterShift(phone, { Production: '50' });
    await phone.tap('Edit crew', 'Duplicate crew');
    await phone.sees(/^Copy of/);
    await phone.tap('Save');
  }
  await phone.sees('8.00 m/h');
  await phone.tab('Reports');
  const before = await phone.receive('Export cost lines');
  await phone.tab('Crews');

  phone.taps = 0;
  await phone.tap(/Kerb north 2/, /^Excavator/);
  await phone.press(phone.field('Rate'));
  await phone.type('Rate', '150');
  await closeSheet(phone);
  await phone.sees('Excavator is still $120.00 in 3 other crews');
  await phone.tap('Apply to all');
  expect(phone.taps).toBe(5);

  await phone.tab('Crews');
  await expect(phone.text('9.00 m/h')).toHaveCount(4);
  await phone.tab('Reports');
  expect((await phone.receive('Export cost lines')).text).toBe(before.text);
});

test('a placeholder takes its last rate in one tap, or is dropped in one', async ({
  phone,
}) => {
  await phone.open('/?sample=site');
  await phone.tap(/Kerb north/);
  await changeRate(phone, 'Excavator', '125');
  await phone.tap('Back', 'New crew', /^Pipe laying/);
  await phone.type('Revenue rate', '100');
  await phone.tap(
    'Save',
    /^Targets incomplete/,
    'Use last rate: $125.00 per hour',
    'Save and next',
  );
  await phone.sees(/2 of 6$/);
  await phone.button('Not used').dblclick({ delay: 30 });
  await phone.sees(/3 of 6$/);
  await closeSheet(phone, 'Close');
  await phone.sees('12.50 m', 'Targets incomplete: 4 resources need a rate');
});

test('a typed figure is still there after a reload', async ({ phone }) => {
  await phone.open('/?sample=site');
  await phone.tap("Enter today's results");
  await phone.type('Production', '712.5');
  await phone.open('/?sample=site');
  await phone.sees('Unsaved result');
  await phone.tap("Enter today's results");
  await expect(phone.field('Production')).toHaveValue('712.5');
});
