import { copyFileSync } from 'node:fs';
import { join } from 'node:path';
import { backUp } from '../src/features/backup/application/backups';
import {
  exportCostLines,
  exportDays,
} from '../src/features/reports/application/exportReport';
import { startSession } from '../src/shared/application/session';
import { createFakeExporter } from './fakeExporter';
import { incomingFile } from './nodeDevice';
import { scratchFolder } from './scratch';

const onProgress = () => undefined;

/** Resolves to a backup kept somewhere other than the device. */
export async function takeBackup(device, store) {
  const path = join(scratchFolder(), 'kept.levelpeg');
  await backUp({ vault: device.vault, store, today: '2027-01-07', onProgress });
  copyFileSync(device.sheet.shared.at(-1), path);
  return path;
}

export async function restoreFrom({ vault }, path) {
  await vault.inspect(incomingFile(path), onProgress);
  await vault.restore();
  return vault.open();
}

export async function exportBoth(store, filter) {
  const job = {
    session: await startSession(store),
    exporter: createFakeExporter(),
    filter,
    onProgress,
  };
  await exportDays(job);
  await exportCostLines(job);
  return job.exporter.files;
}

/** All that a user could get out of the store, as plain JSON. */
export async function exportEverything(store) {
  const crews = await store.listCrews();
  const files = [];
  for (const currency of new Set(crews.map(crew => crew.currency))) {
    files.push(
      ...(await exportBoth(store, {
        ...(await store.getDateSpan()),
        currency,
      })),
    );
  }
  return {
    crews,
    resources: await store.listResources(),
    settings: await store.getSettings(),
    files,
  };
}
