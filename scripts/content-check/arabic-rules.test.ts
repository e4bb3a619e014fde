import { checkArabic } from './arabic-rules';

const listMessages = (arabic: string) =>
  checkArabic({ file: 'text.json', key: 's1', arabic }).map(
    ({ message }) => message,
  );

test.each(['بِسْمِ اللَّهِ الرَّحْمٰنِ الرَّحِيمِ', 'قَالُوا، عَلَى', 'نُورًا', 'يس'])(
  'accepts %s',
  arabic => {
    expect(listMessages(arabic.normalize('NFC'))).toEqual([]);
  },
);

test.each(['قال', 'قالَ', 'الحَمْدُ', 'يَومِ', 'رَبّ'])(
  'reports the unvocalised word %s',
  word => {
    expect(listMessages(word)).toEqual([`unvocalised word ${word}`]);
  },
);

test('reports shadda before a vowel as not NFC', () => {
  expect(listMessages('رَب\u0651\u0650')).toEqual(['not in NFC']);
});

test('reports a non-standard letter', () => {
  expect(listMessages('لَکَ')).toEqual(['non-standard character "ک" (U+06A9)']);
});

test('limits a segment to 30 words', () => {
  expect(listMessages('قُلْ '.repeat(30))).toEqual([]);
  expect(listMessages('قُلْ '.repeat(31))).toEqual([
    '31 words, expected at most 30',
  ]);
});
