import type { Language } from '../../libs/core/language';
import { createLocale } from '../../libs/localization';
import type { PreviewDriver } from './preview-driver';
import type { Scenario } from './scenarios';

const SETTLE_MS = 700;

export async function openScenario(
  app: PreviewDriver,
  { options, run }: Scenario,
  language: Language,
  fontScale = 1,
): Promise<void> {
  await app.openApp({
    activity: true,
    deviceLanguage: language,
    fontScale,
    ...options,
  });
  await run?.(app, createLocale({ language, digits: null, hourCycle: 24 }));
  await app.page.waitForTimeout(SETTLE_MS);
}
