import type { Store } from '../../src/shared/application/ports/Store';
import type {
  ProgressListener,
  Vault,
} from '../../src/shared/application/ports/Vault';
import { type LocalDate, toLocalDate } from '../../src/shared/domain/dates';
import { inventCrew, seedLedger } from './ledger';
import { seededRandom } from './random';
import { seedSite } from './site';

interface Sample {
  name: string;
  fill(
    store: Store,
    today: LocalDate,
    onProgress: ProgressListener,
  ): Promise<void>;
}

export function findSample(params: URLSearchParams): Sample | undefined {
  const name = params.get('sample');
  const seed = Number(params.get('seed')) || 1;
  if (name === 'wide') {
    const { crew, resources } = inventCrew(
      seededRandom(seed),
      { name: 'Two hundred lines' },
      200,
    );
    return {
      name: `${name}-${seed}`,
      fill: store => store.saveCrew(crew, resources),
    };
  }
  if (name === 'usual' || name === 'large') {
    return {
      name: `${name}-${seed}`,
      fill: (store, today, onProgress) =>
        seedLedger(store, { size: name, seed, today }, onProgress),
    };
  }
  return name === 'site' ? { name, fill: seedSite } : undefined;
}

/** Builds the sample once a day, so that it ends on yesterday and survives a reload. */
export async function prepareSample(
  vault: Vault,
  sample: Sample,
  onProgress: ProgressListener,
): Promise<void> {
  const today = toLocalDate(new Date());
  const builtOn = `levelpeg-built-${sample.name}`;
  if (localStorage.getItem(builtOn) !== today) {
    onProgress(0);
    const store = await vault.open();
    await store.wipeAll();
    await sample.fill(store, today, onProgress);
    localStorage.setItem(builtOn, today);
  }
}
