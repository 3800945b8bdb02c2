import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { relative } from 'node:path';
import { dependencies } from '../package.json';
import { LICENCES_FILE, listLicences } from './licences';

// All of a release build that can be done without Xcode or the Android SDK.

const OUT = 'build/bundle';
const PLATFORMS = ['android', 'ios'] as const;
const MAX_BYTES = 4_000_000;
const CLI = 'node_modules/react-native/cli.js';
const HERMESC: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const MUST_NOT_SHIP =
  /^(dev|test|e2e|bench|scripts)\/|^src\/.*\/tests\/|^node_modules\/(react-native-web|react-dom|better-sqlite3)\//;

type Platform = (typeof PLATFORMS)[number];

const node = (...args: string[]) =>
  execFileSync(process.execPath, args, {
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
const megabytes = (file: string) =>
  `${(statSync(file).size / 1e6).toFixed(2)} MB`;

function checkAutolinking(platform: Platform): string[] {
  const config: {
    dependencies: Record<string, { platforms: Record<Platform, unknown> }>;
  } = JSON.parse(node(CLI, 'config', '--platform', platform));
  const native = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  for (const name of native) {
    assert(
      config.dependencies[name]?.platforms[platform],
      `${name} is not autolinked on ${platform}`,
    );
  }
  return native;
}

function checkCodegen(platform: Platform, libraries: string[]): string[] {
  const folder = `${OUT}/codegen-${platform}`;
  node(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path',
    '.',
    '--targetPlatform',
    platform,
    '--outputPath',
    folder,
  );
  const generated = readdirSync(folder, { recursive: true }).join();
  const specs = libraries.flatMap(
    (name): string | never[] =>
      JSON.parse(readFileSync(`node_modules/${name}/package.json`, 'utf8'))
        .codegenConfig?.name ?? [],
  );
  for (const spec of specs) {
    assert(
      generated.includes(spec),
      `Codegen wrote nothing for ${spec} on ${platform}`,
    );
  }
  return specs;
}

/** Returns the files that went into the bundle. */
function bundle(platform: Platform): string[] {
  const [script, map, bytecode] = [
    `${OUT}/${platform}.js`,
    `${OUT}/${platform}.map`,
    `${OUT}/${platform}.hbc`,
  ];
  node(
    CLI,
    'bundle',
    '--platform',
    platform,
    // Metro's cache outlives a change to babel.config.js.
    '--reset-cache',
    '--dev',
    'false',
    '--entry-file',
    'index.js',
    '--bundle-output',
    script,
    '--sourcemap-output',
    map,
    '--assets-dest',
    OUT,
  );
  execFileSync(
    `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`,
    ['-O', '-w', '-emit-binary', '-out', bytecode, script],
  );
  console.log(
    `${platform}: ${megabytes(script)} of JavaScript, ${megabytes(bytecode)} of Hermes bytecode`,
  );

  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(map, 'utf8'),
  );
  const leaks = sources
    .map(source => relative('.', source).replaceAll('\\', '/'))
    .filter(source => MUST_NOT_SHIP.test(source));
  assert(
    leaks.length === 0,
    `The ${platform} bundle holds files that must not ship: ${leaks.join(', ')}`,
  );
  assert(
    statSync(script).size < MAX_BYTES,
    `The ${platform} bundle is over 4 MB`,
  );
  assert(
    /__workletHash=\d/.test(readFileSync(script, 'utf8')),
    `The ${platform} bundle has no compiled worklets, and would crash at launch`,
  );
  return sources;
}

rmSync(OUT, { recursive: true, force: true });
mkdirSync(OUT, { recursive: true });

const shipped = PLATFORMS.flatMap(platform => {
  const libraries = checkAutolinking(platform);
  console.log(
    `${platform}: ${libraries.length} libraries autolinked, ${checkCodegen(platform, libraries).length} through codegen`,
  );
  return bundle(platform);
});

const licences = listLicences(shipped);
if (licences !== readFileSync(LICENCES_FILE, 'utf8')) {
  writeFileSync(LICENCES_FILE, licences);
  assert.fail(
    `The shipped packages have changed. ${LICENCES_FILE} is now up to date: commit it.`,
  );
}
