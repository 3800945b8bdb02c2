import Big from 'big.js';
import { type Cents, type Decimal, fromCents, padDecimals } from './exact';
import { phoneRegion, type Region } from './region';

const MINUS = '−';
const NO_BREAK_SPACE = '\u00a0';

export function createFormat(region: Region) {
  const groups = region.hasPairedGroups
    ? /\B(?=(\d{2})*\d{3}$)/g
    : /\B(?=(\d{3})+$)/g;

  function unsigned(value: Decimal): string {
    const [whole = '', fraction] = value.replace('-', '').split('.');
    const grouped =
      whole.length < region.shortestGrouped
        ? whole
        : whole.replace(groups, region.groupMark);
    return fraction ? grouped + region.decimalMark + fraction : grouped;
  }

  function withSymbol(value: Decimal, symbol: string): string {
    const sign = value.startsWith('-') ? MINUS : '';
    if (symbol && region.isSymbolLast) {
      return sign + unsigned(value) + NO_BREAK_SPACE + symbol;
    }
    const gap = /[a-z.]$/i.test(symbol) ? NO_BREAK_SPACE : '';
    return sign + symbol + gap + unsigned(value);
  }

  const rounded = (value: Decimal, decimals: number) =>
    padDecimals(Big(value).round(decimals, Big.roundHalfUp).toFixed(), 2);
  const money = (cents: Cents, symbol: string) =>
    withSymbol(fromCents(cents), symbol);

  return {
    /** $2,400.00 */
    money,
    /** +$1,240.00 or −$900.00 */
    profit: (cents: Cents, symbol: string) =>
      (cents > 0n ? '+' : '') + money(cents, symbol),
    /** $15.00 or $17.3618 */
    rate: (value: Decimal, symbol: string) =>
      withSymbol(rounded(value, 4), symbol),
    /** A worked-out rate, to the cent unless it is under 1: $42.51, $0.5457 */
    averageRate: (value: Decimal, symbol: string) =>
      withSymbol(rounded(value, Big(value).lt(1) ? 4 : 2), symbol),
    /** An entered figure, in full: 12,500.125 */
    figure: unsigned,
    /** An entered figure with its unit: 62.5 m */
    measure: (value: Decimal, unit: string) => `${unsigned(value)} ${unit}`,
    /** A worked-out quantity, with at least 2 decimals: 80.00 m */
    target: (value: Decimal, unit: string) =>
      `${unsigned(padDecimals(value, 2))} ${unit}`,
    /** A ratio, rounded to 2 decimals: 8.33 m/h */
    average: (value: Decimal, unit: string) =>
      `${unsigned(rounded(value, 2))} ${unit}`,
    /** Ungrouped and with the phone's own mark, so that it reads back the same. */
    field: (value: Decimal | null) =>
      value?.replace('.', region.decimalMark) ?? '',
    /** 1 crew, 1,200 crews */
    count: (count: number, noun: string) =>
      `${unsigned(String(count))} ${noun}${count === 1 ? '' : 's'}`,
  };
}

export const format = createFormat(phoneRegion);
