import { fill, press, renderApp, sees } from '../../../../../test/renderApp';

test('a setting is saved as it is typed, but not on the way to a bad value', async () => {
  const { store } = await renderApp();
  await press('tab', 'Settings');
  await fill({ 'Currency symbol': ' kr ', 'Shift length': '2' });
  await fill({ 'Shift length': '25' });
  await sees('Must be from 1 to 24');
  expect(await store.getSettings()).toMatchObject({
    currency: 'kr',
    defaultShiftHours: '10',
  });
});
