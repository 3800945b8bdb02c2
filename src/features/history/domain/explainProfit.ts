import Big from 'big.js';
import {
  amountUsed,
  type DayCosting,
  plannedBreakEven,
} from '../../../shared/domain/costing';
import {
  type DayLine,
  type DayResult,
  isChanged,
} from '../../../shared/domain/day';
import { describeVerdict } from '../../../shared/domain/describeDay';
import type { Cents } from '../../../shared/domain/exact';
import { format } from '../../../shared/domain/format';
import { isSameLine } from '../../../shared/domain/line';

export interface Reason {
  text: string;
  amount: Cents;
}

/** The parts of a day's profit in plain words, without those that are zero. */
export function explainProfit(
  day: DayResult,
  why: DayCosting['why'],
): Reason[] {
  const income = day.snapshot.income
    .map(({ description }) => description)
    .join(', ');
  const work = day.isNoWork
    ? [{ text: describeVerdict(day), amount: -day.totalCost }]
    : [
        { text: explainOutput(day), amount: why.output },
        { text: explainHoursAndLines(day), amount: why.hoursAndLines },
        {
          text: explainMaterialUse(day, why.materialUse),
          amount: why.materialUse,
        },
      ];
  return [
    ...work,
    { text: `Other income: ${income}`, amount: why.otherIncome },
  ].filter(reason => reason.amount !== 0n);
}

const isPerUnit = (line: Pick<DayLine, 'rateBasis'>) =>
  line.rateBasis === 'per_unit';

/** Changes, other than the amount used, to lines that are or were of one kind. */
function nameChanges(
  lines: DayLine[],
  isOfKind: typeof isPerUnit,
): string | null {
  const changed = lines.filter(line => {
    const { planned } = line;
    const isFree = line.isOff && (line.isOneOff || line.needsRate);
    const isUseOnly =
      planned !== null &&
      isSameLine(line, planned) &&
      !line.isOff &&
      line.hours === null;
    return (
      isChanged(line) &&
      !isFree &&
      !isUseOnly &&
      (isOfKind(line) || isOfKind(planned ?? line))
    );
  });
  const [line, ...others] = changed;
  if (!line) {
    return null;
  }
  if (others.length > 0) {
    return `${changed.length} lines changed`;
  }
  if (line.isOff || line.isOneOff) {
    return `${line.description} ${line.isOff ? 'off' : 'added'}`;
  }
  return `${line.description} ${line.hours === null ? 'changed' : `for ${format.measure(line.hours, 'h')}`}`;
}

function explainOutput({ production, unit, snapshot }: DayResult): string {
  const planned = plannedBreakEven(snapshot);
  if (planned === null) {
    return `${format.measure(production, unit)} against the planned costs`;
  }
  const gap = Big(production).minus(planned);
  const distance = gap.eq(0)
    ? 'Output at'
    : `${format.measure(gap.abs().toFixed(), unit)} ${gap.gt(0) ? 'over' : 'under'}`;
  return [
    `${distance} the planned ${format.measure(planned, unit)}`,
    nameChanges(snapshot.lines, isPerUnit),
  ]
    .filter(Boolean)
    .join(', ');
}

function explainHoursAndLines({ hoursWorked, snapshot }: DayResult): string {
  const { shiftHours, lostHours, sharePercent, lines } = snapshot;
  const extra = Big(hoursWorked).minus(shiftHours);
  const causes = [
    !extra.eq(0) &&
      `${format.measure(extra.abs().toFixed(), 'h')} ${extra.gt(0) ? 'longer' : 'shorter'} than planned`,
    lostHours !== '0' &&
      lines.some(line => !line.isOff && line.standbyRate !== null) &&
      `${format.measure(lostHours, 'h')} lost at standby rates`,
    sharePercent !== '100' && `${format.figure(sharePercent)}% of the day`,
    nameChanges(lines, line => !isPerUnit(line)),
  ];
  return causes.filter(Boolean).join(', ');
}

function explainMaterialUse(
  { production, snapshot }: DayResult,
  amount: Cents,
): string {
  const [line, ...others] = snapshot.lines.filter(
    each => !each.isOff && each.used !== null,
  );
  const direction = amount < 0n ? 'more' : 'less';
  if (!line || others.length > 0) {
    return `Materials: ${direction} used than allowed for`;
  }
  const excess = amountUsed(line, production).minus(
    amountUsed({ ...line, used: null }, production),
  );
  return `${line.description}: ${format.figure(excess.abs().toFixed())} ${direction} used than allowed for`;
}
