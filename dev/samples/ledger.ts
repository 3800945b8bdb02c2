import { OPERATIONS } from '../../src/features/crews/domain/catalogue';
import type { Store } from '../../src/shared/application/ports/Store';
import type { ProgressListener } from '../../src/shared/application/ports/Vault';
import type { Crew, CrewPlan } from '../../src/shared/domain/crew';
import { type LocalDate, plusDays } from '../../src/shared/domain/dates';
import type { Category, RateBasis } from '../../src/shared/domain/line';
import { buildDay, type LineSpec } from './build';
import { dayInventor } from './inventDay';
import { type Random, seededRandom } from './random';
import { crewOn } from './siteCrews';

/** How many jobs came one after another. Only the last one's crews are active. */
export const LEDGER_JOBS = { usual: 1, large: 10 };
export type LedgerSize = keyof typeof LEDGER_JOBS;

const CREWS_PER_JOB = 12;
export const DAYS_PER_JOB = 500;

const LINE_KINDS: [Category, string, RateBasis, number][] = [
  ['plant', 'Excavator', 'per_hour', 140],
  ['plant', 'Dumper', 'per_hour', 70],
  ['plant', 'Roller', 'per_day', 480],
  ['plant', 'Small tools', 'per_day', 60],
  ['labour', 'Foreman', 'per_day', 560],
  ['labour', 'Operator', 'per_hour', 52],
  ['labour', 'Labourer', 'per_hour', 41],
  ['material', 'Aggregate', 'per_unit', 9],
  ['material', 'Concrete', 'per_unit', 14],
  ['material', 'Fuel', 'per_day', 190],
  ['subcontractor', 'Haulage', 'per_unit', 4],
  ['subcontractor', 'Traffic control', 'lump_sum_day', 640],
];

export function inventCrew(
  random: Random,
  terms: Partial<Crew>,
  lineCount = LINE_KINDS.length,
): CrewPlan {
  const about = (typical: number) =>
    String(Number((typical * random.between(0.7, 1.3)).toFixed(2)));
  const lines = Array.from({ length: lineCount }, (_, index): LineSpec => {
    const [category, name, basis, rate] =
      LINE_KINDS[index % LINE_KINDS.length]!;
    const quantity =
      basis === 'per_unit' ? about(1) : random.pick(['1', '1', '2', '3']);
    const extras = {
      Labourer: { overtimeAfter: '8', overtimeRate: about(rate * 1.5) },
      Excavator: { standbyRate: about(rate / 2) },
    }[name];
    return [
      category,
      index < LINE_KINDS.length ? name : `${name} ${index}`,
      basis === 'lump_sum_day' ? '1' : quantity,
      about(rate),
      basis,
      extras,
    ];
  });
  return crewOn(
    random.pick(OPERATIONS).id,
    { revenueRatePerUnit: about(8 * lineCount), ...terms },
    lines,
  );
}

export async function seedLedger(
  store: Store,
  { size, seed, today }: { size: LedgerSize; seed: number; today: LocalDate },
  onProgress?: ProgressListener,
): Promise<void> {
  const jobs = LEDGER_JOBS[size];
  for (let age = jobs - 1; age >= 0; age -= 1) {
    // Seeded by job, so that both sizes have the very same active crews.
    const random = seededRandom(seed * 100 + age);
    const crews = Array.from({ length: CREWS_PER_JOB }, (_, index) => {
      const plan = inventCrew(random, {
        name: `Crew ${age * CREWS_PER_JOB + index + 1}`,
        archived: age > 0,
      });
      return {
        plan,
        invent: dayInventor(plan, random.between(1, 1.3), random),
      };
    });
    for (const { plan } of crews) {
      await store.saveCrew(plan.crew, plan.resources);
    }

    const BATCH = 50;
    for (let done = 0; done < DAYS_PER_JOB; done += BATCH) {
      const daysAgo = (age + 1) * DAYS_PER_JOB - done;
      const dates = Array.from({ length: BATCH }, (_, index) =>
        plusDays(today, index - daysAgo),
      );
      await store.saveDay(
        ...dates.flatMap(date =>
          crews.map(({ plan, invent }) => buildDay(plan, date, invent())),
        ),
      );
      onProgress?.(1 - (daysAgo - BATCH) / (jobs * DAYS_PER_JOB));
    }
  }
}
