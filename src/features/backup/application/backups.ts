import type { Store } from '../../../shared/application/ports/Store';
import type {
  ProgressListener,
  Vault,
} from '../../../shared/application/ports/Vault';
import { type LocalDate, plusDays } from '../../../shared/domain/dates';

const REMIND_AFTER_DAYS = 14;

interface BackupJob {
  vault: Vault;
  store: Store;
  today: LocalDate;
  onProgress: ProgressListener;
  askIfShared(): Promise<boolean>;
}

/** A backup is recorded only once it is known to have been shared. */
export async function backUp({
  vault,
  store,
  today,
  onProgress,
  askIfShared,
}: BackupJob): Promise<void> {
  const record = { lastBackupOn: today };
  const outcome = await vault.shareBackup(
    `levelpeg-backup_${today}.levelpeg`,
    { ...(await store.getSettings()), ...record },
    onProgress,
  );
  if (
    outcome === 'shared' ||
    (outcome === 'unknown' && (await askIfShared()))
  ) {
    await store.setSettings(record);
  }
}

/**
 * Due once a result has been in no backup for 14 days, or the results have run
 * 14 days past the last one. Dismissing it gives another 14 days' peace.
 */
export async function isBackupDue(
  store: Store,
  today: LocalDate,
): Promise<boolean> {
  const { lastBackupOn, reminderDismissedOn } = await store.getSettings();
  const longAgo = plusDays(today, -REMIND_AFTER_DAYS);
  if (reminderDismissedOn !== null && reminderDismissedOn > longAgo) {
    return false;
  }
  const exposed = lastBackupOn
    ? [
        { from: plusDays(lastBackupOn, 1), to: longAgo },
        { from: plusDays(lastBackupOn, REMIND_AFTER_DAYS) },
      ]
    : [{ to: longAgo }];
  const found = await Promise.all(
    exposed.map(range => store.listDays({ ...range, limit: 1 })),
  );
  return found.some(days => days.length > 0);
}
