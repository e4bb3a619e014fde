import type { Language } from '../core/language';

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ar: 'العربية',
  fa: 'فارسی',
  ur: 'اردو',
  az: 'Azərbaycanca',
  tr: 'Türkçe',
  fr: 'Français',
  es: 'Español',
};
