import { normalizeSearchText } from '../../libs/core/search';

const MIN_ALIAS_LENGTH = 4;
const LATIN_OR_ARABIC_KEY = /^([a-z0-9]+|[\u0600-\u06ff]+)$/;
/** GeoNames' machine transliterations start in lower case, and its airport codes are upper case. */
const GENERATED_NAME = /^[a-z]|^[A-Z]+$/;

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['UAE', 'الإمارات'],
  GB: ['UK', 'Britain', 'Great Britain', 'بريطانيا', 'انگلستان'],
  NL: ['Holland'],
  SA: ['KSA', 'السعودية'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'أمريكا'],
};

export function buildKeys(names: string[]): string[] {
  return [...new Set(names.map(normalizeSearchText))].filter(Boolean);
}

/** Returns "Ismail Khan" and "Khan" for "Dera Ismail Khan". */
function listWordSuffixes(name: string): string[] {
  const words = name.split(/[ -]/);
  return words.slice(1).map((_, index) => words.slice(index + 1).join(' '));
}

/** Returns the keys of the alternate names and of the later words of `names`. */
export function buildAliasKeys(
  names: string[],
  alternateNames: string[],
): string[] {
  const nameKeys = buildKeys(names);
  const writtenNames = alternateNames.filter(
    name => !GENERATED_NAME.test(name),
  );
  return buildKeys([
    ...writtenNames,
    ...names.flatMap(listWordSuffixes),
  ]).filter(
    key =>
      key.length >= MIN_ALIAS_LENGTH &&
      LATIN_OR_ARABIC_KEY.test(key) &&
      !nameKeys.includes(key),
  );
}

export function buildCountryKeys(
  countryCode: string,
  names: string[],
): string[] {
  return buildKeys([
    ...names,
    countryCode,
    ...(COUNTRY_ALIASES[countryCode] ?? []),
  ]);
}
