import { v4 as uuid } from 'uuid';
import { loadPlans } from '../../../shared/application/loadPlans';
import type { Store } from '../../../shared/application/ports/Store';
import { Refusal } from '../../../shared/application/Refusal';
import { fixedCostOfShift } from '../../../shared/domain/costing';
import type { Crew, CrewPlan, Resource } from '../../../shared/domain/crew';
import { AMOUNT_TOO_LARGE } from '../../../shared/domain/figures';
import { isPastMaxAmount, MAX_CREW_LINES } from '../../../shared/domain/limits';
import { bareLine, type Line } from '../../../shared/domain/line';
import { isSameThing, pricesAlike } from '../../../shared/domain/sameRate';

export const CREW_IS_FULL = `A crew can have up to ${MAX_CREW_LINES} resources`;

/** Saves lines of any crews in one write, unless a crew would pass a limit. */
export async function saveResources(
  store: Store,
  changed: Resource[],
): Promise<void> {
  for (const { crew, resources } of await loadPlans(store, {
    ids: changed.map(line => line.crewId),
  })) {
    const own = changed.filter(line => line.crewId === crew.id);
    const lines = [
      ...new Map([...resources, ...own].map(line => [line.id, line])).values(),
    ];
    if (lines.length > MAX_CREW_LINES) {
      throw new Refusal(CREW_IS_FULL);
    }
    if (isPastMaxAmount(fixedCostOfShift(lines, crew.shiftHours))) {
      throw new Refusal(AMOUNT_TOO_LARGE.message);
    }
  }
  await store.saveResource(...changed);
}

export async function saveLine(
  store: Store,
  plan: CrewPlan,
  line: Line,
  replaced?: Resource,
): Promise<Resource> {
  const now = new Date();
  const resource: Resource = {
    ...bareLine(line),
    id: replaced?.id ?? uuid(),
    crewId: plan.crew.id,
    // The clock keeps a new line clear of the place that Undo may yet need.
    sortOrder:
      replaced?.sortOrder ??
      Math.max(
        now.getTime(),
        ...plan.resources.map(other => other.sortOrder + 1),
      ),
    updatedAt: now.toISOString(),
  };
  await saveResources(store, [resource]);
  return resource;
}

export interface RateChange {
  crew: Crew;
  before: Resource;
  after: Resource;
}

/** Other active crews, with their lines that are still at the rate this one has left. */
export async function findAtOldRate(
  store: Store,
  { crew, before, after }: RateChange,
): Promise<CrewPlan[]> {
  const isLike = (line: Line) =>
    !line.needsRate &&
    isSameThing(line, after) &&
    line.rateBasis === after.rateBasis;
  if (!isLike(before) || before.rate === after.rate) {
    return [];
  }
  return (await loadPlans(store, { archived: false }))
    .filter(
      other =>
        other.crew.id !== crew.id && pricesAlike(after, crew, other.crew),
    )
    .map(other => ({
      ...other,
      resources: other.resources.filter(
        line => isLike(line) && line.rate === before.rate,
      ),
    }))
    .filter(other => other.resources.length > 0);
}

export async function spreadRate(
  store: Store,
  change: RateChange,
): Promise<CrewPlan[]> {
  const updatedAt = new Date().toISOString();
  const others = await findAtOldRate(store, change);
  await saveResources(
    store,
    others
      .flatMap(other => other.resources)
      .map(line => ({ ...line, rate: change.after.rate, updatedAt })),
  );
  return others;
}
