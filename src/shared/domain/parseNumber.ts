import Big from 'big.js';
import type { Decimal } from './exact';
import { type Reading, refuse } from './reading';
import { type Region, toLatinDigits } from './region';

const CURRENCY_SIGN = /^[$¢£¤¥֏؋৳฿៛﷼\u20a0-\u20cf]|[$¢£¤¥֏؋৳฿៛﷼\u20a0-\u20cf]$/;
const GROUP_ONLY_MARKS = /[\s'’٬]/g;
// Thousands (1,200,000) or Indian pairs (12,00,000), with one mark throughout.
const GROUPED =
  /^(?:[1-9]\d{0,2}([., ])(?:\d{3}\1)*|[1-9]\d?([., ])(?:\d{2}\2)+)\d{3}$/;
const SPLIT_AT_LAST_MARK = /^(.*)([.,٫])(\d*)$/;
const LONGEST = 40;

/**
 * Reads a number as people type it, on any keypad. `affix` is the symbol or
 * unit shown beside the field, which people often type as well.
 */
export function parseNumber(
  typed: string,
  region: Region,
  affix = '',
): Reading<Decimal> {
  if (typed.trim().length > LONGEST) {
    return refuse('That is too long to be a figure');
  }
  const text = withoutAffix(toLatinDigits(typed).trim(), affix)
    .replace(CURRENCY_SIGN, '')
    .trim()
    .replace(GROUP_ONLY_MARKS, ' ');

  if (/^[-−–]/.test(text)) {
    return refuse('Cannot be negative');
  }
  if (/^[\d.,]+e[+-]?\d+$/i.test(text)) {
    return refuse('Write the number out in full, without "e"');
  }
  const stray = /[^\d.,٫ ]+/.exec(text);
  if (stray) {
    return refuse(`Use digits only: "${stray[0]}" is not part of a number`);
  }
  if (!/\d/.test(text)) {
    return refuse('Enter a number');
  }

  const whole = asWhole(text);
  const fractional = asFractional(text);
  if (whole && fractional && !text.includes(region.decimalMark)) {
    return {
      problem: {
        message: `"${text}" can be read two ways. Which is it?`,
        choices: [whole, fractional],
      },
    };
  }
  const value = fractional ?? whole;
  return value
    ? { value }
    : refuse('Use one decimal mark, and thousands in groups of three');
}

function withoutAffix(text: string, affix: string): string {
  const [lower, wanted] = [text.toLowerCase(), affix.toLowerCase()];
  // A unit such as "100 m" cannot be told from the figure itself.
  if (wanted === '' || /^[\d.,]/.test(wanted)) {
    return text;
  }
  if (lower.endsWith(wanted)) {
    return text.slice(0, -affix.length);
  }
  return lower.startsWith(wanted) ? text.slice(affix.length) : text;
}

function asWhole(text: string): Decimal | null {
  return /^\d+$/.test(text) || GROUPED.test(text)
    ? Big(text.replace(/\D/g, '')).toFixed()
    : null;
}

function asFractional(text: string): Decimal | null {
  const [, before = '', mark, fraction] = SPLIT_AT_LAST_MARK.exec(text) ?? [];
  if (!mark || before.includes(mark)) {
    return null;
  }
  const whole = asWhole(before || '0');
  return whole && Big(`${whole}.${fraction}0`).toFixed();
}
