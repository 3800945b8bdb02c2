/** How the phone's region writes figures. */
export interface Region {
  decimalMark: '.' | ',';
  groupMark: string;
  /** India groups as 12,34,567. */
  hasPairedGroups: boolean;
  /** Spain and Poland leave 1234 ungrouped. */
  shortestGrouped: number;
  isSymbolLast: boolean;
}

// The zero of Arabic, Persian, Devanagari, Bengali, Thai, Tibetan, Burmese and full-width digits.
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0xe50, 0xf20, 0x1040, 0xff10];
const DIRECTION_MARKS = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;

export function toLatinDigits(text: string): string {
  return text
    .replace(DIRECTION_MARKS, '')
    .replace(/[\u0660-\uff19]/g, character => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find(start => code >= start && code <= start + 9);
      return zero === undefined ? character : String(code - zero);
    });
}

/**
 * Learns the region from samples. Intl formats only doubles, which cannot hold
 * every amount, and on iOS it cannot name the parts of its own output.
 */
export function readRegion(locale?: string): Region {
  const plain = new Intl.NumberFormat(locale);
  const money = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency: 'EUR',
  });
  const sample = toLatinDigits(plain.format(1234567.5)).replace(/٬/g, ',');
  return {
    decimalMark: sample.endsWith(',5') ? ',' : '.',
    groupMark: /4(\D*)5/.exec(sample)?.[1] ?? '',
    hasPairedGroups: /^12\D34/.test(sample),
    shortestGrouped: toLatinDigits(plain.format(1234)) === '1234' ? 5 : 4,
    isSymbolLast: toLatinDigits(money.format(1)).startsWith('1'),
  };
}

export const phoneRegion = readRegion();
