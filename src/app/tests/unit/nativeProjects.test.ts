import { readdirSync, readFileSync } from 'node:fs';
import { dependencies, version } from '../../../../package.json';
import { LIVE_FILE } from '../../../shared/infrastructure/vault/DatabaseFiles';
import { TYPE } from '../../../shared/ui/theme';

// Nothing compiles the native projects in CI, so these hold them to the JavaScript.

const read = path => readFileSync(path, 'utf8');
const xcodeProject = read('ios/Levelpeg.xcodeproj/project.pbxproj');
const permissionsIn = manifest =>
  manifest.match(/<uses-permission[^>]+>/g) ?? [];
const nameOf = permission => /android:name="([^"]+)"/.exec(permission)[1];

test('an Android release removes every permission that a library asks for, and adds none', () => {
  const asked = Object.keys(dependencies)
    .filter(name => readdirSync(`node_modules/${name}`).includes('android'))
    .map(name => `node_modules/${name}/android/src/main`)
    .flatMap(folder =>
      readdirSync(folder)
        .filter(file => file.startsWith('AndroidManifest'))
        .map(file => read(`${folder}/${file}`)),
    )
    .flatMap(permissionsIn);
  const own = permissionsIn(read('android/app/src/main/AndroidManifest.xml'));

  expect(asked).not.toEqual([]);
  expect(own.map(nameOf)).toEqual(expect.arrayContaining(asked.map(nameOf)));
  expect(
    own.filter(permission => !permission.includes('tools:node="remove"')),
  ).toEqual([]);
});

test.each(['xml/data_extraction_rules', 'xml-v28/backup_rules'])(
  "Android's %s cover the database",
  rules => {
    expect(read(`android/app/src/main/res/${rules}.xml`)).toContain(
      `domain="file" path="${LIVE_FILE}"`,
    );
  },
);

test.each([
  ...new Set(Object.values(TYPE).map(style => `${style.fontFamily}.ttf`)),
])('%s is bundled', font => {
  expect(readdirSync('assets/fonts')).toContain(font);
  expect(read('ios/Levelpeg/Info.plist')).toContain(`<string>${font}</string>`);
  expect(xcodeProject).toContain(`${font} in Resources */,`);
});

test('the iOS version is the one that About shows', () => {
  expect(
    new Set(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g)),
  ).toEqual(new Set([version]));
});
