import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

export const LICENCES_FILE = 'src/shared/data/licences.generated.json';

const PACKAGE_FOLDER = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

/** Licence files are wrapped for a terminal, which reads badly on a phone. */
function unwrap(text: string): string {
  return text
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map(paragraph => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

function describePackage(folder: string) {
  const { name, license }: { name: string; license: string } = JSON.parse(
    readFileSync(join(folder, 'package.json'), 'utf8'),
  );
  const file = readdirSync(folder).find(entry => /^licen[cs]e/i.test(entry));
  const text = file
    ? unwrap(readFileSync(join(folder, file), 'utf8'))
    : `Used under the ${license} licence: https://spdx.org/licenses/${license}`;
  return { name, licence: license, text };
}

/** The About screen's list, for the packages that these bundled files came from. */
export function listLicences(sources: string[]): string {
  const folders = new Set(
    sources.flatMap(source => PACKAGE_FOLDER.exec(source)?.[0] ?? []),
  );
  const packages = new Map(
    [...folders]
      .sort()
      .map(describePackage)
      .map(entry => [entry.name, entry]),
  );
  const entries = [
    {
      name: 'Inter',
      licence: 'OFL-1.1',
      text: unwrap(readFileSync('assets/fonts/OFL.txt', 'utf8')),
    },
    ...[...packages.values()].sort((a, b) => (a.name < b.name ? -1 : 1)),
  ];
  return `${JSON.stringify(entries, null, 2)}\n`;
}
