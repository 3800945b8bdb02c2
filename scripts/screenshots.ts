import { cpSync } from 'node:fs';

// Picks the README's pictures from those that e2e/tour.flow.ts takes.
const PICTURES = {
  crews: 'light-390/crews-evening',
  'resource-sheet': 'light-390/resource-sheet',
  'shift-result': 'light-390/shift-result',
  reports: 'dark-390/reports',
};

for (const [name, source] of Object.entries(PICTURES)) {
  cpSync(`build/screens/${source}.png`, `docs/images/${name}.png`);
}
