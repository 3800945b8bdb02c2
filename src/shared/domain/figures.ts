import type { Decimal } from './exact';
import { format } from './format';
import { MAX_AMOUNT } from './limits';
import { parseNumber } from './parseNumber';
import { type Problem, type Reading, refuse } from './reading';
import { phoneRegion } from './region';

interface FigureRule {
  noun: string;
  decimals: number;
  /** Where absent, the figure must be above zero. */
  least?: number;
  most?: number;
  /** Where absent, the figure must be below a thousand million. */
  below?: number;
}

/** The rules of every kind of figure, for forms and stored records alike. */
export const FIGURES = {
  rate: { noun: 'a rate', decimals: 4, least: 0 },
  revenueRate: { noun: 'a revenue rate', decimals: 4 },
  quantity: { noun: 'a quantity', decimals: 6 },
  amountUsed: { noun: 'the amount used', decimals: 6, least: 0 },
  production: { noun: 'the production', decimals: 3, least: 0 },
  shiftHours: { noun: 'a shift length', decimals: 2, least: 1, most: 24 },
  hours: { noun: 'the hours', decimals: 2, least: 0, most: 24 },
  amount: { noun: 'an amount', decimals: 2, least: 0 },
  share: { noun: 'a share', decimals: 2, least: 0, most: 100 },
  profitTarget: { noun: 'a percentage', decimals: 2, least: 0, below: 100 },
} satisfies Record<string, FigureRule>;

export type FigureKind = keyof typeof FIGURES;

const FIGURE_CEILING = 1_000_000_000;

export const AMOUNT_TOO_LARGE: Problem = {
  message: `This makes an amount above ${format.money(MAX_AMOUNT, '')}, the largest Levelpeg keeps`,
  isProvoked: true,
};

/** The rule that a figure breaks, in words, or null. */
export function findBrokenRule(
  value: Decimal,
  kind: FigureKind,
): string | null {
  const {
    decimals,
    least,
    most,
    below = FIGURE_CEILING,
  }: FigureRule = FIGURES[kind];
  const [digits, fraction = ''] = value.split('.');
  // Every bound is a whole number, so the whole part decides, and exactly.
  const whole = Number(digits);
  if (least === undefined && value === '0') {
    return 'Must be more than 0';
  }
  if (
    most !== undefined &&
    (whole < (least ?? 0) || whole + (fraction ? 1 : 0) > most)
  ) {
    return `Must be from ${least} to ${most}`;
  }
  if (whole >= below) {
    return `Must be less than ${format.figure(String(below))}`;
  }
  return fraction.length > decimals ? `Use at most ${decimals} decimals` : null;
}

export function readFigure(
  text: string,
  kind: FigureKind,
  affix?: string,
): Reading<Decimal> {
  if (text.trim() === '') {
    return refuse(`Enter ${FIGURES[kind].noun}`);
  }
  const reading = parseNumber(text, phoneRegion, affix);
  const broken = reading.problem ? null : findBrokenRule(reading.value, kind);
  return broken ? refuse(broken) : reading;
}

export function readOptionalFigure(
  text: string,
  kind: FigureKind,
  affix?: string,
): Reading<Decimal | null> {
  return text.trim() === '' ? { value: null } : readFigure(text, kind, affix);
}
