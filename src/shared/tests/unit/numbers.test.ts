import fc from 'fast-check';
import { figure } from '../../../../test/arbitraries';
import { readFigure } from '../../domain/figures';
import { createFormat } from '../../domain/format';
import { parseNumber } from '../../domain/parseNumber';
import { readRegion } from '../../domain/region';

const LOCALES = [
  'en-US',
  'de-DE',
  'fr-FR',
  'de-CH',
  'en-IN',
  'es-ES',
  'pt-BR',
  'ar-EG',
  'fa-IR',
  'bn-BD',
];

describe.each(LOCALES)('in %s', locale => {
  const region = readRegion(locale);
  const format = createFormat(region);
  const otherMark = region.decimalMark === '.' ? ',' : '.';

  test.each([
    [
      '14.99',
      [
        '14.99',
        '14,99',
        ' 14.99 ',
        '$14.99',
        '14,99 €',
        '١٤٫٩٩',
        '14.9900',
        '\u200f14,99\u00a0€',
      ],
    ],
    ['0.5', ['.5', ',5', '0,500', '0.500']],
    ['12', ['12.', '12,', '012']],
    [
      '1200.5',
      ['1,200.50', '1.200,50', '1 200,50', "1'200.50", '1\u202f200,500'],
    ],
    ['1200000', ['1,200,000', '1.200.000', '12,00,000']],
    ['1234.567', ['1234,567', '1234.567']],
  ])('reads %s however it is typed', (value, spellings) => {
    expect(spellings.map(text => parseNumber(text, region).value)).toEqual(
      spellings.map(() => value),
    );
  });

  test("reads three decimals with the phone's mark, and asks about the other", () => {
    expect(parseNumber(`1${region.decimalMark}200`, region)).toEqual({
      value: '1.2',
    });
    expect(parseNumber(`12${otherMark}125`, region).problem.choices).toEqual([
      '12125',
      '12.125',
    ]);
  });

  test('reads a stored figure back from its field, and an amount back from the screen', () => {
    fc.assert(
      fc.property(
        fc.oneof(figure(3, 999), figure(6, 999_999_999)),
        figure(2, 999_999_999),
        (value, amount) => {
          expect(parseNumber(format.field(value), region)).toEqual({ value });
          expect(parseNumber(format.rate(amount, 'R$'), region, 'R$')).toEqual({
            value: amount,
          });
        },
      ),
    );
  });
});

test.each([
  ['1e3', 'rate', 'without "e"'],
  ['1.2.3', 'rate', 'one decimal mark'],
  ['1 2', 'rate', 'groups of three'],
  ['1,200 000', 'rate', 'groups of three'],
  ['12abc', 'rate', '"abc" is not part of a number'],
  ['7:30', 'hours', '":" is not part of a number'],
  ['-5', 'production', 'negative'],
  ['$-5', 'rate', 'negative'],
  ['.', 'rate', 'Enter a number'],
  ['  ', 'production', 'Enter the production'],
  ['9'.repeat(100_000), 'rate', 'too long'],
  ['0', 'quantity', 'more than 0'],
  ['0', 'revenueRate', 'more than 0'],
  ['0.99', 'shiftHours', 'from 1 to 24'],
  ['24.01', 'hours', 'from 0 to 24'],
  ['100', 'profitTarget', 'less than 100'],
  ['1000000000', 'rate', 'less than 1,000,000,000'],
  ['1.00001', 'rate', 'at most 4 decimals'],
  ['1.0001', 'production', 'at most 3 decimals'],
  ['0.0000001', 'quantity', 'at most 6 decimals'],
])('bad figure %# gets a message that names the cause', (text, kind, cause) => {
  expect(readFigure(text, kind).problem.message).toContain(cause);
});

test("allows the field's own unit, and no other", () => {
  expect(readFigure('62.5 M', 'production', 'm')).toEqual({ value: '62.5' });
  expect(readFigure('62.5 km', 'production', 'm').problem.message).toContain(
    '"k"',
  );
});

test.each([
  ['en-US', -90000n, '$', '−$900.00'],
  ['en-US', 0n, '$', '$0.00'],
  [
    'en-US',
    123_456_789_012_345_678n,
    'IDR',
    '+IDR\u00a01,234,567,890,123,456.78',
  ],
  ['de-DE', 124000n, '€', '+1.240,00\u00a0€'],
  ['es-ES', 124000n, '€', '+1240,00\u00a0€'],
  ['en-IN', 120000005n, '₹', '+₹12,00,000.05'],
  ['ar-EG', -124000n, '', '−1,240.00'],
])('a profit in %s', (locale, cents, symbol, shown) => {
  expect(createFormat(readRegion(locale)).profit(cents, symbol)).toBe(shown);
});

test('a rate shows 2 to 4 decimals', () => {
  const { rate } = createFormat(readRegion('en-US'));
  expect(
    ['15', '24.365', '0.8455259455', '-5'].map(value => rate(value, '$')),
  ).toEqual(['$15.00', '$24.365', '$0.8455', '−$5.00']);
});
