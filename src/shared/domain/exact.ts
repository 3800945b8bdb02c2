import Big from 'big.js';

/** A figure in plain notation with no trailing zeros, such as "17.3618". */
export type Decimal = string;

/** An amount of money. Years of rupiah pass 2^53, so it is never a double. */
export type Cents = bigint;

const UpToHundredths = Big();
UpToHundredths.DP = 2;
UpToHundredths.RM = Big.roundUp;

/** Rounds half-up to whole cents. */
export function toCents(amount: Big | Decimal): Cents {
  return BigInt(toScaled(amount, 2));
}

/** Always has two decimals, as the CSV needs: "-900.00". */
export function fromCents(cents: Cents): string {
  return placePoint(cents.toString(), 2);
}

export function sumCents(amounts: readonly Cents[]): Cents {
  return amounts.reduce((sum, amount) => sum + amount, 0n);
}

/** Rounded up to 2 decimals, so that reaching the result is always enough. */
export function divideUp(dividend: Decimal, divisor: Big | Decimal): Decimal {
  return UpToHundredths(dividend).div(divisor).toFixed();
}

/** A ratio with digits to spare for display, or null when there is none. */
export function ratio(dividend: Decimal, divisor: Decimal): Decimal | null {
  return Big(divisor).eq(0) ? null : Big(dividend).div(divisor).toFixed();
}

/** The digits of a figure counted in its smallest step: 1.5 at 3 is "1500". */
export function toScaled(figure: Big | Decimal, decimals: number): string {
  return Big(figure).toFixed(decimals, Big.roundHalfUp).replace('.', '');
}

export function fromScaled(digits: string, decimals: number): Decimal {
  return placePoint(digits, decimals).replace(/\.?0+$/, '');
}

/** Adds zeros up to a number of decimals; never rounds. */
export function padDecimals(figure: Decimal, decimals: number): string {
  const pointed = figure.includes('.') ? figure : `${figure}.`;
  return pointed.padEnd(pointed.indexOf('.') + 1 + decimals, '0');
}

function placePoint(digits: string, decimals: number): string {
  if (digits.startsWith('-')) {
    return `-${placePoint(digits.slice(1), decimals)}`;
  }
  const padded = digits.padStart(decimals + 1, '0');
  return `${padded.slice(0, -decimals)}.${padded.slice(-decimals)}`;
}
