/** Renders assets/images/icon.svg into both native projects. Needs Chromium and ImageMagick on PATH. */
import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { chromium, type Page } from '@playwright/test';

interface Variant {
  viewBox: string;
  css: string;
}

const RESOURCES = 'android/app/src/main/res';
const CATALOG = 'ios/Misbah/Images.xcassets';
const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const FULL_BOX = '0 0 1024 1024';
/** Fits the arch inside the circle that Android's launcher and splash masks keep. */
const PADDED_BOX = '-256 -216 1536 1536';
const LAMP_BOX = '237 262 550 550';

const hideLayers = (selector: string) => `${selector} { display: none }`;
const WHITE = 'svg { filter: brightness(0) invert(1) }';

const VARIANTS = {
  square: { viewBox: FULL_BOX, css: '' },
  rounded: { viewBox: FULL_BOX, css: 'svg { clip-path: inset(4% round 20%) }' },
  logo: { viewBox: FULL_BOX, css: hideLayers('#background') },
  foreground: { viewBox: PADDED_BOX, css: hideLayers('#background') },
  background: { viewBox: PADDED_BOX, css: hideLayers('#niche, #arch, #lamp') },
  monochrome: {
    viewBox: PADDED_BOX,
    css: hideLayers('#background, #niche') + WHITE,
  },
  notification: {
    viewBox: LAMP_BOX,
    css: hideLayers('#background, #niche, #arch') + WHITE,
  },
} satisfies Record<string, Variant>;

const ANDROID_IMAGES: [string, string, Variant, number][] = [
  ['mipmap', 'ic_launcher', VARIANTS.rounded, 48],
  ['mipmap', 'ic_launcher_background', VARIANTS.background, 108],
  ['mipmap', 'ic_launcher_foreground', VARIANTS.foreground, 108],
  ['mipmap', 'ic_launcher_monochrome', VARIANTS.monochrome, 108],
  ['drawable', 'ic_notification', VARIANTS.notification, 24],
  ['drawable', 'splashscreen_logo', VARIANTS.foreground, 288],
];

async function renderImage(
  page: Page,
  variant: Variant,
  sizePx: number,
  outputPath: string,
) {
  const svg = readFileSync('assets/images/icon.svg', 'utf8').replace(
    FULL_BOX,
    variant.viewBox,
  );
  await page.setViewportSize({ width: sizePx, height: sizePx });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block } ${variant.css}</style>${svg}`,
  );
  mkdirSync(dirname(outputPath), { recursive: true });
  await page.screenshot({ path: outputPath, omitBackground: true });
}

async function generateIcons() {
  const executablePath = execFileSync('which', ['chromium'], {
    encoding: 'utf8',
  }).trim();
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage();

  for (const [density, scale] of Object.entries(DENSITIES)) {
    for (const [type, name, variant, sizeDp] of ANDROID_IMAGES) {
      await renderImage(
        page,
        variant,
        sizeDp * scale,
        `${RESOURCES}/${type}-${density}/${name}.png`,
      );
    }
  }
  for (const [index, suffix] of ['', '@2x', '@3x'].entries()) {
    await renderImage(
      page,
      VARIANTS.logo,
      200 * (index + 1),
      `${CATALOG}/SplashScreenLogo.imageset/image${suffix}.png`,
    );
  }
  const appIconPath = `${CATALOG}/AppIcon.appiconset/icon.png`;
  await renderImage(page, VARIANTS.square, 1024, appIconPath);
  await browser.close();

  // The App Store rejects an icon that has an alpha channel.
  execFileSync('convert', [
    appIconPath,
    '-alpha',
    'off',
    '-strip',
    `PNG24:${appIconPath}`,
  ]);
}

generateIcons();
