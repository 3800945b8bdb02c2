import type { Cents } from './exact';

export const MAX_AMOUNT: Cents = 99_999_999_999_999n;
export const isPastMaxAmount = (amount: Cents) => amount > MAX_AMOUNT;

export const MAX_CREWS = 1000;
export const MAX_CREW_LINES = 250;
/** Leaves a full crew room for one-off lines. */
export const MAX_DAY_LINES = 300;
export const MAX_BACKUP_BYTES = 1_000_000_000;
export const EARLIEST_DATE = '2000-01-01';

export const MAX_LENGTH = {
  name: 60,
  description: 80,
  unit: 12,
  currency: 6,
  note: 500,
};
