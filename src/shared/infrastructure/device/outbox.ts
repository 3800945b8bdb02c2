import { Platform } from 'react-native';
import {
  CachesDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
} from 'react-native-fs';
import Share from 'react-native-share';
import type { ShareOutcome } from '../../application/ports/Vault';

/** On Android the share library can hand out files from the cache folder only. */
export const OUTBOX = `${CachesDirectoryPath}/exports`;

// The receiving app may read a file well after the sheet has closed.
const KEPT_FOR_MS = 24 * 60 * 60 * 1000;

export async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Shares the file that `write` makes. */
export async function shareFile(
  name: string,
  type: string,
  write: (path: string) => Promise<void>,
): Promise<ShareOutcome> {
  await mkdir(OUTBOX);
  for (const old of await readDir(OUTBOX)) {
    if (old.name === name || Date.now() - Number(old.mtime) > KEPT_FOR_MS) {
      await unlink(old.path);
    }
  }

  const path = `${OUTBOX}/${name}`;
  try {
    await write(path);
  } catch (error) {
    await removeIfPresent(path);
    throw error;
  }
  const { success: isShared } = await Share.open({
    url: `file://${path}`,
    type,
    failOnCancel: false,
  });
  if (isShared) {
    return 'shared';
  }
  return Platform.OS === 'android' ? 'unknown' : 'dismissed';
}
