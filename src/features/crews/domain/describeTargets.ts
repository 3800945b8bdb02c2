import Big from 'big.js';
import type { CrewTotals } from '../../../shared/domain/costing';
import type { Crew } from '../../../shared/domain/crew';
import { formatDate, type LocalDate } from '../../../shared/domain/dates';
import { format } from '../../../shared/domain/format';

export const UNPROFITABLE =
  'Unprofitable at any output: unit costs exceed rate';

export interface CostedCrew {
  crew: Crew;
  totals: CrewTotals;
}

export interface Impact {
  tone: 'accent' | 'loss';
  title: string;
  detail: string;
}

export function describeUnpriced(count: number): string {
  return `Targets incomplete: ${format.count(count, 'resource')} ${count === 1 ? 'needs' : 'need'} a rate`;
}

/** What a change of line does to the break-even. `after` is null until it is valid. */
export function describeImpact(
  { crew, totals }: CostedCrew,
  after: CrewTotals | null,
): Impact {
  const units = (value: string) => format.target(value, crew.unit);
  const perUnit = (value: string) =>
    `${format.rate(value, crew.currency)}/${crew.unit}`;
  const from = totals.breakEvenUnits;

  if (!after) {
    return {
      tone: 'accent',
      title:
        from === null
          ? 'The crew has no break-even'
          : `Break-even is ${units(from)}`,
      detail: 'Fill the line in to see its effect',
    };
  }
  const to = after.breakEvenUnits;
  if (to === null) {
    return {
      tone: 'loss',
      title:
        from === null
          ? 'The crew stays unprofitable'
          : 'Makes the crew unprofitable',
      detail: `Unit costs are ${perUnit(after.materialPerUnit)} against a rate of ${perUnit(crew.revenueRatePerUnit)}`,
    };
  }
  if (from === null) {
    return {
      tone: 'accent',
      title: 'The crew can break even again',
      detail: `Break-even becomes ${units(to)}`,
    };
  }
  const change = Big(to).minus(from);
  return change.eq(0)
    ? {
        tone: 'accent',
        title: 'No change to the target',
        detail: `Break-even stays at ${units(to)}`,
      }
    : {
        tone: 'accent',
        title: `Needs ${units(change.abs().toFixed())} ${change.gt(0) ? 'more' : 'less'} a day`,
        detail: `Break-even goes from ${units(from)} to ${units(to)}`,
      };
}

/** The foremen's message. It holds quantities only, never rates or money. */
export function writeTargets(
  crews: CostedCrew[],
  date: LocalDate,
): { text: string | null; leftOut: string | null } {
  const lines: string[] = [];
  const leftOut: string[] = [];
  for (const { crew, totals } of crews) {
    const { breakEvenUnits, targetPerHour, unpricedCount } = totals;
    if (unpricedCount > 0) {
      leftOut.push(`${crew.name} (targets incomplete)`);
    } else if (breakEvenUnits === null || targetPerHour === null) {
      leftOut.push(`${crew.name} (no target)`);
    } else {
      const day = `${format.target(breakEvenUnits, crew.unit)} in ${format.measure(crew.shiftHours, 'h')}`;
      lines.push(
        `${crew.name}: ${day} (${format.target(targetPerHour, `${crew.unit}/h`)})`,
      );
    }
  }
  return {
    text:
      lines.length > 0
        ? [
            `Minimum targets for ${formatDate(date, 'EEEE d MMMM')}`,
            '',
            ...lines,
          ].join('\n')
        : null,
    leftOut:
      leftOut.length > 0
        ? `Left out of shared targets: ${leftOut.join(', ')}`
        : null,
  };
}
