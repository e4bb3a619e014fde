import { LANGUAGES } from '../../libs/core/language';
import { CHAPTERS_DIRECTORY } from './chapter-rules';
import type { ChapterItem } from './content';
import type { Problem } from './problem';

const OPTION_INDICES = [0, 1, 2, 3];
/** Chance is 25% for each of these shares. */
const MIN_INDEX_PERCENT = 20;
const MAX_INDEX_PERCENT = 30;
const MAX_LONGEST_PERCENT = 40;

function getTruePercent(values: boolean[]): number {
  return Math.round((100 * values.filter(Boolean).length) / values.length);
}

export function checkCorrectIndices(chapters: ChapterItem[]): Problem[] {
  const indices = chapters.flatMap(({ structure }) => structure.correctIndices);
  return OPTION_INDICES.flatMap(optionIndex => {
    const percent = getTruePercent(indices.map(index => index === optionIndex));
    const message = `index ${optionIndex} is correct in ${percent}% of questions, expected ${MIN_INDEX_PERCENT}–${MAX_INDEX_PERCENT}%`;
    return percent < MIN_INDEX_PERCENT || percent > MAX_INDEX_PERCENT
      ? [{ file: CHAPTERS_DIRECTORY, key: 'correctIndices', message }]
      : [];
  });
}

function isLongestOption(options: string[], correctIndex: number): boolean {
  return options.every(
    (option, index) =>
      index === correctIndex || option.length < options[correctIndex].length,
  );
}

export function checkOptionLengths(chapters: ChapterItem[]): Problem[] {
  return LANGUAGES.flatMap(language => {
    const results = chapters.flatMap(({ structure, translations }) => {
      const questions =
        translations.find(translation => translation.language === language)
          ?.strings.questions ?? [];
      return questions.map(({ options }, index) =>
        isLongestOption(options, structure.correctIndices[index]),
      );
    });
    const percent = getTruePercent(results);
    const message = `the correct option is the longest in ${percent}% of ${results.length} questions, expected at most ${MAX_LONGEST_PERCENT}%`;
    return percent > MAX_LONGEST_PERCENT
      ? [
          {
            file: `${CHAPTERS_DIRECTORY}/*/${language}.json`,
            key: 'questions',
            message,
          },
        ]
      : [];
  });
}
