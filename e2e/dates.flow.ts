import { createCrew, enterShift, parseCsv } from './support/steps';
import { expect, setClock, test } from './support/test';

const MOMENTS = [
  ['Pacific/Auckland', '2027-01-04T00:30+13:00', '2027-01-04_2027-01-10'],
  ['Pacific/Auckland', '2027-01-10T23:30+13:00', '2027-01-04_2027-01-10'],
  ['America/Los_Angeles', '2027-01-04T00:30-08:00', '2027-01-04_2027-01-10'],
  ['America/Los_Angeles', '2027-01-10T23:30-08:00', '2027-01-04_2027-01-10'],
  // The ends of a 25-hour day and of a 23-hour one.
  ['Pacific/Auckland', '2027-04-04T23:30+12:00', '2027-03-29_2027-04-04'],
  ['America/Los_Angeles', '2027-03-14T23:30-07:00', '2027-03-08_2027-03-14'],
];

for (const [timezoneId, instant, week] of MOMENTS) {
  test.describe(() => {
    test.use({ timezoneId });

    test(`a day saved at ${instant} in ${timezoneId} has the local date`, async ({
      phone,
      page,
    }) => {
      await setClock(page, instant);
      await phone.open();
      await createCrew(phone, {}, []);
      await enterShift(phone, { Production: '1' });
      await phone.tab('Reports');
      const { name, text } = await phone.receive('Export CSV');
      expect([name, parseCsv(text)[0].date]).toEqual([
        `crew-profit_${week}.csv`,
        instant.slice(0, 10),
      ]);
    });
  });
}

test('today is read again when the app returns to the front, across a clock change', async ({
  phone,
  page,
}) => {
  await setClock(page, '2027-03-27T23:30Z');
  await phone.open();
  await phone.sees('Saturday 27 March');
  await setClock(page, '2027-03-28T23:30Z');
  await page.evaluate(() =>
    document.dispatchEvent(new Event('visibilitychange')),
  );
  await phone.sees('Monday 29 March');
});

test.describe(() => {
  test.use({ locale: 'de-DE' });

  test('a German phone reads and shows figures its own way', async ({
    phone,
  }) => {
    await phone.open();
    await createCrew(phone, {
      'Revenue rate': '45,125',
      'Currency symbol': '€',
    });
    await phone.sees('2.400,00 €', '30,125 €/m', '7,97 m/h');
    await phone.tap('Edit crew');
    await expect(phone.field('Revenue rate')).toHaveValue('45,125');
  });
});
