import Big from 'big.js';
import {
  type DayResult,
  isChanged,
  LOST_REASON_LABELS,
} from '../../../shared/domain/day';
import { format } from '../../../shared/domain/format';
import type { DayPlan } from './dayPlan';

const NONE = 'None';

export function summariseChanges(
  { snapshot, currency, unit }: DayResult,
  plan: DayPlan,
): string {
  const count = snapshot.lines.filter(isChanged).length;
  const parts = [
    count > 0 && format.count(count, 'line'),
    snapshot.sharePercent !== '100' &&
      `${format.figure(snapshot.sharePercent)}% of the day`,
    snapshot.revenueRate !== plan.revenueRate &&
      `${format.rate(snapshot.revenueRate, currency)}/${unit}`,
  ];
  return parts.filter(Boolean).join(' · ') || NONE;
}

export function summariseLostTime({
  lostReason,
  isNoWork,
  lostTimeHours,
}: DayResult): string {
  return lostReason
    ? `${isNoWork ? 'No work' : format.measure(lostTimeHours, 'h')} · ${LOST_REASON_LABELS[lostReason]}`
    : NONE;
}

export function summariseIncome({
  snapshot,
  otherIncome,
  currency,
}: DayResult): string {
  return snapshot.income.length > 0
    ? format.money(otherIncome, currency)
    : NONE;
}

/** "10 h paid: 7 working, 3 lost", so that nobody takes the lost hours off twice. */
export function spellOutHours({
  hoursWorked,
  snapshot: { lostHours },
}: DayResult): string {
  const working = Big(hoursWorked).minus(lostHours).toFixed();
  return `${format.measure(hoursWorked, 'h')} paid: ${format.figure(working)} working, ${format.figure(lostHours)} lost`;
}
