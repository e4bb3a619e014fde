import type {
  ChapterStrings,
  ChapterStructure,
  TextStructure,
} from '../../libs/content/types';
import type { Language } from '../../libs/core/language';
import type { ChapterItem, Content } from './content';
import type { Problem } from './problem';
import type { StringFile } from './string-files';

export const EMPTY_CONTENT: Content = {
  texts: [],
  recitations: [],
  lessons: [],
  chapters: [],
  persons: [],
  events: [],
  interfaceTranslations: [],
};

export function formatProblems(problems: Problem[]): string[] {
  return problems.map(({ key, message }) => `${key}: ${message}`);
}

export function listKeys(problems: Problem[]): string[] {
  return problems.map(({ key }) => key);
}

export function createStringFile(fields: Partial<StringFile>): StringFile {
  return {
    file: 'fr.json',
    collection: 'texts',
    language: 'fr',
    strings: {},
    english: {},
    arabic: {},
    expectedKeys: [],
    ...fields,
  };
}

export function createText(
  structure: Partial<TextStructure>,
): Content['texts'][number] {
  return {
    file: 'texts/kumayl/text.json',
    structure: {
      id: 'kumayl',
      category: 'dua',
      occasions: [],
      segments: [],
      ...structure,
    },
    translations: [],
  };
}

export function createChapter(
  structure: Partial<ChapterStructure>,
  strings: Partial<ChapterStrings> = {},
  language: Language = 'en',
): ChapterItem {
  return {
    file: 'chapters/ali-1/chapter.json',
    structure: {
      id: 'ali-1',
      person: 'ali',
      order: 1,
      correctIndices: [],
      timeline: [],
      ...structure,
    },
    translations: [
      {
        file: `chapters/ali-1/${language}.json`,
        language,
        strings: {
          title: 'Title',
          paragraphs: {},
          sources: 'Sources',
          timeline: [],
          questions: [],
          ...strings,
        },
      },
    ],
  };
}
