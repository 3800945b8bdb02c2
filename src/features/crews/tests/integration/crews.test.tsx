import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildDay,
  buildPlan,
  kerbCrew,
  savePlans,
  UNPRICED,
} from '../../../../../test/builders';
import { nodeDevice } from '../../../../../test/nodeDevice';
import {
  button,
  daysAgo,
  fill,
  press,
  renderApp,
  sees,
  settle,
  tap,
} from '../../../../../test/renderApp';
import { createCrew } from '../../application/saveCrews';
import { saveLine } from '../../application/saveLines';

test('a new crew starts from the settings, and a double tap saves it once', async () => {
  const { store } = await renderApp({
    settings: { currency: '£', defaultShiftHours: '8.5' },
  });
  await tap('Create crew', /^Bulk excavation/);
  expect(button('Save')).toBeDisabled();
  expect(screen.queryByText('Enter a revenue rate')).toBeNull();

  await fill({ 'Revenue rate': '0' });
  await sees('Must be more than 0');
  await fill({ 'Revenue rate': '8,125' });
  await tap('8.125', 'Use CY');
  const save = button('Save');
  fireEvent.press(save);
  fireEvent.press(save);
  await settle();

  expect(screen.queryByText(/Could not save/)).toBeNull();
  expect(await store.listCrews()).toMatchObject([
    {
      name: 'Bulk excavation',
      revenueRatePerUnit: '8.125',
      unit: 'CY',
      currency: '£',
      shiftHours: '8.5',
    },
  ]);
});

test('a crew with days is archived, keeps its name, and can be brought back', async () => {
  const north = kerbCrew();
  await renderApp({
    plans: [north],
    days: [buildDay(north, daysAgo(1), { production: '50' })],
  });
  await tap(/Kerb north/, 'Edit crew');
  expect(screen.queryByLabelText('Unit')).toBeNull();
  await tap('Remove crew', 'Archive', 'Create crew', /^Bulk excavation/);
  await fill({ 'Crew name': ' KERB north ', 'Revenue rate': '8' });
  await sees(/^An archived crew has this name/);
  expect(button('Save')).toBeDisabled();

  await tap('Back', 'Discard', 'Back');
  await press('tab', 'Settings');
  await tap('Archived crews', /Bring back/, 'Back');
  await press('tab', 'Crews');
  await sees('8.00 m/h', '−$900.00');
});

test('a duplicate has the lines and none of the days', async () => {
  const north = kerbCrew();
  await renderApp({
    plans: [north],
    days: [buildDay(north, daysAgo(1), { production: '50' })],
  });
  await tap(/Kerb north/, 'Edit crew', 'Duplicate crew', 'Save');
  await sees('Kerb north 2', '80.00 m');
  await tap('History');
  await sees('No shifts recorded');
});

test.each([
  ['10', '94.12 m · 9.42 m/h'],
  ['70', 'Out of reach'],
])(
  'a profit target of %s shows beside the break-even',
  async (percent, output) => {
    await renderApp({ plans: [kerbCrew()] });
    await tap(/Kerb north/, 'Edit crew');
    await fill({ 'Profit target': percent });
    await tap('Save');
    await sees(output, '80.00 m');
  },
);

test('the sheet says what a line does, and refuses half an overtime rule or too large a cost', async () => {
  await renderApp({ plans: [kerbCrew()] });
  await tap(/Kerb north/, 'Add resource');
  await press('radio', 'Material');
  await fill({ Description: 'Extra', Rate: '30' });
  await sees('Makes the crew unprofitable');

  await press('radio', 'Labour');
  await sees('Needs 10.00 m more a day');
  await tap('More options');
  await fill({ 'Overtime after': '8' });
  await sees('Enter the overtime rate, or clear its hours');
  expect(button('Save')).toBeDisabled();
  await fill({ 'Overtime rate': '45' });
  await sees('Needs 11.00 m more a day');

  await fill({ Quantity: '999999', Rate: '999999' });
  await sees(/above 999,999,999,999.99/);
  expect(button('Save')).toBeDisabled();

  await press('radio', 'Subcontractor');
  await press('radio', 'Lump sum per day');
  await fill({ Rate: '600' });
  expect(screen.queryByLabelText('Quantity')).toBeNull();
  await tap('Save');
  await sees('$3,000.00');
});

test('a typed rate of 0 clears "needs rate"', async () => {
  await renderApp({ plans: [kerbCrew({}, [UNPRICED])] });
  await tap(/Kerb north/, 'Targets incomplete: 1 resource needs a rate');
  expect(button('Save')).toBeDisabled();
  await fill({ Rate: '0' });
  await tap('Save');
  await sees('1 × $0.00 per day');
  expect(screen.queryByText(/Targets incomplete/)).toBeNull();
});

test('rates are offered only from the same currency and, per unit, the same unit', async () => {
  const other = (name, terms, basis) =>
    buildPlan({ name, ...terms }, [
      ['material', `Sand ${name}`, '1', '9', basis],
    ]);
  await renderApp({
    plans: [
      kerbCrew(),
      other('A', { currency: '€' }, 'per_day'),
      other('B', { unit: 't' }, 'per_unit'),
      other('C', { unit: 't' }, 'per_day'),
    ],
  });
  await tap(/Kerb north/, 'Add resource');
  await fill({ Description: 'san' });
  expect(screen.getByLabelText('Rate')).toHaveDisplayValue('');
  await tap(/^Sand/, 'Save');
  await sees('Sand C', '1 × $9.00 per day');
});

test('shared targets hold no money, and leave out crews that have none to give', async () => {
  const { exporter } = await renderApp({
    plans: [
      kerbCrew(),
      kerbCrew({ name: 'New' }, [UNPRICED]),
      kerbCrew({ name: 'Poor', revenueRatePerUnit: '15' }),
    ],
  });
  await tap('Share targets');
  expect(exporter.messages).toEqual([
    expect.stringMatching(
      /^Minimum targets for .+\n\nKerb north: 80.00 m in 10 h \(8.00 m\/h\)$/,
    ),
  ]);
  await sees(
    'Left out of shared targets: New (targets incomplete), Poor (no target)',
  );
});

test("today's profit is given for each currency, and marked when Incomplete", async () => {
  const plans = [
    kerbCrew(),
    kerbCrew({ name: 'South' }),
    kerbCrew({ name: 'Euro', currency: '€' }, [UNPRICED]),
  ];
  await renderApp({
    plans,
    days: plans.map(plan => buildDay(plan, daysAgo(0), { production: '90' })),
  });
  await sees('Today · 3 of 3 entered');
  expect(screen.getAllByText('+$600.00')).toHaveLength(2);
  expect(screen.getAllByText('+€300.00')).toHaveLength(3);
  expect(screen.getAllByText('Incomplete')).toHaveLength(3);
});

test('the 251st line and the 1,001st crew are refused', async () => {
  const device = nodeDevice();
  const store = await device.vault.open();
  await device.sql('PRAGMA synchronous = OFF');
  const full = buildPlan({}, Array(250).fill(UNPRICED));
  await savePlans(
    store,
    full,
    ...Array.from({ length: 999 }, (_, index) =>
      buildPlan({ name: `Crew ${index}` }, []),
    ),
  );

  await expect(saveLine(store, full, full.resources[0])).rejects.toThrow(
    'up to 250 resources',
  );
  await expect(
    saveLine(store, full, full.resources[0], full.resources[0]),
  ).resolves.toBeDefined();
  await expect(
    createCrew(store, { ...full.crew, name: 'One more' }, []),
  ).rejects.toThrow('up to 1,000 crews');
});
