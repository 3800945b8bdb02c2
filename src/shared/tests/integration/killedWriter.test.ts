import fc from 'fast-check';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { takeBackup } from '../../../../test/backups';
import { readEverything } from '../../../../test/builders';
import { fillBackup, RESTORE, STEPS } from '../../../../test/killedWriter';
import { createMemoryStore } from '../../../../test/memoryStore';
import { nodeDevice } from '../../../../test/nodeDevice';

const KILLS = 200;
const BUILT = 'build/killed-writer';
const RESTORE_STEP = STEPS.indexOf(RESTORE);

/** What the data must be after no step, one step, two steps and so on. */
async function listStates() {
  const store = createMemoryStore();
  const states = [await readEverything(store)];
  for (const step of STEPS) {
    await (step === RESTORE
      ? store.wipeAll().then(() => fillBackup(store))
      : step(store));
    states.push(await readEverything(store));
  }
  return states;
}

/** Resolves to when each step began. It kills the writer `delay` ms into `step`. */
async function runWriter(folder, backup, { step = Infinity, delay = 0 } = {}) {
  const start = `import('./${BUILT}/killedWriter.mjs').then(writer => writer.runWriter(...process.argv.slice(1)))`;
  const writer = spawn(process.execPath, ['-e', start, folder, backup], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const begun = [];
  writer.stdout.on('data', marks => {
    for (let mark = 0; mark < marks.length; mark += 1) {
      if (begun.push(Number(process.hrtime.bigint()) / 1e6) === step + 1) {
        // A timer is too coarse to land inside a write that takes a millisecond.
        Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, delay);
        writer.kill('SIGKILL');
      }
    }
  });
  await once(writer, 'close');
  return begun;
}

test(`a writer killed at ${KILLS} moments keeps what it acknowledged, and nothing by halves`, async () => {
  // Built once, since compiling TypeScript at each start would take minutes.
  const options = {
    configFile: false,
    logLevel: 'error',
    ssr: { noExternal: true, external: ['better-sqlite3'] },
    build: { ssr: 'test/killedWriter.ts', outDir: BUILT },
  };
  execFileSync(process.execPath, [
    '-e',
    `import('vite').then(vite => vite.build(${JSON.stringify(options)}))`,
  ]);

  const source = nodeDevice();
  const sourceStore = await source.vault.open();
  await fillBackup(sourceStore);
  const backup = await takeBackup(source, sourceStore);
  const states = await listStates();
  const unharmed = await runWriter(nodeDevice().folder, backup);
  expect(unharmed).toHaveLength(states.length);

  const moments = fc.sample(
    fc.noBias(
      fc.tuple(
        fc.oneof(fc.nat(STEPS.length - 1), fc.constant(RESTORE_STEP)),
        fc.nat(1000),
      ),
    ),
    KILLS,
  );
  let interruptedTransactions = 0;
  for (const [step, perMille] of moments) {
    const device = nodeDevice();
    const delay = ((unharmed[step + 1] - unharmed[step]) * perMille) / 1000;
    const acknowledged =
      (await runWriter(device.folder, backup, { step, delay })).length - 1;
    interruptedTransactions += Number(
      await device.files.exists('levelpeg.db-journal'),
    );

    const found = await readEverything(await device.vault.open());
    // The step under way may have committed just before it could say so.
    expect(states.slice(acknowledged, acknowledged + 2)).toContainEqual(found);
    expect(await device.sql('PRAGMA integrity_check')).toEqual([['ok']]);

    if (acknowledged === RESTORE_STEP && found.settings.currency === '£') {
      await device.vault.undoRestore();
      expect(await readEverything(await device.vault.open())).toEqual(
        states[RESTORE_STEP],
      );
    }
    await device.close();
  }
  expect(interruptedTransactions).toBeGreaterThan(0);
}, 600_000);
