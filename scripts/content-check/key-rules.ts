import type { Language } from '../../libs/core/language';
import { listUniqueMatches, type Problem } from './problem';
import {
  findEnglishString,
  PLACEHOLDER,
  PLURAL_SUFFIX,
  type StringFile,
} from './string-files';

/** Replaces each plural key with one key per CLDR plural category of `language`. */
export function expandPluralKeys(keys: string[], language: Language): string[] {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  const expandedKeys = keys.flatMap(key =>
    PLURAL_SUFFIX.test(key)
      ? pluralCategories.map(category =>
          key.replace(PLURAL_SUFFIX, `_${category}`),
        )
      : [key],
  );
  return [...new Set(expandedKeys)];
}

export function checkKeys({
  file,
  strings,
  expectedKeys,
}: StringFile): Problem[] {
  const missingKeys = expectedKeys.filter(key => !(key in strings));
  const unknownKeys = Object.keys(strings).filter(
    key => !expectedKeys.includes(key),
  );
  return [
    ...missingKeys.map(key => ({ file, key, message: 'missing key' })),
    ...unknownKeys.map(key => ({ file, key, message: 'unknown key' })),
  ];
}

/** A plural form may spell out its number, so its `count` is not compared. */
function formatPlaceholders(key: string, text: string): string {
  const placeholders = listUniqueMatches(text, PLACEHOLDER).filter(
    placeholder => placeholder !== '{{count}}' || !PLURAL_SUFFIX.test(key),
  );
  return placeholders.sort().join(' ') || 'none';
}

export function checkPlaceholders({
  file,
  strings,
  english,
}: StringFile): Problem[] {
  return Object.entries(strings).flatMap(([key, text]) => {
    const actual = formatPlaceholders(key, text);
    const expected = formatPlaceholders(
      key,
      findEnglishString(english, key) ?? text,
    );
    return actual === expected
      ? []
      : [
          {
            file,
            key,
            message: `placeholders: ${actual}, expected ${expected}`,
          },
        ];
  });
}
