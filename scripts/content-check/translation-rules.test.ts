import { createStringFile, formatProblems, listKeys } from './fixtures';
import { checkLengths, checkUntranslatedSentences } from './translation-rules';

test('reports an English sentence within a translation', () => {
  const file = createStringFile({
    english: { body: 'He left. Then he came back.' },
    strings: { body: 'Il partit. Then he came back.' },
  });
  expect(formatProblems(checkUntranslatedSentences(file))).toEqual([
    'body: identical to English: "Then he came back."',
  ]);
});

test('allows identical names and book titles', () => {
  const strings = {
    option: 'Ali ibn Husayn ibn Ali al-Sajjad',
    source: 'Man la yahduruhu al-faqih',
  };
  expect(
    checkUntranslatedSentences(createStringFile({ english: strings, strings })),
  ).toEqual([]);
});

test('compares the length of a recited segment with its Arabic', () => {
  const original = 'بَ'.repeat(60);
  const arabic = { short: original, valid: original, long: original };
  const strings = {
    short: 'a'.repeat(40),
    valid: 'a'.repeat(105),
    long: 'a'.repeat(220),
  };
  expect(listKeys(checkLengths(createStringFile({ arabic, strings })))).toEqual(
    ['short', 'long'],
  );
});

test('compares the length of other strings with their English', () => {
  const english = { paragraph: 'a'.repeat(400), label: 'Qada' };
  const strings = { paragraph: 'a'.repeat(200), label: 'Prières à rattraper' };
  expect(
    listKeys(checkLengths(createStringFile({ english, strings }))),
  ).toEqual(['paragraph']);
});
