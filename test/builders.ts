import { buildPlan } from '../dev/samples/build';

export { buildDay, buildLine, buildPlan } from '../dev/samples/build';

export const UNPRICED = [
  'plant',
  'Saw',
  '1',
  '0',
  'per_day',
  { needsRate: true },
];

/** The crew of the worked examples: 2,400.00 a day, and 80 m to break even. */
export function kerbCrew(terms = {}, moreLines = []) {
  return buildPlan(terms, [
    ['plant', 'Excavator', '1', '120', 'per_hour'],
    ['labour', 'Kerb layer', '3', '400', 'per_day'],
    ['material', 'Kerb units', '1', '15', 'per_unit'],
    ...moreLines,
  ]);
}

export async function savePlans(store, ...plans) {
  for (const { crew, resources } of plans) {
    await store.saveCrew(crew, resources);
  }
}

export async function readEverything(store) {
  return {
    crews: await store.listCrews(),
    resources: await store.listResources(),
    days: await store.readDays({}),
    settings: await store.getSettings(),
  };
}
