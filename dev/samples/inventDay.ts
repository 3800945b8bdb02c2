import { costCrew } from '../../src/shared/domain/costing';
import type { CrewPlan } from '../../src/shared/domain/crew';
import type { LostReason } from '../../src/shared/domain/day';
import type { DayEntry } from './build';
import type { Random } from './random';

const DELAYS: [LostReason, string][] = [
  ['weather', 'Showers from mid-morning, stood down until the ground drained.'],
  ['weather', 'Frost, late start.'],
  ['breakdown', 'Hydraulic hose burst. Fitter on site by 11.'],
  ['materials', 'Second delivery did not arrive until after lunch.'],
  ['access', 'Haul road blocked by the utility contractor.'],
  ['instruction', 'Held for the engineer to confirm levels.'],
];

const REMARKS = [
  'Clear run, no hold-ups.',
  'Working around an unmarked cable near the junction.',
  'New starter inducted in the morning.',
  'Moved to the east side after lunch.',
];

/** Makes the entries of a believable crew, whose usual output is `pace` × its break-even. */
export function dayInventor(
  { crew, resources }: CrewPlan,
  pace: number,
  random: Random,
): () => DayEntry {
  const usual = Number(costCrew(crew, resources).breakEvenUnits) * pace;
  const shift = Number(crew.shiftHours);
  const machine = resources.find(
    line => line.category === 'plant' && line.rateBasis === 'per_hour',
  );
  const material = resources.find(
    line => line.category === 'material' && line.rateBasis === 'per_unit',
  );
  const outputIn = (hours: number) =>
    ((usual * random.between(0.78, 1.22) * hours) / shift).toFixed(0);

  return () => {
    if (random.chance(0.11)) {
      const lost = random.pick([1, 1.5, 2, 3]);
      const [lostReason, note] = random.pick(DELAYS);
      return {
        production: outputIn(shift - lost),
        lostHours: String(lost),
        lostReason,
        note,
      };
    }
    if (random.chance(0.08)) {
      return {
        production: outputIn(shift + 1.5),
        hoursWorked: String(shift + 2),
      };
    }
    if (random.chance(0.04)) {
      const income = [
        {
          key: 0,
          description: 'Dayworks',
          amount: random.pick(['480', '720', '1100']),
        },
      ];
      return {
        production: outputIn(shift - 2),
        income,
        note: 'Two hours on dayworks for the client, sheet signed.',
      };
    }
    if (machine && random.chance(0.05)) {
      return {
        production: outputIn(shift - 2),
        lines: { [machine.description]: { hours: '5' } },
        note: `${machine.description} off hire at noon.`,
      };
    }
    const production = outputIn(shift);
    if (material && random.chance(0.05)) {
      const used = (
        Number(production) *
        Number(material.quantity) *
        1.08
      ).toFixed(0);
      return {
        production,
        lines: { [material.description]: { used } },
        note: 'One section redone after a level check.',
      };
    }
    return {
      production,
      note: random.chance(0.07) ? random.pick(REMARKS) : '',
    };
  };
}
