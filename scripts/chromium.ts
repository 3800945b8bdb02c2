import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];

/** Playwright's launch options for the Chromium on PATH, or in CHROMIUM_PATH. */
export function chromiumOptions() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(
      existsSync,
    );
  if (!executablePath) {
    throw new Error(
      'Chromium is not on PATH. Install it, or set CHROMIUM_PATH to it or to Chrome.',
    );
  }
  return {
    executablePath,
    args: ['--font-render-hinting=none', '--disable-lcd-text'],
  };
}
