import { BASES_OF } from '../../../../shared/domain/line';
import { OPERATIONS, searchOperations } from '../../domain/catalogue';
import { suggestName } from '../../domain/crewForm';

test('holds 60 or more operations, each with 3 to 7 unpriced lines', () => {
  expect(OPERATIONS.length).toBeGreaterThanOrEqual(60);
  expect(new Set(OPERATIONS.map(({ id }) => id)).size).toBe(OPERATIONS.length);
  expect(
    OPERATIONS.filter(
      ({ suggestedResources: { length } }) => length < 3 || length > 7,
    ),
  ).toEqual([]);
  for (const line of OPERATIONS.flatMap(
    operation => operation.suggestedResources,
  )) {
    expect(Object.keys(line)).toEqual(['category', 'description', 'rateBasis']);
    expect(BASES_OF[line.category]).toContain(line.rateBasis);
  }
});

test.each([
  ['curb', 'Kerb laying', 'm'],
  [' KÉRBS ', 'Kerb laying', 'm'],
  ['laying pipe', 'Pipe laying', 'm'],
  ['muck shift', 'Bulk excavation', 'm³'],
  ['tarmac', 'Asphalt paving', 't'],
  ['concrete pour', 'Concrete pour', 'm³'],
])('"%s" finds %s first', (typed, name, unit) => {
  expect(searchOperations(typed)[0]).toMatchObject({ name, unit });
});

test.each([
  ['Kerb laying', [], 'Kerb laying'],
  ['Kerb laying', ['KERB LAYING', 'kerb laying 2'], 'Kerb laying 3'],
  ['Cut 2', ['Cut 2'], 'Cut 3'],
  ['x'.repeat(60), ['x'.repeat(60)], `${'x'.repeat(58)} 2`],
])('suggests a free name for %s', (wanted, taken, suggested) => {
  expect(
    suggestName(
      wanted,
      taken.map(name => ({ name })),
    ),
  ).toBe(suggested);
});
