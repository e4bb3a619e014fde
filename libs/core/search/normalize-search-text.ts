import { convertDigitsToAscii } from './digits';

/** Latin accents, Arabic vowel marks, combining hamza and Quranic annotation signs. */
const COMBINING_MARKS =
  /[\u0300-\u036f\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed]/g;

/** Spaces, punctuation, modifier letters (ʿ ʾ), bidi marks, joiners, standalone hamza and tatweel. */
const SEPARATORS =
  /[\s!-/:-@[-`{-~\u00a1-\u00bf\u02b0-\u02ff\u060c\u061b-\u0621\u0640\u066a-\u066d\u06d4\u2000-\u206f]/g;

/** Letters that Unicode does not decompose, by the form that they are folded to. */
const VARIANTS_BY_LETTER: Record<string, string> = {
  ae: 'æ',
  d: 'đð',
  e: 'əǝ',
  h: 'ħ',
  i: 'ı',
  l: 'ł',
  o: 'ø',
  oe: 'œ',
  ss: 'ß',
  th: 'þ',
  '\u0627': '\u0671', // alef: alef wasla
  '\u0643': '\u06a9\u06aa', // kaf: keheh, swash kaf
  '\u0646': '\u06ba', // noon: noon ghunna
  '\u0647': '\u0629\u06be\u06c1\u06c3\u06d5', // heh: teh marbuta, doachashmee, goal forms, ae
  '\u064a': '\u0649\u06cc\u06d0\u06d2', // yeh: alef maksura, Farsi yeh, e, yeh barree
};

const letterByVariant = new Map(
  Object.entries(VARIANTS_BY_LETTER).flatMap(([letter, variants]) =>
    variants.split('').map(variant => [variant, letter] as const),
  ),
);
const LETTER_VARIANTS = new RegExp(
  `[${Object.values(VARIANTS_BY_LETTER).join('')}]`,
  'g',
);
const LEADING_ARABIC_ARTICLE = /^ال(?=.)/;

/** Returns a comparison key, equal for spellings that differ only by keyboard, case or marks. */
export function normalizeSearchText(text: string): string {
  return convertDigitsToAscii(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(SEPARATORS, '')
    .replace(
      LETTER_VARIANTS,
      variant => letterByVariant.get(variant) ?? variant,
    )
    .replace(LEADING_ARABIC_ARTICLE, '');
}
