import type { Content } from './content';
import {
  createChapter,
  createStringFile,
  createText,
  EMPTY_CONTENT,
  formatProblems,
  listKeys,
} from './fixtures';
import { checkKeys, checkPlaceholders } from './key-rules';
import { listStringFiles } from './list-string-files';

const checkContentKeys = (content: Partial<Content>) =>
  formatProblems(
    listStringFiles({ ...EMPTY_CONTENT, ...content }).flatMap(checkKeys),
  );

test.each([
  [
    'fr',
    [
      'segments.s1: missing key',
      'segments.s2: missing key',
      'segments.s3: unknown key',
    ],
  ],
  ['ar', ['segments.s2: missing key', 'segments.s3: unknown key']],
] as const)(
  'compares the segments of %s with the structure',
  (language, expected) => {
    const text = createText({
      segments: [{ id: 's1', arabic: 'قُلْ' }, { id: 's2' }],
    });
    const strings = {
      title: 'a',
      searchAliases: ['a'],
      occasionLabel: 'a',
      recommendedBy: 'a',
      whenRecited: 'a',
      source: 'a',
      segments: { s3: 'a' },
    };
    text.translations.push({ file: 'file', language, strings });
    expect(checkContentKeys({ texts: [text] })).toEqual(expected);
  },
);

test('requires a label for each timeline entry', () => {
  const chapters = [createChapter({ timeline: [{ hijriYear: 1 }] })];
  expect(checkContentKeys({ chapters })).toEqual(['timeline.0: missing key']);
});

test('requires every CLDR plural form', () => {
  const strings = { days_one: 'a', days_other: 'a' };
  const interfaceTranslations = (['en', 'fr'] as const).map(language => ({
    file: 'file',
    language,
    strings,
  }));
  expect(checkContentKeys({ interfaceTranslations })).toEqual([
    'days_many: missing key',
  ]);
});

test('reports differing placeholders', () => {
  const english = { a: '{{x}} {{y}}', b: '{{x}}', c: '{{count}}' };
  const strings = { a: '{{y}} {{x}}', b: '{{z}}', c: 'un' };
  expect(
    listKeys(checkPlaceholders(createStringFile({ english, strings }))),
  ).toEqual(['b', 'c']);
});

test('a plural form may omit only count', () => {
  const english = { late_other: '{{prayer}} {{count}}' };
  const strings = { late_two: '{{prayer}}', late_few: '{{count}}' };
  expect(
    listKeys(checkPlaceholders(createStringFile({ english, strings }))),
  ).toEqual(['late_few']);
});
