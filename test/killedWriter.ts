import { writeSync } from 'node:fs';
import { plusDays } from '../src/shared/domain/dates';
import { restoreFrom } from './backups';
import { buildDay, kerbCrew, savePlans } from './builders';
import { nodeDevice } from './nodeDevice';

// The script of a process that is killed. It runs on any store, so that the
// fake can say what must be left after each step.

function site(name) {
  return [1, 2, 3].map(number => {
    const { crew, resources } = kerbCrew({
      id: `${name}${number}`,
      name: `${name} ${number}`,
    });
    return {
      crew,
      resources: resources.map(line => ({
        ...line,
        id: crew.id + line.description,
      })),
    };
  });
}

function closeDay(store, plans, day, production) {
  const date = plusDays('2027-01-01', day);
  return store.saveDay(
    ...plans.map(plan => ({
      ...buildDay(plan, date, { production }),
      id: plan.crew.id + date + production,
    })),
  );
}

export async function fillBackup(store) {
  await savePlans(store, ...site('Old'));
  await closeDay(store, site('Old'), 9, '99');
  await store.setSettings({ currency: '£', lastBackupOn: '2027-01-07' });
}

export const RESTORE = 'restore';

export const STEPS = [
  ...site('New').map(plan => store => savePlans(store, plan)),
  store => closeDay(store, site('New'), 0, '50'),
  store => closeDay(store, site('New'), 0, '60'),
  store =>
    store.saveResource(
      ...site('New').map(({ resources }) => ({ ...resources[0], rate: '130' })),
    ),
  store => closeDay(store, site('New'), 1, '70'),
  store => store.deleteOrArchiveCrew('New1'),
  RESTORE,
  store => closeDay(store, site('Old'), 2, '80'),
  store => closeDay(store, site('Old'), 9, '90'),
];

/** Prints one character when ready, and one more as each step is acknowledged. */
export async function runWriter(folder, backupPath) {
  const device = nodeDevice(folder);
  writeSync(1, '>');
  let store = await device.vault.open();
  for (const step of STEPS) {
    if (step === RESTORE) {
      store = await restoreFrom(device, backupPath);
    } else {
      await step(store);
    }
    writeSync(1, '.');
  }
}
