import { screen } from '@testing-library/react-native';
import { buildDay, kerbCrew, UNPRICED } from '../../../../../test/builders';
import {
  button,
  daysAgo,
  fill,
  launch,
  press,
  renderApp,
  sees,
  tap,
} from '../../../../../test/renderApp';

const north = kerbCrew();
const field = label => screen.getByLabelText(label);

test('bad input gets its message, and the rest of the form is kept', async () => {
  await renderApp({ plans: [north] });
  await tap(/Kerb north/, 'Enter shift result');
  await fill({ Production: '85', 'Hours worked': '12' });
  await sees(
    'Break-even 88.00 m for 12 h (planned 80.00 m)',
    '−$90.00',
    'Below target',
  );

  for (const [bad, message, good] of [
    [
      { Date: daysAgo(-1) },
      'The date cannot be in the future',
      { Date: daysAgo(0) },
    ],
    [
      { Note: 'x'.repeat(501) },
      'Use at most 500 characters',
      { Note: '🚧'.repeat(500) },
    ],
  ]) {
    await fill(bad);
    await sees(message);
    expect(button('Save')).toBeDisabled();
    await fill(good);
    expect(button('Save')).toBeEnabled();
  }

  await tap(/^Changes for this day/, /^Excavator/);
  await fill({ Hours: '25' });
  await sees('Must be from 0 to 24');
  await tap('Close', 'Discard', 'Done', /^Lost time/);
  await fill({ 'Hours lost': '13' });
  await sees('Hours lost cannot be more than the 12 h worked');
  await tap('Close');
  expect(button('Save')).toBeDisabled();
  expect(field('Production')).toHaveDisplayValue('85');
});

test("a day's lines can be changed, added, switched off and reset, leaving the crew alone", async () => {
  const { store } = await renderApp({ plans: [north] });
  await tap(/Kerb north/, 'Enter shift result');
  await fill({ Production: '71' });
  await tap(/^Changes for this day/, /^Kerb layer/);
  await fill({ Quantity: '2' });
  await tap('Done', 'Add one-off line');
  await press('radio', 'Per day');
  await fill({ Description: 'Road saw', Rate: '85' });
  await tap('Done');
  await sees('+$45.00', 'Changed', 'One-off');

  await tap(/^Kerb layer/, 'Reset');
  await press('checkbox', 'Excavator');
  await fill({ 'Share of the day': '50' });
  await tap('Done');
  await sees('2 lines · 50% of the day');
  await tap('Save');
  await sees('Day saved: +1,487.50');
  expect(await store.listResources()).toEqual(north.resources);
});

test('moving a day onto a taken date asks first, and leaves one day', async () => {
  const days = [
    buildDay(north, daysAgo(0), { production: '50' }),
    buildDay(north, daysAgo(1), { production: '99' }),
  ];
  const { store } = await renderApp({ plans: [north], days });
  await tap(/Kerb north/, 'Enter shift result', 'Edit that day');
  await fill({ Date: daysAgo(1), 'Revenue rate': '50' });
  await tap('Save', 'Cancel');
  expect(await store.readDays({})).toEqual(days);
  await tap('Save', 'Replace');
  expect(await store.readDays({})).toMatchObject([
    { id: days[0].id, date: daysAgo(1), profit: -65000n },
  ]);
});

test("an Incomplete day takes the crew's present figures in one tap, and nothing else", async () => {
  const then = kerbCrew({}, [UNPRICED]);
  const now = {
    ...then,
    resources: then.resources.map(line => ({
      ...line,
      rate: '90',
      needsRate: false,
    })),
  };
  await renderApp({
    plans: [now],
    days: [buildDay(then, daysAgo(0), { production: '50' })],
  });
  await tap(/Kerb north/, 'History', /50 m in 10 h/, 'Edit day');
  await sees('Incomplete', '−$900.00');
  await tap("Use the crew's present figures", 'Save');
  await sees('−$990.00', '33 m under the planned 83 m');
  expect(screen.queryByText('Incomplete')).toBeNull();
});

test('a late entry says when the crew has changed since', async () => {
  await renderApp({
    plans: [
      kerbCrew({
        planChangedAt: new Date(`${daysAgo(1)}T23:30:00`).toISOString(),
      }),
    ],
  });
  await tap(/Kerb north/, 'Enter shift result');
  await fill({ Date: daysAgo(1) });
  expect(screen.queryByText(/has changed since/)).toBeNull();
  await fill({ Date: daysAgo(2) });
  await sees(/^The crew has changed since this date/);
});

