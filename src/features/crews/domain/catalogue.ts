import CATALOGUE from '../../../shared/data/operations.json';
import type { Line } from '../../../shared/domain/line';
import { searchKey } from '../../../shared/domain/text';

export interface Operation {
  id: string;
  name: string;
  group: string;
  unit: string;
  usUnit: string;
  synonyms: string[];
  suggestedResources: Pick<Line, 'category' | 'description' | 'rateBasis'>[];
}

export const OPERATIONS = CATALOGUE as Operation[];

/** The id of an operation that the user names. It is not in the catalogue. */
export const OTHER_OPERATION = 'other';

export function findOperation(id: string): Operation | undefined {
  return OPERATIONS.find(operation => operation.id === id);
}

/** Every word typed must be in the name, the group or a synonym. Names come first. */
export function searchOperations(typed: string): Operation[] {
  // Without its s, a plural also finds the singular.
  const words = searchKey(typed)
    .split(/\s+/)
    .map(word => word.replace(/(...)s$/, '$1'));
  const hasEveryWord = (...texts: string[]) => {
    const text = searchKey(texts.join(' '));
    return words.every(word => text.includes(word));
  };
  const byName = OPERATIONS.filter(({ name }) => hasEveryWord(name));
  const byAnything = OPERATIONS.filter(({ name, group, synonyms }) =>
    hasEveryWord(name, group, ...synonyms),
  );
  return [...new Set([...byName, ...byAnything])];
}
