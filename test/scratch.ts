import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders: string[] = [];

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'levelpeg-'));
  folders.push(folder);
  return folder;
}

export function removeScratchFolders(): void {
  folders
    .splice(0)
    .forEach(folder => rmSync(folder, { recursive: true, force: true }));
}
