import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildDay, kerbCrew } from '../../../../test/builders';
import {
  button,
  daysAgo,
  fill,
  press,
  renderApp,
  sees,
  settle,
  tap,
} from '../../../../test/renderApp';
import { AT_REST_MS } from '../../../shared/ui/hooks/useReadAhead';

const north = kerbCrew();
const dayOn = (date, note = '') =>
  buildDay(north, date, { production: '50', note });
const rest = () =>
  act(() => new Promise(resolve => setTimeout(resolve, 2.5 * AT_REST_MS)));

test('Crew detail and History have their figures in their first frame', async () => {
  await renderApp({ plans: [north], days: [dayOn(daysAgo(1))] });
  await sees('Kerb north');

  fireEvent.press(button(/Kerb north/));
  expect(screen.getByText('$2,400.00')).toBeOnTheScreen();
  await rest();

  fireEvent.press(button('History'));
  expect(screen.getByText('0 of 1 day')).toBeOnTheScreen();
  await settle();
});

test('what was read ahead gives way to a later write', async () => {
  await renderApp({ plans: [north] });
  await rest();
  await tap(/Kerb north/);
  await rest();

  await tap('Enter shift result');
  await fill({ Production: '90' });
  await tap('Save', 'History');
  await sees('1 of 1 day');

  await tap('Back', /^Excavator/);
  await fill({ Rate: '150' });
  await tap('Save', 'Back', /Kerb north/);
  await sees('$2,700.00');

  await tap('Back');
  await press('tab', 'Reports');
  await sees('$4,050.00');
});

test('a long list keeps its length after a write, and starts short for a new range', async () => {
  const days = Array.from({ length: 8 }, (_, age) =>
    dayOn(daysAgo(age), `Note ${age}`),
  );
  await renderApp({ plans: [north], days });
  await press('tab', 'Reports');
  await press('radio', 'All time');
  await tap('More notes', /Note 7/);
  await fill({ Note: 'Note mended' });
  await tap('Save note', 'Back');
  await sees('Note mended');

  await fill({ From: daysAgo(6) });
  expect(screen.getAllByText(/^Note \d/)).toHaveLength(5);
});

test.each([[['Enter shift result']], [['Back', "Enter today's results"]]])(
  'a line put back after %j counts in the day',
  async path => {
    const { store } = await renderApp({ plans: [north] });
    // This clock stands still while a slow machine renders, so Undo does not lapse.
    jest.useFakeTimers({
      advanceTimers: 1,
      doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'],
    });
    await tap(/Kerb north/, /^Excavator/, 'Remove', ...path, 'Undo');
    await fill({ Production: '50' });
    await tap('Save');
    jest.useRealTimers();
    expect(await store.listDays({})).toMatchObject([{ fixedCost: 240000n }]);
  },
);

test('an export holds a day that the report on show has yet to load', async () => {
  const { exporter } = await renderApp({
    plans: [north],
    days: [dayOn(daysAgo(1))],
  });
  await press('tab', 'Reports');
  await press('radio', 'All time');
  await press('tab', 'Crews');
  await tap(/Kerb north/, 'Enter shift result');
  await fill({ Date: daysAgo(9), Production: '90' });
  await tap('Save', 'Back');

  fireEvent.press(screen.getByRole('tab', { name: 'Reports' }));
  fireEvent.press(button('Export CSV'));
  await settle();
  expect(exporter.files[0].text).toContain(daysAgo(9));
});
