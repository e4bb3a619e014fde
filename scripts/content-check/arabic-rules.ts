import { transliterateMuqattaat } from '../../libs/core/transliteration/muqattaat';
import { countWords } from '../content/content-directory';
import type { Content } from './content';
import {
  createProblems,
  formatCharacter,
  listUniqueMatches,
  type Problem,
} from './problem';

export interface RecitedSegment {
  file: string;
  key: string;
  arabic: string;
}

const MAX_WORD_COUNT = 30;
const NON_STANDARD_CHARACTER = /[^\u0621-\u063A\u0641-\u0652\u0670 ،؟]/gu;
const WORD = /[\p{L}\p{M}]+/gu;
const LETTER_WITH_MARKS = /\p{L}\p{M}*/gu;
const VOWEL_OR_SUKUN = /[\u064B-\u0650\u0652\u0670]/;
const DAMMA = '\u064F';
const KASRA = '\u0650';
const SHADDA = '\u0651';
/** The name "Amr" ends in a silent waw. */
const SILENT_WAW_WORD = /عَمْر[\u064C\u064D]و$/;

/** Each argument is a letter with its marks. */
function isLetterVocalised(letter: string, previous = '', next = ''): boolean {
  switch (letter) {
    case 'ا':
    case 'آ':
    case 'ى':
      return true;
    case 'و':
      return previous.includes(DAMMA);
    case 'ي':
      return previous.includes(KASRA);
    case 'ل':
      // The article's lam is assimilated to a sun letter.
      return next.includes(SHADDA);
    default:
      return VOWEL_OR_SUKUN.test(letter);
  }
}

function isWordVocalised(word: string): boolean {
  const letters = word.match(LETTER_WITH_MARKS) ?? [];
  return (
    transliterateMuqattaat(word) !== undefined ||
    SILENT_WAW_WORD.test(word) ||
    letters.every((letter, index) =>
      isLetterVocalised(letter, letters[index - 1], letters[index + 1]),
    )
  );
}

export function checkArabic({ file, key, arabic }: RecitedSegment): Problem[] {
  const wordCount = countWords(arabic);
  return createProblems(file, key, [
    ...(arabic === arabic.normalize('NFC') ? [] : ['not in NFC']),
    ...listUniqueMatches(arabic, NON_STANDARD_CHARACTER).map(
      character => `non-standard character ${formatCharacter(character)}`,
    ),
    ...listUniqueMatches(arabic, WORD)
      .filter(word => !isWordVocalised(word))
      .map(word => `unvocalised word ${word}`),
    ...(wordCount > MAX_WORD_COUNT
      ? [`${wordCount} words, expected at most ${MAX_WORD_COUNT}`]
      : []),
  ]);
}

export function listRecitedSegments({
  texts,
  recitations,
}: Content): RecitedSegment[] {
  const segmentLists = [
    ...texts.map(({ file, structure }) => ({
      file,
      prefix: 'segments',
      segments: structure.segments,
    })),
    ...recitations.flatMap(({ file, structure }) =>
      Object.entries(structure).map(([prefix, segments]) => ({
        file,
        prefix,
        segments,
      })),
    ),
  ];
  return segmentLists.flatMap(({ file, prefix, segments }) =>
    segments.flatMap(({ id, arabic }) =>
      arabic ? [{ file, key: `${prefix}.${id}`, arabic }] : [],
    ),
  );
}
