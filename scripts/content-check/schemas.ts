import { z } from 'zod';
import {
  EMBLEM_IDS,
  ILLUSTRATION_IDS,
} from '../../libs/content/illustration-ids';
import {
  COURSES,
  TEXT_CATEGORIES,
  type ChapterStrings,
  type ChapterStructure,
  type EventStrings,
  type LessonStrings,
  type LessonStructure,
  type Person,
  type SegmentStructure,
  type TextStrings,
  type TextStructure,
} from '../../libs/content/types';
import type { CalendarEvent } from '../../libs/core/calendar';
import { PERIODS, WEEKDAYS } from '../../libs/core/occasions';
import { PRAYERS } from '../../libs/core/prayer-times';

const text = z.string().regex(/\S/, 'blank string');
const id = z.string().regex(/^[\w-]+$/, 'invalid id');
const ids = z.array(id);
const order = z.int().min(1);
const hijriYear = z.int().refine(year => year !== 0, 'year 0 does not exist');
const hijriMonth = z.int().min(1).max(12);
const hijriDay = z.int().min(1).max(30);

const segment = z.strictObject({
  id,
  arabic: text.optional(),
  repeatCount: z.int().min(1).optional(),
}) satisfies z.ZodType<SegmentStructure>;

const occasion = z.strictObject({
  weekday: z.enum(WEEKDAYS).optional(),
  hijriMonth: hijriMonth.optional(),
  hijriDays: z.array(hijriDay).min(1).optional(),
  period: z.enum(PERIODS).optional(),
  afterPrayer: z.enum([...PRAYERS, 'any']).optional(),
});

export const textSchema = z.strictObject({
  id,
  category: z.enum(TEXT_CATEGORIES),
  occasions: z.array(occasion),
  sectionStartIds: ids.optional(),
  nextTextId: id.optional(),
  segments: z.array(segment).min(1),
}) satisfies z.ZodType<TextStructure>;

export const recitationsSchema = z.record(id, z.array(segment).min(1));

const step = z.strictObject({
  id,
  illustration: z.enum([...ILLUSTRATION_IDS, ...EMBLEM_IDS]).optional(),
  ruling: z.enum(['obligatory', 'recommended']).optional(),
  recitationIds: ids.optional(),
});

export const lessonSchema = z.strictObject({
  id,
  course: z.enum(COURSES),
  order,
  emblem: z.enum(EMBLEM_IDS),
  steps: z.array(step).min(1),
}) satisfies z.ZodType<LessonStructure>;

const timelineEntry = z.strictObject({
  hijriYear,
  hijriMonth: hijriMonth.optional(),
  hijriDay: hijriDay.optional(),
  eventId: id.optional(),
});

export const chapterSchema = z.strictObject({
  id,
  person: id,
  order,
  correctIndices: z.array(z.int().min(0).max(3)).length(5),
  timeline: z.array(timelineEntry).min(3).max(8),
}) satisfies z.ZodType<ChapterStructure>;

export const personsSchema = z.array(
  z.strictObject({ id, birthYear: hijriYear, deathYear: hijriYear.optional() }),
) satisfies z.ZodType<Omit<Person, 'name' | 'epithet'>[]>;

export const eventsSchema = z.array(
  z.strictObject({
    id,
    hijriMonth,
    hijriDay,
    hijriYear: hijriYear.optional(),
    type: z.enum(['birth', 'martyrdom', 'other']),
    isMourning: z.boolean().optional(),
    isNight: z.boolean().optional(),
    needsMoonSighting: z.boolean().optional(),
    otherDates: z.array(z.strictObject({ hijriMonth, hijriDay })).optional(),
    textIds: ids.optional(),
  }),
) satisfies z.ZodType<CalendarEvent[]>;

export const textStringsSchema = z.strictObject({
  title: text,
  searchAliases: z.array(text),
  occasionLabel: text,
  recommendedBy: text,
  whenRecited: text,
  source: text,
  segments: z.record(id, text),
}) satisfies z.ZodType<TextStrings>;

export const recitationStringsSchema = z.record(
  id,
  z.strictObject({ title: text, segments: z.record(id, text) }),
);

export const lessonStringsSchema = z.strictObject({
  title: text,
  summary: text,
  sources: text,
  steps: z.record(id, z.strictObject({ title: text, body: text })),
}) satisfies z.ZodType<LessonStrings>;

const question = z.strictObject({
  prompt: text,
  options: z
    .array(text)
    .length(4)
    .refine(
      options => new Set(options).size === options.length,
      'duplicate options',
    ),
  explanation: text,
});

export const chapterStringsSchema = z.strictObject({
  title: text,
  paragraphs: z.record(id, text),
  sources: text,
  timeline: z.array(text),
  questions: z.array(question).length(5),
}) satisfies z.ZodType<ChapterStrings>;

export const personStringsSchema = z.record(
  id,
  z.strictObject({ name: text, epithet: text }) satisfies z.ZodType<
    Pick<Person, 'name' | 'epithet'>
  >,
);

export const eventStringsSchema = z.record(
  id,
  z.strictObject({
    title: text,
    description: text,
  }) satisfies z.ZodType<EventStrings>,
);

export const interfaceStringsSchema: z.ZodType<object> = z.lazy(() =>
  z.record(z.string(), z.union([text, z.array(text), interfaceStringsSchema])),
);
