import type { Language } from '../../libs/core/language';
import { createProblems, type Problem } from './problem';
import {
  findEnglishString,
  PLACEHOLDER,
  type StringFile,
} from './string-files';

/** Keys of names and book titles, which several languages spell alike. */
const NAME_KEY = /(^|\.)(sources?|name|epithet)$/;
const SENTENCE_BOUNDARY = /(?<=[.!?…][”»"]?)\s+/;
/** Excludes capitalised words and their particles, such as "ibn" and "al-". */
const COMMON_WORD = /(?<=^|\s)(?!(?:ibn|bint?)\s)\p{Ll}{2,}(?=$|[\s.,;:!?])/gu;
const MIN_COMMON_WORD_COUNT = 2;

/** Typical letter counts of the same passage, relative to English. */
const RELATIVE_LENGTHS: Record<Language, number> = {
  en: 1,
  ar: 0.72,
  fa: 0.8,
  ur: 0.85,
  az: 1,
  tr: 1,
  fr: 1.05,
  es: 1.05,
};
/** Recited Arabic is terser than Arabic prose. */
const RECITED_RELATIVE_LENGTH = 0.6;
const MAX_LENGTH_RATIO = 1.6;
/** Added to both letter counts, because short strings vary more. */
const SMOOTHING_LETTER_COUNT = 30;

function isSentence(text: string): boolean {
  return (text.match(COMMON_WORD) ?? []).length >= MIN_COMMON_WORD_COUNT;
}

export function checkUntranslatedSentences({
  file,
  language,
  strings,
  english,
}: StringFile): Problem[] {
  if (language === 'en') {
    return [];
  }
  return Object.entries(strings)
    .filter(([key]) => !NAME_KEY.test(key))
    .flatMap(([key, text]) => {
      const englishSentences =
        findEnglishString(english, key)?.split(SENTENCE_BOUNDARY) ?? [];
      const sentences = text
        .split(SENTENCE_BOUNDARY)
        .filter(
          sentence =>
            englishSentences.includes(sentence) && isSentence(sentence),
        );
      return createProblems(
        file,
        key,
        sentences.map(sentence => `identical to English: "${sentence}"`),
      );
    });
}

function countLetters(text: string): number {
  return text.replace(PLACEHOLDER, '').replace(/\P{L}/gu, '').length;
}

/** Compares a recited segment's translation with its Arabic, and any other string with its English. */
export function checkLengths({
  file,
  language,
  strings,
  english,
  arabic,
}: StringFile): Problem[] {
  return Object.entries(strings).flatMap(([key, text]) => {
    const isRecited = key in arabic;
    const original = isRecited ? arabic[key] : findEnglishString(english, key);
    if (!original) {
      return [];
    }
    const originalLength = isRecited
      ? RECITED_RELATIVE_LENGTH
      : RELATIVE_LENGTHS.en;
    const expectedCount = Math.round(
      (countLetters(original) * RELATIVE_LENGTHS[language]) / originalLength,
    );
    const letterCount = countLetters(text);
    const ratio =
      (letterCount + SMOOTHING_LETTER_COUNT) /
      (expectedCount + SMOOTHING_LETTER_COUNT);
    const message = `length: ${letterCount} letters, expected about ${expectedCount} from the ${isRecited ? 'Arabic' : 'English'}`;
    return Math.max(ratio, 1 / ratio) > MAX_LENGTH_RATIO
      ? [{ file, key, message }]
      : [];
  });
}
