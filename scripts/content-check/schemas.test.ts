import { createChapter, formatProblems, listKeys } from './fixtures';
import { parseFile } from './parse-file';
import {
  chapterSchema,
  chapterStringsSchema,
  eventStringsSchema,
  lessonSchema,
} from './schemas';
import { readContentFile } from '../content/content-directory';

test('reports a missing language file', () => {
  const { problems } = parseFile('xx.json', eventStringsSchema, () =>
    readContentFile('events/xx'),
  );
  expect(formatProblems(problems)).toEqual(['(file): missing file']);
});

test('reports invalid JSON', () => {
  const { problems } = parseFile('en.json', eventStringsSchema, () =>
    JSON.parse('{'),
  );
  expect(problems[0].message).toMatch('SyntaxError');
});

test('rejects a blank string and an unknown field', () => {
  const { problems } = parseFile('en.json', eventStringsSchema, () => ({
    ghadir: { title: ' ', description: 'Text', note: 'Text' },
  }));
  expect(listKeys(problems)).toEqual(['ghadir.title', 'ghadir']);
});

test('rejects an unknown illustration', () => {
  const { problems } = parseFile('lesson.json', lessonSchema, () => ({
    id: 'wudu',
    course: 'prayer',
    order: 1,
    emblem: 'water',
    steps: [{ id: 'face', illustration: 'unknown' }],
  }));
  expect(listKeys(problems)).toEqual(['steps.0.illustration']);
});

test.each([
  [2, false],
  [3, true],
  [8, true],
  [9, false],
])('a timeline of %i entries is valid: %s', (entryCount, isValid) => {
  const { structure } = createChapter({
    correctIndices: [0, 1, 2, 3, 0],
    timeline: Array(entryCount).fill({ hijriYear: 1 }),
  });
  expect(chapterSchema.safeParse(structure).success).toBe(isValid);
});

test.each([
  [5, 'abcd', true],
  [4, 'abcd', false],
  [5, 'abc', false],
  [5, 'abca', false],
])(
  '%i questions with options %s are valid: %s',
  (questionCount, options, isValid) => {
    const questions = Array(questionCount).fill({
      prompt: 'Who?',
      options: [...options],
      explanation: 'Text',
    });
    const { strings } = createChapter({}, { questions }).translations[0];
    expect(chapterStringsSchema.safeParse(strings).success).toBe(isValid);
  },
);
