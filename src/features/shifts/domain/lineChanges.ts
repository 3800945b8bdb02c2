import { changedFields } from '../../../shared/domain/collections';
import type { Resource } from '../../../shared/domain/crew';
import { asPlanned, type DayLine } from '../../../shared/domain/day';
import {
  bareLine,
  inCategoryOrder,
  isSameLine,
  type Line,
} from '../../../shared/domain/line';
import { isSameThing } from '../../../shared/domain/sameRate';
import type { DayPlan } from './dayPlan';

/** The plan's lines with the day's changes and one-off lines laid over them. */
export function linesOfDay(plan: DayPlan, changed: DayLine[]): DayLine[] {
  return changed.length === 0
    ? plan.lines
    : inCategoryOrder([
        ...new Map(
          [...plan.lines, ...changed].map(line => [line.id, line]),
        ).values(),
      ]);
}

function comparedWith(planned: Line, line: DayLine): DayLine {
  const isAsPlanned =
    isSameLine(line, planned) &&
    line.hours === null &&
    line.used === null &&
    !line.isOff;
  return { ...line, planned: isAsPlanned ? null : bareLine(planned) };
}

/** A line put back to its plan stops being a change. */
export function withChange(
  plan: DayPlan,
  changed: DayLine[],
  line: DayLine,
): DayLine[] {
  const planned = plan.lines.find(({ id }) => id === line.id);
  const change = planned
    ? comparedWith(planned, line)
    : { ...line, isOneOff: true };
  if (planned && !change.planned) {
    return withoutChange(changed, line.id);
  }
  return [
    ...new Map([...changed, change].map(each => [each.id, each])).values(),
  ];
}

export function withoutChange(changed: DayLine[], id: string): DayLine[] {
  return changed.filter(line => line.id !== id);
}

/** Carries what a draft changed over to the plan as it is now, and nothing else. */
export function rebaseChanges(plan: DayPlan, drafted: DayLine[]): DayLine[] {
  return drafted.flatMap(line => {
    const present = plan.lines.find(({ id }) => id === line.id);
    // A change means nothing for a line that has gone or is now charged another way.
    if (
      !line.planned ||
      present?.rateBasis !== line.planned.rateBasis ||
      present.category !== line.planned.category
    ) {
      return line.isOneOff ? line : [];
    }
    return withChange(plan, [], {
      ...present,
      ...changedFields(line, asPlanned(line.id, line.planned)),
    });
  });
}

/** Pricing a placeholder mends the plan; it is no departure from it. */
export function adoptLatePrice(line: DayLine): DayLine {
  return line.planned?.needsRate && !line.needsRate
    ? comparedWith(line, line)
    : line;
}

/** The day's unpriced lines, as the crew has them now. */
export function findPresentFigures(
  lines: DayLine[],
  crewLines: Resource[],
): DayLine[] {
  const unpriced = lines.filter(line => line.needsRate && !line.isOff);
  const ids = new Set(lines.map(line => line.id));
  const added = new Set(crewLines.filter(line => !ids.has(line.id)));
  const priced: DayLine[] = [];
  const dropped: DayLine[] = [];

  for (const line of unpriced) {
    const present =
      crewLines.find(({ id }) => id === line.id) ??
      [...added].find(other => isSameThing(other, line));
    if (!present) {
      dropped.push({ ...line, isOff: true });
    } else if (!present.needsRate) {
      added.delete(present);
      priced.push({ ...line, ...bareLine(present) });
    }
  }
  // A dropped line may have been replaced by an added one, and so was not free.
  return added.size > 0 ? priced : [...priced, ...dropped];
}
