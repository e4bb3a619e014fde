import type { Content } from './content';
import {
  createChapter,
  createText,
  EMPTY_CONTENT,
  formatProblems,
} from './fixtures';
import {
  checkDirectoryNames,
  checkReferences,
  checkUniqueIds,
} from './id-rules';

const runCheck = (check: typeof checkReferences, content: Partial<Content>) =>
  formatProblems(check({ ...EMPTY_CONTENT, ...content }));

test('reports an unknown next text', () => {
  const texts = [
    createText({ nextTextId: 'kumayl' }),
    createText({ nextTextId: 'x' }),
  ];
  expect(runCheck(checkReferences, { texts })).toEqual([
    'nextTextId: unknown id "x"',
  ]);
});

test('reports an unknown section start', () => {
  const texts = [
    createText({ segments: [{ id: 's1' }], sectionStartIds: ['s1', 'x'] }),
  ];
  expect(runCheck(checkReferences, { texts })).toEqual([
    'sectionStartIds: unknown id "x"',
  ]);
});

test('reports an unknown recitation', () => {
  const lessons: Content['lessons'] = [
    {
      file: 'file',
      translations: [],
      structure: {
        id: 'wudu',
        course: 'prayer',
        order: 1,
        emblem: 'water',
        steps: [{ id: 'face', recitationIds: ['x'] }],
      },
    },
  ];
  expect(runCheck(checkReferences, { lessons })).toEqual([
    'steps.face.recitationIds: unknown id "x"',
  ]);
});

test("reports a chapter's unknown person and event", () => {
  const chapters = [
    createChapter({ person: 'x', timeline: [{ hijriYear: 1, eventId: 'y' }] }),
  ];
  expect(runCheck(checkReferences, { chapters })).toEqual([
    'person: unknown id "x"',
    'timeline.0.eventId: unknown id "y"',
  ]);
});

test("reports an event's unknown text", () => {
  const events: Content['events'] = [
    {
      file: 'file',
      translations: [],
      structure: [
        {
          id: 'ghadir',
          type: 'other',
          hijriMonth: 12,
          hijriDay: 18,
          textIds: ['x'],
        },
      ],
    },
  ];
  expect(runCheck(checkReferences, { events })).toEqual([
    'ghadir.textIds: unknown id "x"',
  ]);
});

test('reports a duplicate segment id', () => {
  const texts = [createText({ segments: [{ id: 's1' }, { id: 's1' }] })];
  expect(runCheck(checkUniqueIds, { texts })).toEqual([
    'segments: duplicate id "s1"',
  ]);
});

test('reports an id that differs from its directory name', () => {
  const texts = [createText({}), createText({ id: 'x' })];
  expect(runCheck(checkDirectoryNames, { texts })).toEqual([
    'id: id "x" differs from the directory name',
  ]);
});
