import { v4 as uuid } from 'uuid';
import type { Store } from '../../../shared/application/ports/Store';
import { Refusal } from '../../../shared/application/Refusal';
import type { Crew } from '../../../shared/domain/crew';
import { format } from '../../../shared/domain/format';
import { MAX_CREWS } from '../../../shared/domain/limits';
import { bareLine, type Line } from '../../../shared/domain/line';
import type { CrewTerms } from '../domain/crewForm';

/** A copied line keeps its date, so that an old rate does not pass for the latest. */
export type StartingLine = Line & { updatedAt?: string };

export async function createCrew(
  store: Store,
  terms: CrewTerms & Pick<Crew, 'operationId'>,
  lines: StartingLine[],
): Promise<Crew> {
  if ((await store.listCrews()).length >= MAX_CREWS) {
    throw new Refusal(
      `Levelpeg keeps up to ${format.count(MAX_CREWS, 'crew')}, archived ones included`,
    );
  }
  const now = new Date().toISOString();
  const crew: Crew = {
    ...terms,
    id: uuid(),
    archived: false,
    createdAt: now,
    updatedAt: now,
    planChangedAt: now,
  };
  await store.saveCrew(
    crew,
    lines.map((line, sortOrder) => ({
      ...bareLine(line),
      id: uuid(),
      crewId: crew.id,
      sortOrder,
      updatedAt: line.updatedAt ?? now,
    })),
  );
  return crew;
}

export function updateCrew(
  store: Store,
  crew: Crew,
  changes: Partial<CrewTerms & Pick<Crew, 'archived'>>,
): Promise<void> {
  const updated = { ...crew, ...changes, updatedAt: new Date().toISOString() };
  const isReplanned =
    updated.revenueRatePerUnit !== crew.revenueRatePerUnit ||
    updated.shiftHours !== crew.shiftHours;
  return store.saveCrew(
    isReplanned ? { ...updated, planChangedAt: updated.updatedAt } : updated,
  );
}
