import fc from 'fast-check';
import Papa from 'papaparse';
import {
  crewTerms,
  dayEvents,
  dayFrom,
  lineSpecs,
} from '../../../../../test/arbitraries';
import { exportBoth } from '../../../../../test/backups';
import {
  buildDay,
  buildPlan,
  kerbCrew,
  savePlans,
  UNPRICED,
} from '../../../../../test/builders';
import { createFakeExporter } from '../../../../../test/fakeExporter';
import { nodeDevice } from '../../../../../test/nodeDevice';
import { startSession } from '../../../../shared/application/session';
import { plusDays } from '../../../../shared/domain/dates';
import { exportDays } from '../../application/exportReport';
import { loadReport } from '../../application/loadReport';

const TODAY = '2027-01-07';
const WEEK = { from: '2027-01-04', to: '2027-01-10', currency: '$' };
const sum = (rows, amountOf) =>
  rows.reduce((total, row) => total + amountOf(row), 0n);

test('every breakdown and both files add up to the totals, in one currency', async () => {
  const store = await nodeDevice().vault.open();
  const names = [
    '=Alpha',
    'Bravo, "the best"',
    'Crew 2',
    'Crew 10',
    'Écho; nuit',
  ];
  const plans = fc
    .sample(fc.tuple(crewTerms, lineSpecs), names.length)
    .map(([terms, lines], index) =>
      buildPlan(
        {
          ...terms,
          name: names[index],
          currency: index % 3 ? '$' : '€',
          unit: 'm³',
          archived: index === 1,
        },
        lines,
      ),
    );
  const ago = fc
    .oneof(fc.nat(12), fc.nat(200), fc.nat(2500))
    .map(count => plusDays(TODAY, -count));
  await savePlans(store, ...plans);
  await store.saveDay(
    ...fc
      .sample(fc.tuple(fc.constantFrom(...plans), ago, dayEvents), 220)
      .map(args => dayFrom(...args)),
  );
  const saved = await store.readDays({});
  const rankOf = day => plans.findIndex(({ crew }) => crew.id === day.crewId);

  const choice = fc.record({
    range: fc.oneof(
      fc.constantFrom('This week', 'Last month', 'All time'),
      fc.tuple(ago, ago).map(ends => ({ from: ends.sort()[0], to: ends[1] })),
    ),
    crewIds: fc.option(
      fc.subarray(
        plans.map(({ crew }) => crew.id),
        { minLength: 1 },
      ),
      { nil: undefined, freq: 2 },
    ),
    currency: fc.constantFrom('$', '€'),
  });

  await fc.assert(
    fc.asyncProperty(
      choice,
      fc.nat(6),
      fc.boolean(),
      async (chosen, weekStartsOn, isSemicolon) => {
        await store.setSettings({
          csvFormat: isSemicolon ? 'semicolon' : 'comma',
        });
        const { filter, totals, bars, crews, costs, lostTime } =
          await loadReport(store, chosen, { today: TODAY, weekStartsOn });
        const days = saved
          .filter(
            day =>
              day.date >= filter.from &&
              day.date <= filter.to &&
              day.currency === filter.currency &&
              (chosen.crewIds?.includes(day.crewId) ?? true),
          )
          .sort(
            (a, b) => a.date.localeCompare(b.date) || rankOf(a) - rankOf(b),
          );

        for (const parts of [days, bars, crews]) {
          expect([
            sum(parts, part => part.revenue),
            sum(parts, part => part.totalCost),
          ]).toEqual([totals.revenue, totals.totalCost]);
        }
        expect(sum(costs, cost => cost.amount)).toBe(totals.totalCost);
        expect(sum(lostTime, lost => lost.cost)).toBe(
          sum(days, day => day.lostTimeCost),
        );

        const [rows, lines] = (await exportBoth(store, filter)).map(
          ({ text }) =>
            Papa.parse(text, {
              header: true,
              delimiter: isSemicolon ? ';' : ',',
              newline: '\r\n',
              skipEmptyLines: true,
            }).data,
        );
        const cents = cell =>
          BigInt(cell.replace(isSemicolon ? /,(\d\d)$/ : /\.(\d\d)$/, '$1'));
        const guarded = text =>
          '=+-@\t\r'.includes(text[0]) ? `'${text}` : text;
        expect(
          rows.map(row => [
            row.date,
            row.crew,
            row.unit,
            row.note,
            ...[
              'revenue',
              'fixed_cost',
              'variable_cost',
              'total_cost',
              'profit',
            ].map(name => cents(row[name])),
          ]),
        ).toEqual(
          days.map(day => [
            day.date,
            guarded(names[rankOf(day)]),
            'm³',
            guarded(day.note),
            day.revenue,
            day.fixedCost,
            day.variableCost,
            day.fixedCost + day.variableCost,
            day.revenue - day.totalCost,
          ]),
        );
        const amounts = isIncome =>
          sum(
            lines.filter(
              line => (line.category === 'other_income') === isIncome,
            ),
            line => cents(line.amount),
          );
        expect([amounts(false), amounts(true)]).toEqual([
          totals.totalCost,
          sum(days, day => day.otherIncome),
        ]);
      },
    ),
    { numRuns: 60 },
  );
});

