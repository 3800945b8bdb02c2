import published from '../test/cases/published.json';
import {
  addResource,
  changeRate,
  createCrew,
  enterShift,
  parseCsv,
  saveDay,
  SPEC_LINES,
} from './support/steps';
import { expect, test } from './support/test';

const RED = 'rgb(185, 28, 28)';

const CHECKS = {
  async 'empty start'(phone) {
    await phone.sees('No crews yet');
    await phone.tab('Reports');
    await phone.sees('Nothing to export');
    await expect(phone.button('Export CSV')).toBeDisabled();
  },

  async 'create crew'(phone) {
    await phone.tab('Crews');
    await phone.tap('Create crew', /^Kerb laying/);
    await phone.fill({ 'Revenue rate': '45', 'Shift length': '10' });
    await phone.tap('Save');
    await phone.sees('Targets incomplete: 6 resources need a rate');
    await expect(phone.text('needs rate')).toHaveCount(6);
  },

  async 'break-even figures'(phone) {
    for (const line of SPEC_LINES) {
      await addResource(phone, line);
    }
    await phone.sees('$2,400.00', '$30.00/m', '80.00 m', '8.00 m/h');
  },

  async 'remove resource'(phone) {
    await phone.swipeLeft(phone.button(/^Excavator/));
    await phone.tap('Remove');
    await phone.sees('Fixed daily cost$1,200.00', '4.00 m/h');
    await phone.tap('Undo');
    await phone.sees('Fixed daily cost$2,400.00', '8.00 m/h');
  },

  async 'loss day'(phone) {
    await phone.tap('Enter shift result');
    await phone.fill({ Production: '50', 'Hours worked': '10' });
    await phone.sees('$2,250.00', '$3,150.00', 'Below target');
    await expect(phone.text('−$900.00')).toHaveCSS('color', RED);
    await saveDay(phone);
    await phone.sees('Day saved: −900.00');
  },

  async 'snapshot kept'(phone) {
    await changeRate(phone, 'Kerb layer 3', '450');
    await phone.sees('$2,550.00');
    await phone.tap('History');
    await expect(phone.button(/^Thu 7 Jan 50 m/)).toContainText('−$900.00');
    await phone.tap('Back');
  },

  async unprofitable(phone) {
    await changeRate(phone, 'Kerb units 1', '50');
    await phone.sees('Unprofitable at any output: unit costs exceed rate');
    await phone.doesNotSee(/m\/h/);
  },

  async 'same-date clash'(phone) {
    await phone.tap('Enter shift result');
    await phone.fill({ Production: '60' });
    await phone.tap('Save');
    await phone.sees('Replace existing result for this date?');
    await phone.tap('Replace', 'History');
    await expect(phone.button(/ m in 10 h/)).toHaveText([/60 m in 10 h/]);
  },

  async 'note in export'(phone) {
    await phone.tap(/60 m in 10 h/);
    await phone.fill({ Note: 'Rain, then a "late" truck' });
    await phone.tap('Save note');
    await phone.button('Edit day').waitFor();
    await phone.tab('Reports');
    const { name, text } = await phone.receive('Export CSV');
    expect(name).toBe('crew-profit_2027-01-04_2027-01-10.csv');
    expect(text.split('\r\n').slice(1)).toEqual([
      '2027-01-07,Kerb laying,Kerb laying,m,60,10,2700.00,2550.00,3000.00,5550.00,-2850.00,,,"Rain, then a ""late"" truck"',
      '',
    ]);
  },
};

for (const isOffline of [false, true]) {
  test(`the acceptance checks pass ${isOffline ? 'with the network cut' : 'online'}`, async ({
    phone,
    context,
  }) => {
    const hosts = new Set();
    context.on('request', request =>
      hosts.add(new URL(request.url()).hostname),
    );
    await phone.open();
    await context.setOffline(isOffline);

    for (const [name, check] of Object.entries(CHECKS)) {
      await test.step(name, () => check(phone));
    }
    expect([...hosts]).toEqual(['localhost']);
  });
}

test('a published crew goes in through the screens and, after a reload, out through the CSV', async ({
  phone,
}) => {
  const { crew, header, day, result } = published.cases.find(
    ({ name }) => name === 'br-sicro-dry-macadam',
  );
  const label = code => code[0].toUpperCase() + code.slice(1).replace('_', ' ');
  await phone.open();
  await createCrew(
    phone,
    {
      'Operation name': 'Macadam base',
      'Revenue rate': crew.revenueRate,
      Unit: crew.unit,
      'Shift length': crew.shiftHours,
      'Currency symbol': 'R$',
    },
    crew.lines.map(line => [
      label(line.category),
      line.description,
      label(line.basis),
      line.quantity,
      line.rate,
    ]),
  );
  await phone.sees(
    `R$${header.fixedDailyCost}`,
    `R$${header.marginPerUnit}/m³`,
    `${header.breakEvenUnits} m³`,
  );
  await enterShift(phone, { Production: day.production });

  await phone.open();
  await phone.tab('Reports');
  expect(parseCsv((await phone.receive('Export CSV')).text)).toMatchObject([
    {
      unit: 'm³',
      revenue: result.revenue,
      fixed_cost: result.fixedCost,
      variable_cost: result.variableCost,
      total_cost: result.totalCost,
      profit: result.profit,
      break_even_units: result.breakEvenUnits,
    },
  ]);
});

test('two quick removals are each undone into their place, and Undo then lapses', async ({
  phone,
  page,
}) => {
  await phone.open('/?sample=site');
  await phone.tap(/Subbase/);
  const lines = phone.button(/ × /);
  await expect(lines).toHaveCount(5);
  const before = await lines.allTextContents();

  await phone.swipeLeft(phone.button(/^Grader/));
  const { x, y } = await phone.button(/^Roller/).boundingBox();
  await page.mouse.move(x + 300, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 150, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(phone.button('Remove')).toHaveCount(2);

  for (const [name, counts] of [
    ['Remove', [4, 3]],
    ['Undo', [4, 5]],
  ] as const) {
    for (const count of counts) {
      await phone.button(name).first().click();
      await expect(lines).toHaveCount(count);
    }
  }
  await expect(lines).toHaveText(before);

  await phone.tap(/^Grader/, 'Remove');
  await phone.sees('Undo');
  await phone.doesNotSee('Undo');
  await expect(lines).toHaveCount(4);
});

test('the sample never touches what was typed, and a second tab says why it cannot open', async ({
  phone,
  context,
}) => {
  await phone.open();
  await createCrew(phone, { 'Crew name': 'Mine' }, []);
  await phone.open('/?sample=site');
  await phone.sees('Today · 0 of 6 entered');

  await phone.open();
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText(/open in another tab/)).toBeVisible();
  await phone.sees('Mine', 'Today · 0 of 1 entered');
});
