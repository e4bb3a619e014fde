import { createStringFile, formatProblems } from './fixtures';
import { checkRecitedGlyphs, checkStringGlyphs } from './glyph-rules';

test('checks a string in every weight of its font', () => {
  const file = createStringFile({ strings: { title: 'Prière ع' } });
  expect(formatProblems(checkStringGlyphs(file))).toEqual(
    ['Regular', 'SemiBold', 'Bold'].map(
      weight => `title: no glyph for "ع" (U+0639) in Inter-${weight}`,
    ),
  );
});

test('checks Urdu reading text in Nastaliq', () => {
  const file = createStringFile({
    language: 'ur',
    strings: { 'segments.s1': 'نماز\u200C\n字' },
  });
  expect(formatProblems(checkStringGlyphs(file))).toEqual([
    'segments.s1: no glyph for "字" (U+5B57) in NotoNastaliqUrdu-Regular',
  ]);
});

test('checks an Arabic title in the recitation font too', () => {
  const file = createStringFile({ language: 'ar', strings: { title: '字' } });
  expect(checkStringGlyphs(file).at(-1)?.message).toMatch('ScheherazadeNew');
});

test('checks recited Arabic in the recitation font', () => {
  const problems = checkRecitedGlyphs({
    file: 'text.json',
    key: 's1',
    arabic: 'صِرَاطَ 字',
  });
  expect(formatProblems(problems)).toEqual([
    's1: no glyph for "字" (U+5B57) in ScheherazadeNew-Regular',
  ]);
});
