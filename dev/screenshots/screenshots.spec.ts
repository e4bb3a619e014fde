import { test } from '@playwright/test';
import { openScenario } from '../driver/open-scenario';
import { PreviewDriver } from '../driver/preview-driver';
import { SCENARIOS } from '../driver/scenarios';

const PHONE = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 24 },
  fontScale: 1,
};
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
  fontScale: 2,
};
const TABLET = {
  viewport: { width: 820, height: 1180 },
  insets: { top: 24, bottom: 20 },
  fontScale: 1,
};

const VARIANTS = {
  'en-light': { ...PHONE, language: 'en', colorScheme: 'light' },
  'en-dark': { ...PHONE, language: 'en', colorScheme: 'dark' },
  'ur-light': { ...PHONE, language: 'ur', colorScheme: 'light' },
  'fa-dark': { ...PHONE, language: 'fa', colorScheme: 'dark' },
  'fr-light': { ...PHONE, language: 'fr', colorScheme: 'light' },
  'fr-large': { ...SMALL_PHONE, language: 'fr', colorScheme: 'light' },
  'ur-large': { ...SMALL_PHONE, language: 'ur', colorScheme: 'dark' },
  'en-tablet': { ...TABLET, language: 'en', colorScheme: 'light' },
} as const;

for (const [
  variantName,
  { viewport, insets, fontScale, language, colorScheme },
] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ viewport, colorScheme, deviceScaleFactor: 2 });
    for (const [name, scenario] of Object.entries(SCENARIOS)) {
      test(name, async ({ page, context }) => {
        await (
          await context.newCDPSession(page)
        ).send('Emulation.setSafeAreaInsetsOverride', { insets });
        await openScenario(
          new PreviewDriver(page),
          scenario,
          language,
          fontScale,
        );
        await page.screenshot({
          path: `build/screenshots/${variantName}/${name}.png`,
        });
      });
    }
  });
}
