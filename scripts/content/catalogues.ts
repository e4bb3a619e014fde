import {
  COURSES,
  type ChapterStrings,
  type ChapterStructure,
  type ChapterSummary,
  type LessonStrings,
  type LessonStructure,
  type LessonSummary,
  type TextStrings,
  type TextStructure,
  type TextSummary,
} from '../../libs/content/types';
import { LANGUAGES, type Language } from '../../libs/core/language';
import {
  buildPhraseIndexEntry,
  buildSearchKeys,
  type PhraseIndexEntry,
} from '../../libs/core/text-search';
import { countWords, listItemIds, readContentFile } from './content-directory';
import { findSeriesId, findSeriesNumber, sortTextIds } from './text-order';

const RECITED_WORDS_PER_MINUTE = 55;
const READ_WORDS_PER_MINUTE = 160;

/** Makes "sahifa 20" find a supplication whose title names only its subject. */
const SAHIFA_NAMES = [
  'Sahifa Sajjadiyya',
  'Sahifah',
  'Saheefa Sajjadia',
  'Sahife-i Seccadiye',
  'Səhifeyi-Səccadiyyə',
  'Sahifa Sayyadiya',
  'الصحيفة السجادية',
  'صحیفه سجادیه',
  'dua',
  'دعاء',
  'دعای',
];

function readTextStructures(): TextStructure[] {
  return sortTextIds(listItemIds('texts')).map(id =>
    readContentFile(`texts/${id}/text`),
  );
}

export function buildTextCatalogue(language: Language): TextSummary[] {
  return readTextStructures().map(({ id, category, occasions, segments }) => {
    const readStrings = (code: Language): TextStrings =>
      readContentFile(`texts/${id}/${code}`);
    const { title, occasionLabel } = readStrings(language);
    const names = LANGUAGES.map(readStrings).flatMap(strings => [
      strings.title,
      ...strings.searchAliases,
    ]);
    const wordCount = segments.reduce(
      (sum, { arabic = '', repeatCount = 1 }) =>
        sum + countWords(arabic) * repeatCount,
      0,
    );
    return {
      id,
      category,
      occasions,
      title,
      occasionLabel,
      arabicTitle: readStrings('ar').title,
      seriesId: findSeriesId(id),
      number: findSeriesNumber(id),
      minuteCount: Math.ceil(wordCount / RECITED_WORDS_PER_MINUTE),
      searchKeys: buildSearchKeys(
        id.startsWith('sahifa-') ? [...names, ...SAHIFA_NAMES] : names,
      ),
    };
  });
}

export function buildPhraseIndex(): PhraseIndexEntry[] {
  return readTextStructures().map(({ id, segments }) =>
    buildPhraseIndexEntry(
      id,
      segments.map(segment => segment.arabic ?? ''),
    ),
  );
}

export function buildLessonCatalogue(language: Language): LessonSummary[] {
  return listItemIds('lessons')
    .map(id => {
      const { course, order, emblem } = readContentFile<LessonStructure>(
        `lessons/${id}/lesson`,
      );
      const { title, summary } = readContentFile<LessonStrings>(
        `lessons/${id}/${language}`,
      );
      return { id, course, order, emblem, title, summary };
    })
    .sort(
      (first, second) =>
        COURSES.indexOf(first.course) - COURSES.indexOf(second.course) ||
        first.order - second.order,
    );
}

export function buildChapterCatalogue(language: Language): ChapterSummary[] {
  return listItemIds('chapters')
    .map(id => {
      const { person, order } = readContentFile<ChapterStructure>(
        `chapters/${id}/chapter`,
      );
      const { title, paragraphs } = readContentFile<ChapterStrings>(
        `chapters/${id}/${language}`,
      );
      const minuteCount = Math.ceil(
        countWords(Object.values(paragraphs).join(' ')) / READ_WORDS_PER_MINUTE,
      );
      return { id, person, order, title, minuteCount };
    })
    .sort((first, second) => first.order - second.order);
}
