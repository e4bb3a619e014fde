// Hermes has no Intl.PluralRules, and i18next would pick wrong Arabic plurals without an error.
import 'intl-pluralrules';
import {
  createInstance,
  type ParseKeys,
  type ResourceKey,
  type TFunction,
} from 'i18next';
import type { Language } from '../core/language';
import { convertDigits, type DigitStyle } from './digits';

export type TranslationKey = ParseKeys;

const TRANSLATION_LOADERS: Record<Language, () => ResourceKey> = {
  en: () => require('./en/translation.json'),
  ar: () => require('./ar/translation.json'),
  fa: () => require('./fa/translation.json'),
  ur: () => require('./ur/translation.json'),
  az: () => require('./az/translation.json'),
  tr: () => require('./tr/translation.json'),
  fr: () => require('./fr/translation.json'),
  es: () => require('./es/translation.json'),
};

/** Every translated string is written in `digitStyle`, its interpolated numbers included. */
export function createTranslator(
  language: Language,
  digitStyle: DigitStyle,
): TFunction {
  // i18next shares post-processors between instances, so the name is unique to its arguments.
  const name = `digits-${language}-${digitStyle}`;
  const i18next = createInstance().use({
    type: 'postProcessor',
    name,
    process: (text: string) => convertDigits(text, language, digitStyle),
  });
  i18next.init({
    lng: language,
    fallbackLng: false,
    initAsync: false,
    resources: { [language]: { translation: TRANSLATION_LOADERS[language]() } },
    interpolation: { escapeValue: false },
    postProcess: name,
  });
  return i18next.t;
}