test('no work spares crews with a result, and such a day can become a working one', async () => {
  const done = kerbCrew({ name: 'Done' });
  const { store } = await renderApp({
    plans: [north, done],
    days: [buildDay(done, daysAgo(0), { production: '90' })],
  });
  const northsDays = () => store.readDays({ crewIds: [north.crew.id] });
  await store.setDraft(
    `new/${north.crew.id}/${daysAgo(0)}`,
    '{"production":"4"}',
  );
  await tap('No work today');
  expect(screen.getByRole('checkbox', { name: 'Done' })).not.toBeChecked();
  await press('radio', 'Access');
  await tap('Save');
  expect(await northsDays()).toMatchObject([
    {
      isNoWork: true,
      hoursWorked: '0',
      lostTimeHours: '10',
      lostTimeCost: 120000n,
      lostReason: 'access',
    },
  ]);
  expect(await store.listDrafts()).toEqual({});

  await tap(/Kerb north/, 'Enter shift result', 'Edit that day');
  await fill({ Production: '5' });
  await fill({ Production: '0' });
  expect(field('Hours worked')).toHaveDisplayValue('0');
  await fill({ Production: '50' });
  await tap('Save');
  expect(await northsDays()).toMatchObject([
    { isNoWork: false, lostTimeHours: '0', lostReason: null, profit: -90000n },
  ]);
});

describe('the evening walk', () => {
  const [a, b, c] = ['A', 'B', 'C'].map(name => kerbCrew({ name }));
  const site = {
    plans: [a, b, c],
    days: [
      buildDay(a, daysAgo(0), { production: '1' }),
      buildDay(c, daysAgo(1), { production: '1' }),
    ],
  };

  test('is rebuilt for another date, and names it', async () => {
    const { store } = await renderApp(site);
    await tap("Enter today's results");
    await sees('B · crew 1 of 2');
    await fill({ Date: daysAgo(1) });
    await sees(/^A · crew 1 of 2 · \w+ \d+ \w+$/);
    await tap('Skip');
    await fill({ Production: '90' });
    await tap('Save');
    await sees('Today · 1 of 3 entered');
    expect(await store.listDays({ crewIds: [b.crew.id] })).toMatchObject([
      { date: daysAgo(1), production: '90' },
    ]);
  });

  test('keeps a typed figure with its own crew when the date changes', async () => {
    const { store } = await renderApp(site);
    await tap("Enter today's results");
    await fill({ Production: '77', Date: daysAgo(1) });
    await tap('Save and next');
    await sees(/^A · crew 2 of 2/);
    expect(field('Production')).toHaveDisplayValue('');
    expect(screen.queryByText('Enter the production')).toBeNull();
    expect(await store.listDays({ crewIds: [b.crew.id] })).toMatchObject([
      { date: daysAgo(1), production: '77' },
    ]);
    expect(await store.listDrafts()).toEqual({});
  });

  test('asks before it leaves a typed figure behind', async () => {
    const { store } = await renderApp(site);
    await tap("Enter today's results", 'Skip');
    await fill({ Production: '4', Date: daysAgo(1) });
    await tap('Keep editing');
    await sees('C · crew 2 of 2');
    await fill({ Date: daysAgo(1) });
    await tap('Discard');
    await sees(/^A · crew 1 of 2/);
    expect(await store.listDrafts()).toEqual({});
  });

  test('queries a figure over five times the usual, without blocking it', async () => {
    await renderApp(site);
    await tap("Enter today's results", 'Skip');
    await fill({ Production: '5' });
    expect(screen.queryByText(/Check this figure/)).toBeNull();
    await fill({ Production: '5.001' });
    await sees('Check this figure: a usual day is about 1 m');
    expect(button('Save')).toBeEnabled();
  });
});

test("a draft outlives the app, follows the crew's newer rates, and goes when discarded", async () => {
  const { device, store } = await renderApp({ plans: [north] });
  await tap(/Kerb north/, 'Enter shift result');
  await fill({ Production: '50', Date: daysAgo(2) });
  await tap(/^Changes for this day/, /^Excavator/);
  await fill({ Hours: '5' });
  await tap('Done', /^Kerb layer/);
  await fill({ Quantity: '2' });
  await tap('Done');
  screen.unmount();

  await store.saveResource({ ...north.resources[0], rate: '200' });
  await store.removeResource(north.resources[1].id, north.crew.updatedAt);
  await store.saveCrew({ ...north.crew, revenueRatePerUnit: '47' });
  await launch(device);
  await tap(/Kerb laying/, 'Enter shift result');
  expect(field('Date')).toHaveDisplayValue(daysAgo(0));
  await tap('Back', 'Back', /^Unsaved result/);
  expect(field('Date')).toHaveDisplayValue(daysAgo(2));
  await sees('+$600.00');
  await tap('Back', 'Keep editing', 'Back', 'Discard');
  expect(screen.queryByText('Unsaved result')).toBeNull();
  expect(await store.listDrafts()).toEqual({});
});
