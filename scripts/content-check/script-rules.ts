import { isRightToLeft, type Language } from '../../libs/core/language';
import {
  createProblems,
  formatCharacter,
  listUniqueMatches,
  type Problem,
} from './problem';
import { PLACEHOLDER, type StringFile } from './string-files';

const NON_LATIN_WORD = /(?:(?![\p{Script=Latin}\p{Lm}])\p{L})+/gu;
const NON_ARABIC_WORD = /(?:(?!\p{Script_Extensions=Arabic})\p{L})+/gu;

/** Product names, file formats and units that interface strings keep in Latin letters. */
const LATIN_TOKENS =
  /\b(MP3|M4A|MB|GPS|GeoNames|geonames\.org|CC BY|IANA|NOAA|WMM|World Magnetic Model|British Geological Survey|Android|iOS|iPhone|UTC|GMT)(?![A-Za-z])/g;

/** Letters of a related language, and the middle dot, which resembles the Arabic-Indic zero. */
const FORBIDDEN_CHARACTERS: Partial<Record<Language, RegExp>> = {
  ar: /[یکہھے·]/g,
  fa: /[يكىہے·]/g,
  ur: /[يكى·]/g,
  tr: /[əƏ]/g,
};

export function checkScript({
  file,
  collection,
  language,
  strings,
}: StringFile): Problem[] {
  const foreignWord = isRightToLeft(language)
    ? NON_ARABIC_WORD
    : NON_LATIN_WORD;
  const forbiddenCharacter = FORBIDDEN_CHARACTERS[language];
  return Object.entries(strings).flatMap(([key, text]) => {
    const prose =
      collection === 'interface'
        ? text.replace(PLACEHOLDER, ' ').replace(LATIN_TOKENS, ' ')
        : text;
    const words = listUniqueMatches(prose, foreignWord);
    const characters = forbiddenCharacter
      ? listUniqueMatches(prose, forbiddenCharacter)
      : [];
    return createProblems(file, key, [
      ...(words.length > 0
        ? [`wrong script for ${language}: ${words.join(' ')}`]
        : []),
      ...characters.map(
        character =>
          `wrong character for ${language}: ${formatCharacter(character)}`,
      ),
    ]);
  });
}
