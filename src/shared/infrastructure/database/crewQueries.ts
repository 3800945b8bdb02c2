import { and, eq, inArray, notExists } from 'drizzle-orm/sql';
import { getTableColumns } from 'drizzle-orm/utils';
import type { CrewFilter, Store } from '../../application/ports/Store';
import type { Resource } from '../../domain/crew';
import { nameKey, sortByName } from '../../domain/text';
import type { Connection } from './connection';
import { crews, days, resources } from './schema';

const { nameKey: _nameKey, ...crewColumns } = getTableColumns(crews);

export function crewQueries({ db, write }: Connection) {
  const put = (resource: Resource) =>
    db
      .insert(resources)
      .values(resource)
      .onConflictDoUpdate({ target: resources.id, set: resource });

  async function listCrews({ ids, archived }: CrewFilter = {}) {
    const matches = and(
      ids && inArray(crews.id, [...ids]),
      archived === undefined ? undefined : eq(crews.archived, archived),
    );
    return sortByName(await db.select(crewColumns).from(crews).where(matches));
  }

  return {
    listCrews,

    saveCrew(crew, lines = []) {
      const row = { ...crew, nameKey: nameKey(crew.name) };
      return write(
        db
          .insert(crews)
          .values(row)
          .onConflictDoUpdate({ target: crews.id, set: row }),
        ...lines.map(put),
      );
    },

    async deleteOrArchiveCrew(id) {
      const itsDays = db
        .select({ date: days.date })
        .from(days)
        .where(eq(days.crewId, id));
      await write(
        db.delete(crews).where(and(eq(crews.id, id), notExists(itsDays))),
        db.update(crews).set({ archived: true }).where(eq(crews.id, id)),
      );
      return (await listCrews({ ids: [id] })).length > 0
        ? 'archived'
        : 'deleted';
    },

    listResources: (crewIds?: readonly string[]) =>
      db
        .select()
        .from(resources)
        .where(crewIds && inArray(resources.crewId, [...crewIds]))
        .orderBy(resources.sortOrder, resources.id),

    saveResource: (...lines) =>
      write(
        ...lines.flatMap(line => [
          put(line),
          db
            .update(crews)
            .set({ planChangedAt: line.updatedAt })
            .where(eq(crews.id, line.crewId)),
        ]),
      ),

    removeResource(id, removedAt) {
      const itsCrew = db
        .select({ id: resources.crewId })
        .from(resources)
        .where(eq(resources.id, id));
      return write(
        db
          .update(crews)
          .set({ planChangedAt: removedAt })
          .where(inArray(crews.id, itsCrew)),
        db.delete(resources).where(eq(resources.id, id)),
      );
    },
  } satisfies Partial<Store>;
}
