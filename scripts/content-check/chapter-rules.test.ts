import type { CalendarEvent } from '../../libs/core/calendar';
import {
  CHAPTER_COUNTS,
  checkChapterCounts,
  checkTimeline,
  checkWordCount,
} from './chapter-rules';
import { createChapter, formatProblems, listKeys } from './fixtures';

test('requires sixty chapters with a fixed count per person', () => {
  const chapters = Object.entries(CHAPTER_COUNTS).flatMap(([person, count]) =>
    Array(count).fill(createChapter({ person })),
  );
  expect(chapters).toHaveLength(60);
  expect(formatProblems(checkChapterCounts(chapters.slice(1)))).toEqual([
    'prophet: 9 chapters, expected 10',
  ]);
});

test.each([
  [449, 1],
  [450, 0],
  [700, 0],
  [701, 1],
])('%i English words give %i problems', (wordCount, problemCount) => {
  const chapter = createChapter(
    {},
    { paragraphs: { p1: 'word '.repeat(wordCount) } },
  );
  expect(checkWordCount(chapter)).toHaveLength(problemCount);
});

test('reports a timeline entry that is out of order', () => {
  const timeline = [
    { hijriYear: -1 },
    { hijriYear: 2, hijriMonth: 9 },
    { hijriYear: 2 },
    { hijriYear: 2, hijriMonth: 8 },
  ];
  expect(listKeys(checkTimeline(createChapter({ timeline }), []))).toEqual([
    'timeline.3',
  ]);
});

test.each([
  [11, 5, 13, 0],
  [11, 6, 3, 0],
  [11, 6, 13, 1],
  [12, 6, 3, 1],
])(
  'the event date %i-%i-%i gives %i problems',
  (hijriYear, hijriMonth, hijriDay, problemCount) => {
    const event: CalendarEvent = {
      id: 'fatima',
      type: 'martyrdom',
      hijriYear: 11,
      hijriMonth: 6,
      hijriDay: 3,
      otherDates: [{ hijriMonth: 5, hijriDay: 13 }],
    };
    const chapter = createChapter({
      timeline: [{ hijriYear, hijriMonth, hijriDay, eventId: 'fatima' }],
    });
    expect(checkTimeline(chapter, [event])).toHaveLength(problemCount);
  },
);
