import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
} from 'react-native-fs';
import { type DatabaseFiles, SAFETY_FOLDER } from '../vault/DatabaseFiles';
import { openNitroDriver } from './nitroDriver';
import { OUTBOX, removeIfPresent, shareFile } from './outbox';

// nitro-sqlite uses the same folder: Documents on iOS, filesDir on Android.
const pathOf = (name: string) => `${DocumentDirectoryPath}/${name}`;

export const deviceFiles: DatabaseFiles = {
  pathOf,
  prepare: () =>
    mkdir(pathOf(SAFETY_FOLDER), { NSURLIsExcludedFromBackupKey: true }),
  open: async name => openNitroDriver(name),
  exists: name => exists(pathOf(name)),
  remove: name => removeIfPresent(pathOf(name)),
  move: (from, to) => moveFile(pathOf(from), pathOf(to)),
  share: (name, shownName) =>
    shareFile(shownName, 'application/octet-stream', path =>
      copyFile(pathOf(name), path),
    ),

  async removeCopies() {
    await removeIfPresent(pathOf(SAFETY_FOLDER));
    await removeIfPresent(OUTBOX);
  },
};
