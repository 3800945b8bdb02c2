import Big from 'big.js';
import { plannedBreakEven } from './costing';
import { type DayResult, type DaySummary, LOST_REASON_LABELS } from './day';
import { format } from './format';

type Described = Omit<DaySummary, 'id'>;

export function describeVerdict(day: Described): string {
  if (day.isNoWork && day.lostReason) {
    return `No work: ${LOST_REASON_LABELS[day.lostReason]}`;
  }
  if (day.metTarget === null) {
    return 'No target';
  }
  if (day.production === day.breakEvenUnits) {
    return 'On target';
  }
  return day.metTarget ? 'Above target' : 'Below target';
}

/** "50 m in 10 h" */
export function describeWork(day: Described): string {
  return day.isNoWork
    ? describeVerdict(day)
    : `${format.measure(day.production, day.unit)} in ${format.measure(day.hoursWorked, 'h')}`;
}

/** "30.00 m short of 80.00 m" */
export function describeGap({
  production,
  breakEvenUnits,
  unit,
  isNoWork,
  hoursWorked,
}: Described): string {
  if (isNoWork) {
    return `${format.measure(hoursWorked, 'h')} paid`;
  }
  if (breakEvenUnits === null) {
    return 'Unit costs exceed rate';
  }
  const gap = Big(production).minus(breakEvenUnits);
  const distance = gap.eq(0)
    ? 'Exactly'
    : `${format.target(gap.abs().toFixed(), unit)} ${gap.gt(0) ? 'over' : 'short of'}`;
  return `${distance} ${format.target(breakEvenUnits, unit)}`;
}

/** "Break-even 88.00 m for 12 h (planned 80.00 m)", or null if the two agree. */
export function describeMovedTarget(day: DayResult): string | null {
  const planned = plannedBreakEven(day.snapshot);
  if (
    day.isNoWork ||
    planned === null ||
    day.breakEvenUnits === null ||
    planned === day.breakEvenUnits
  ) {
    return null;
  }
  const actual = `${format.target(day.breakEvenUnits, day.unit)} for ${format.measure(day.hoursWorked, 'h')}`;
  return `Break-even ${actual} (planned ${format.target(planned, day.unit)})`;
}
