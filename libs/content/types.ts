import type { Occasion } from '../core/occasions';
import type { SearchableTitle } from '../core/text-search';
import type { EmblemId, IllustrationId } from './illustration-ids';

export const TEXT_CATEGORIES = ['dua', 'ziyarat', 'sahifa'] as const;
export const COURSES = ['roots', 'branches', 'prayer', 'night_prayer'] as const;

export type TextCategory = (typeof TEXT_CATEGORIES)[number];
export type SeriesId =
  'taqibat' | 'ramadanDays' | 'weekdayZiyarat' | 'weekdayDuas' | 'munajat';
export type Course = (typeof COURSES)[number];

export interface SegmentStructure {
  id: string;
  /** Absent in an instruction. */
  arabic?: string;
  repeatCount?: number;
}

export interface Segment extends SegmentStructure {
  /** The translation or instruction. Recited segments have none in Arabic. */
  translation?: string;
}

export interface TextStructure {
  id: string;
  category: TextCategory;
  occasions: Occasion[];
  sectionStartIds?: string[];
  nextTextId?: string;
  segments: SegmentStructure[];
}

export interface TextStrings {
  title: string;
  searchAliases: string[];
  occasionLabel: string;
  recommendedBy: string;
  whenRecited: string;
  source: string;
  segments: Record<string, string>;
}

export type LibraryText = Omit<TextStructure & TextStrings, 'segments'> & {
  segments: Segment[];
};

export interface TextSummary
  extends
    Pick<TextStructure, 'id' | 'category' | 'occasions'>,
    Pick<TextStrings, 'title' | 'occasionLabel'>,
    SearchableTitle {
  arabicTitle: string;
  seriesId?: SeriesId;
  minuteCount: number;
}

export interface Recitation {
  title: string;
  segments: Segment[];
}

export interface LessonStructure {
  id: string;
  course: Course;
  order: number;
  emblem: EmblemId;
  steps: {
    id: string;
    illustration?: IllustrationId | EmblemId;
    ruling?: 'obligatory' | 'recommended';
    recitationIds?: string[];
  }[];
}

export interface LessonStrings {
  title: string;
  summary: string;
  sources: string;
  steps: Record<string, { title: string; body: string }>;
}

export type LessonStep = LessonStructure['steps'][number] &
  LessonStrings['steps'][string];
export type Lesson = Omit<LessonStructure & LessonStrings, 'steps'> & {
  steps: LessonStep[];
};
export type LessonSummary = Pick<
  Lesson,
  'id' | 'course' | 'order' | 'emblem' | 'title' | 'summary'
>;

export interface ChapterStructure {
  id: string;
  person: string;
  order: number;
  correctIndices: number[];
  timeline: {
    hijriYear: number;
    hijriMonth?: number;
    hijriDay?: number;
    eventId?: string;
  }[];
}

export interface ChapterStrings {
  title: string;
  paragraphs: Record<string, string>;
  sources: string;
  timeline: string[];
  questions: { prompt: string; options: string[]; explanation: string }[];
}

export type TimelineEntry = ChapterStructure['timeline'][number] & {
  label: string;
};
export type QuizQuestion = ChapterStrings['questions'][number] & {
  correctIndex: number;
};

export interface ChapterSummary extends Pick<
  ChapterStructure,
  'id' | 'person' | 'order'
> {
  title: string;
  minuteCount: number;
}

export interface Chapter extends Pick<
  ChapterStrings,
  'paragraphs' | 'sources'
> {
  timeline: TimelineEntry[];
  questions: QuizQuestion[];
}

export interface Person {
  id: string;
  birthYear: number;
  deathYear?: number;
  name: string;
  epithet: string;
}

export interface EventStrings {
  title: string;
  description: string;
}

export interface Licence {
  name: string;
  spdxId: string;
  text: string;
}
