import * as fs from 'node:fs';
import { dirname } from 'node:path';
import { Platform } from 'react-native';
import { scratchFolder } from '../scratch';

// react-native-fs on real files, with the rules of RNFSManager.m and RNFSManager.java.

export const DocumentDirectoryPath = scratchFolder();
export const CachesDirectoryPath = scratchFolder();

export const disk = { contentUrls: {}, excludedFromBackup: [], isFull: false };

function checkWritable(path, { mayOverwrite }) {
  if (disk.isFull) {
    throw new Error('write failed: ENOSPC (No space left on device)');
  }
  fs.accessSync(dirname(path));
  if (!mayOverwrite && fs.existsSync(path)) {
    throw new Error('An item with the same name already exists');
  }
}

export const exists = async path => fs.existsSync(path);
export const unlink = async path => fs.rmSync(path, { recursive: true });
export const stat = async path => fs.statSync(path);
export const writeFile = async (path, text, encoding) =>
  fs.writeFileSync(path, text, encoding);

export const readDir = async folder =>
  fs.readdirSync(folder).map(name => ({
    name,
    path: `${folder}/${name}`,
    mtime: fs.statSync(`${folder}/${name}`).mtime,
  }));

export async function mkdir(
  path,
  { NSURLIsExcludedFromBackupKey = false } = {},
) {
  fs.mkdirSync(path, { recursive: true });
  if (NSURLIsExcludedFromBackupKey) {
    disk.excludedFromBackup.push(path);
  }
}

export async function appendFile(path, text, encoding) {
  checkWritable(path, { mayOverwrite: true });
  fs.appendFileSync(path, text, encoding);
}

export async function copyFile(from, to) {
  checkWritable(to, { mayOverwrite: Platform.OS === 'android' });
  fs.copyFileSync(disk.contentUrls[from] ?? from, to);
}

export async function moveFile(from, to) {
  checkWritable(to, { mayOverwrite: Platform.OS === 'android' });
  fs.renameSync(from, to);
}
