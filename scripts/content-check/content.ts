import type { z } from 'zod';
import type {
  ChapterStrings,
  ChapterStructure,
  LessonStrings,
  LessonStructure,
  TextStrings,
  TextStructure,
} from '../../libs/content/types';
import type { Language } from '../../libs/core/language';
import type * as schemas from './schemas';

export interface Translation<Strings = object> {
  file: string;
  language: Language;
  strings: Strings;
}

/** A valid structure file and those of its language files that are valid. */
export interface Item<Structure, Strings = object> {
  file: string;
  structure: Structure;
  translations: Translation<Strings>[];
}

export type ChapterItem = Item<ChapterStructure, ChapterStrings>;

/** Recitations, persons and events have one item each, or none if it is invalid. */
export interface Content {
  texts: Item<TextStructure, TextStrings>[];
  recitations: Item<z.infer<typeof schemas.recitationsSchema>>[];
  lessons: Item<LessonStructure, LessonStrings>[];
  chapters: ChapterItem[];
  persons: Item<z.infer<typeof schemas.personsSchema>>[];
  events: Item<z.infer<typeof schemas.eventsSchema>>[];
  interfaceTranslations: Translation[];
}

export function findEnglish<Strings>(
  translations: Translation<Strings>[],
): Strings | undefined {
  return translations.find(({ language }) => language === 'en')?.strings;
}
