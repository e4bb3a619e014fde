import type { ChapterStructure } from '../../libs/content/types';
import type { CalendarEvent } from '../../libs/core/calendar';
import { countWords } from '../content/content-directory';
import type { ChapterItem } from './content';
import { createProblems, type Problem } from './problem';

type TimelineDate = ChapterStructure['timeline'][number];

export const CHAPTERS_DIRECTORY = 'assets/content/chapters';

/** Sixty in total. */
export const CHAPTER_COUNTS: Record<string, number> = {
  prophet: 10,
  fatima: 4,
  ali: 8,
  hasan: 3,
  husayn: 7,
  sajjad: 3,
  baqir: 3,
  sadiq: 3,
  kazim: 3,
  rida: 3,
  jawad: 3,
  hadi: 3,
  askari: 3,
  mahdi: 4,
};
const MIN_WORD_COUNT = 450;
const MAX_WORD_COUNT = 700;

export function checkChapterCounts(chapters: ChapterItem[]): Problem[] {
  const persons = chapters.map(({ structure }) => structure.person);
  return [...new Set([...Object.keys(CHAPTER_COUNTS), ...persons])].flatMap(
    key => {
      const count = persons.filter(person => person === key).length;
      const expectedCount = CHAPTER_COUNTS[key] ?? 0;
      const message = `${count} chapters, expected ${expectedCount}`;
      return count === expectedCount
        ? []
        : [{ file: CHAPTERS_DIRECTORY, key, message }];
    },
  );
}

export function checkWordCount({ translations }: ChapterItem): Problem[] {
  return translations
    .filter(({ language }) => language === 'en')
    .flatMap(({ file, strings }) => {
      const wordCount = countWords(Object.values(strings.paragraphs).join(' '));
      const message = `${wordCount} words, expected ${MIN_WORD_COUNT}–${MAX_WORD_COUNT}`;
      return wordCount < MIN_WORD_COUNT || wordCount > MAX_WORD_COUNT
        ? [{ file, key: 'paragraphs', message }]
        : [];
    });
}

/** Compares only the fields that both dates have. */
function isBefore(first: TimelineDate, second: TimelineDate): boolean {
  for (const field of ['hijriYear', 'hijriMonth', 'hijriDay'] as const) {
    const [firstValue, secondValue] = [first[field], second[field]];
    if (firstValue === undefined || secondValue === undefined) {
      return false;
    }
    if (firstValue !== secondValue) {
      return firstValue < secondValue;
    }
  }
  return false;
}

function matchesEvent(entry: TimelineDate, event: CalendarEvent): boolean {
  const dates = [event, ...(event.otherDates ?? [])];
  return (
    (event.hijriYear === undefined || event.hijriYear === entry.hijriYear) &&
    dates.some(
      ({ hijriMonth, hijriDay }) =>
        hijriMonth === entry.hijriMonth && hijriDay === entry.hijriDay,
    )
  );
}

export function checkTimeline(
  { file, structure: { timeline } }: ChapterItem,
  events: CalendarEvent[],
): Problem[] {
  return timeline.flatMap((entry, index) => {
    const event = events.find(({ id }) => id === entry.eventId);
    const isOutOfOrder = timeline
      .slice(0, index)
      .some(previous => isBefore(entry, previous));
    return createProblems(file, `timeline.${index}`, [
      ...(isOutOfOrder ? ['date precedes that of an earlier entry'] : []),
      ...(event && !matchesEvent(entry, event)
        ? [`date differs from that of event "${event.id}"`]
        : []),
    ]);
  });
}
