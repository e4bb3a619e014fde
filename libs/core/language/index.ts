export const LANGUAGES = [
  'en',
  'ar',
  'fa',
  'ur',
  'az',
  'tr',
  'fr',
  'es',
] as const;

export type Language = (typeof LANGUAGES)[number];

/** Arabic, Persian and Urdu: written in Arabic script, right to left. */
export function isRightToLeft(language: Language): boolean {
  return language === 'ar' || language === 'fa' || language === 'ur';
}

/** Returns the first supported language among BCP 47 `languageTags`, or English. */
export function findSupportedLanguage(languageTags: string[]): Language {
  const matches = languageTags.map(tag =>
    LANGUAGES.find(language => language === tag.split('-')[0]),
  );
  return matches.find(Boolean) ?? 'en';
}