describe('with one rough day', () => {
  let device, store;

  beforeEach(async () => {
    const plan = kerbCrew({ name: '@North', unit: 'm³' }, [UNPRICED]);
    device = nodeDevice();
    store = await device.vault.open();
    await savePlans(store, plan);
    await store.saveDay(
      buildDay(plan, TODAY, {
        production: '50.5',
        hoursWorked: '9.5',
        note: '=1+1, "late"\n-again',
        income: [{ key: 0, description: '+Dayworks', amount: '10.5' }],
      }),
    );
  });

  test('the comma files are exact to the byte', async () => {
    expect(await exportBoth(store, WEEK)).toEqual([
      {
        name: 'crew-profit_2027-01-04_2027-01-10.csv',
        text:
          '\ufeffdate,crew,operation,unit,production,hours,revenue,fixed_cost,variable_cost,total_cost,profit,break_even_units,met_target,note\r\n' +
          `2027-01-07,'@North,Kerb laying,m³,50.5,9.5,2283.00,2340.00,757.50,3097.50,-814.50,77.65,false,"'=1+1, ""late""\n-again"\r\n`,
      },
      {
        name: 'crew-cost-lines_2027-01-04_2027-01-10.csv',
        text:
          '\ufeffdate,crew,category,description,quantity,hours,rate,basis,amount,currency\r\n' +
          "2027-01-07,'@North,plant,Excavator,1,9.5,120.00,per_hour,1140.00,$\r\n" +
          "2027-01-07,'@North,labour,Kerb layer,3,,400.00,per_day,1200.00,$\r\n" +
          "2027-01-07,'@North,material,Kerb units,50.5,,15.00,per_unit,757.50,$\r\n" +
          "2027-01-07,'@North,plant,Saw,1,,,per_day,0.00,$\r\n" +
          "2027-01-07,'@North,other_income,'+Dayworks,,,,,10.50,$\r\n",
      },
    ]);
  });

  test('the semicolon file has a decimal comma in every numeric column', async () => {
    await store.setSettings({ csvFormat: 'semicolon' });
    expect((await exportBoth(store, WEEK))[0].text).toContain(
      ';m³;50,5;9,5;2283,00;2340,00;757,50;3097,50;-814,50;77,65;false;',
    );
  });

  test('a day without a target has empty cells', async () => {
    const plan = kerbCrew({ name: 'Loser', revenueRatePerUnit: '15' });
    await savePlans(store, plan);
    await store.saveDay(buildDay(plan, TODAY, { production: '0' }));
    expect((await exportBoth(store, WEEK))[0].text).toContain(
      'Loser,Kerb laying,m,0,10,0.00,2400.00,0.00,2400.00,-2400.00,,,\r\n',
    );
  });

  test('an unreadable day is still in both files, and they still add up', async () => {
    const [before] = await exportBoth(store, WEEK);
    await device.sql(`UPDATE day_snapshots SET snapshot = '{"lines":7}'`);
    const [days, lines] = await exportBoth(store, WEEK);
    expect(days).toEqual(before);
    expect(
      lines.text
        .match(/\w+,Lines unreadable,+[\d.]+/g)
        .map(row => row.replace(/,.*,/, ' ')),
    ).toEqual([
      'plant 1140.00',
      'labour 1200.00',
      'material 757.50',
      'other_income 10.50',
    ]);
  });

  test('a write in the middle of an export fails it, so no mixed file is shared', async () => {
    const [session, exporter] = [
      await startSession(store),
      createFakeExporter(),
    ];
    const [day] = await store.listDays({});
    const exporting = exportDays({
      session,
      exporter,
      filter: WEEK,
      onProgress: jest.fn(),
    });
    await session.store.deleteDay(day.id);
    await expect(exporting).rejects.toThrow('changed during the export');
    expect(exporter.files).toEqual([]);
  });
});
