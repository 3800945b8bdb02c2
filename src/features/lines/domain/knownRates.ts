import type { Crew, Denomination, Resource } from '../../../shared/domain/crew';
import { pricesAlike } from '../../../shared/domain/sameRate';
import { nameKey, searchKey } from '../../../shared/domain/text';

const MOST_SUGGESTIONS = 3;

/** The latest price of each line that a crew in this denomination could use, newest first. */
export function collectKnownRates(
  crews: Crew[],
  resources: Resource[],
  wanted: Denomination,
): Resource[] {
  const owners = new Map(crews.map(crew => [crew.id, crew]));
  const latest = new Map<string, Resource>();
  for (const line of resources) {
    const owner = owners.get(line.crewId);
    const isUsable =
      !line.needsRate &&
      owner !== undefined &&
      pricesAlike(line, owner, wanted);
    const key = `${line.category} ${line.rateBasis} ${nameKey(line.description)}`;
    if (isUsable && line.updatedAt > (latest.get(key)?.updatedAt ?? '')) {
      latest.set(key, line);
    }
  }
  return [...latest.values()].sort((a, b) =>
    a.updatedAt < b.updatedAt ? 1 : -1,
  );
}

/** Lines with a word that starts with what was typed. */
export function suggestLines(known: Resource[], typed: string): Resource[] {
  const start = searchKey(typed);
  return start === ''
    ? []
    : known
        .filter(line => ` ${searchKey(line.description)}`.includes(` ${start}`))
        .slice(0, MOST_SUGGESTIONS);
}
