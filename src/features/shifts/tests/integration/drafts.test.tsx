import { screen } from '@testing-library/react-native';
import { kerbCrew } from '../../../../../test/builders';
import {
  daysAgo,
  fill,
  launch,
  renderApp,
  sees,
  tap,
} from '../../../../../test/renderApp';

const field = label => screen.getByLabelText(label);

describe.each([
  ['Shift result', [/to break even/, 'Enter shift result']],
  ['the walk', ["Enter today's results"]],
])('moving %s to a date with an unsaved result', (_form, path) => {
  let store;
  beforeEach(async () => {
    const app = await renderApp({ plans: [kerbCrew()] });
    store = app.store;
    await tap(...path);
    await fill({ Date: daysAgo(3), Production: '700', Note: 'Sunday' });
    screen.unmount();
    await launch(app.device);
    await tap(...path);
  });

  test('resumes it', async () => {
    await fill({ Date: daysAgo(3), 'Hours worked': '9' });
    await tap('Save');
    expect(await store.listDays({})).toMatchObject([
      { date: daysAgo(3), production: '700', note: 'Sunday', hoursWorked: '9' },
    ]);
  });

  test('asks before either one is lost', async () => {
    await fill({ Production: '80', Date: daysAgo(3) });
    await sees(/^That date has an unsaved result/);
    await tap('Keep editing');
    expect(field('Date')).toHaveDisplayValue(daysAgo(0));
    expect(field('Production')).toHaveDisplayValue('80');

    await fill({ Date: daysAgo(3) });
    await tap('Discard', 'Save');
    expect(await store.listDays({})).toMatchObject([
      { date: daysAgo(3), production: '700', note: 'Sunday' },
    ]);
    expect(await store.listDrafts()).toEqual({});
  });
});
