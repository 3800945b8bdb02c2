import { chromium } from '@playwright/test';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { chromiumOptions } from './chromium';

// Derives every icon from assets/mark.svg, which is one rect and plain paths.

const ANDROID_RES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/Levelpeg/Images.xcassets';

const svg = readFileSync('assets/mark.svg', 'utf8');

function write(path: string, content: string | Buffer) {
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content);
}

function vectorDrawable(
  paths: { fill: string | null; d: string | null }[],
  margin: number,
): string {
  const size = 72 + 2 * margin;
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/mark.svg by npm run icons. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${size}dp" android:height="${size}dp"
    android:viewportWidth="${size}" android:viewportHeight="${size}">
    <group android:translateX="${margin}" android:translateY="${margin}">
${paths.map(({ fill, d }) => `        <path android:fillColor="${fill}" android:pathData="${d}" />`).join('\n')}
    </group>
</vector>
`;
}

async function main() {
  const browser = await chromium.launch(chromiumOptions());
  const page = await browser.newPage();
  await page.setContent(svg);
  const ground = await page.locator('rect').getAttribute('fill');
  const paths = await page.locator('path').evaluateAll(all =>
    all.map(path => ({
      fill: path.getAttribute('fill'),
      d: path.getAttribute('d'),
    })),
  );

  async function draw(size: number, background: string | null) {
    await page.setViewportSize({ width: size, height: size });
    await page.setContent(
      `<body style="margin:0;display:grid;background:${background ?? 'none'}">${svg}`,
    );
    return page.screenshot({ omitBackground: background === null });
  }

  write(
    'src/shared/data/mark.generated.json',
    `${JSON.stringify({ ground, paths }, null, 2)}\n`,
  );
  // An adaptive icon's layer is 108 wide, of which the middle 72 show.
  write(
    `${ANDROID_RES}/drawable/ic_launcher_foreground.xml`,
    vectorDrawable(paths, 18),
  );
  const disc = vectorDrawable(
    [{ fill: ground, d: 'M0 36a36 36 0 1 0 72 0a36 36 0 1 0-72 0z' }, ...paths],
    0,
  );
  write(`${ANDROID_RES}/drawable/launch_mark.xml`, disc);
  // Android 7 has no adaptive icons.
  write(`${ANDROID_RES}/mipmap-anydpi/ic_launcher.xml`, disc);
  // The App Store refuses an icon with transparency, and iOS rounds the corners itself.
  write(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, await draw(1024, ground));
  write(`${IOS_ASSETS}/LaunchMark.imageset/mark@3x.png`, await draw(288, null));
  await browser.close();
}

void main();
