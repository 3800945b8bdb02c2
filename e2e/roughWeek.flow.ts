import {
  changeRate,
  closeSheet,
  createCrew,
  enterShift,
  saveDay,
  SPEC_LINES,
} from './support/steps';
import { expect, test } from './support/test';

test('a rough week comes out as it does on paper', async ({ phone }) => {
  await phone.open();
  await createCrew(phone, { 'Crew name': 'Kerb south' }, [
    ['Plant', 'Digger', 'Per hour', '1', '120', { 'Standby rate': '55' }],
    [
      'Labour',
      'Labourer',
      'Per hour',
      '4',
      '42.5',
      { 'Overtime after': '8', 'Overtime rate': '63.75' },
    ],
    SPEC_LINES[2],
  ]);
  await test.step('overtime', () =>
    enterShift(phone, {
      Date: '2027-01-06',
      Production: '120',
      'Hours worked': '11.5',
    }));
  await createCrew(phone);

  await test.step('early off-hire', async () => {
    await phone.tap('Enter shift result');
    await phone.fill({ Date: '2027-01-04', Production: '26' });
    await phone.tap(/^Changes for this day/, /^Excavator/);
    await phone.fill({ Hours: '4' });
    await phone.tap('Done');
    await closeSheet(phone, 'Done');
    await saveDay(phone);
  });

  await test.step('dayworks, after a rate rise', async () => {
    await changeRate(phone, 'Kerb layer', '420');
    await phone.tap('Enter shift result');
    await phone.fill({ Production: '50' });
    await phone.tap(/^Other income/);
    await phone.fill({ Description: 'Dayworks', Amount: '1100' });
    await closeSheet(phone, 'Done');
    await saveDay(phone);
  });

  await test.step('a correction at the old rate', async () => {
    await phone.tap('History', /26 m in 10 h/, 'Edit day');
    await phone.fill({ Production: '62' });
    await saveDay(phone);
    await phone.sees(
      '+$180.00',
      '18 m under the planned 80 m',
      '−$540.00',
      'Excavator for 4 h',
      '+$720.00',
    );
  });

  await test.step('rain for all', async () => {
    await phone.tab('Crews');
    await phone.tap('No work today');
    await phone.choose('Weather');
    await phone.fill({ Date: '2027-01-05', 'Paid hours': '2' });
    await phone.sees('$1,950.00');
    await phone.tap('Save');
    await phone.sees(/^No work saved for 2 crews/);
  });

  await phone.tab('Reports');
  const { text } = await phone.receive('Export CSV');
  expect(
    text.replaceAll(',Kerb laying,m', '').split('\r\n').slice(1, -1),
  ).toEqual([
    // 4 × 120 + 3 × 400
    '2027-01-04,Kerb north,62,10,2790.00,1680.00,930.00,2610.00,180.00,56.00,true,',
    // 2 × 120 + 3 × 420, as it was entered after the rise
    '2027-01-05,Kerb north,0,2,0.00,1500.00,0.00,1500.00,-1500.00,50.00,false,',
    // 2 × 55 + 4 × 2 × 42.50
    '2027-01-05,Kerb south,0,2,0.00,450.00,0.00,450.00,-450.00,15.00,false,',
    // 11.5 × 120 + 4 × (8 × 42.50 + 3.5 × 63.75)
    '2027-01-06,Kerb south,120,11.5,5400.00,3632.50,1800.00,5432.50,-32.50,121.09,false,',
    // 10 × 120 + 3 × 420; break-even (2460 − 1100) ÷ 30
    '2027-01-07,Kerb north,50,10,3350.00,2460.00,750.00,3210.00,140.00,45.34,true,',
  ]);
});
