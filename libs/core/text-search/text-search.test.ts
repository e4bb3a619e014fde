import { listTexts, loadPhraseIndex, loadSegment } from '../../content';
import {
  buildPhraseIndexEntry,
  isPhraseQuery,
  searchPhrase,
  searchTitles,
} from '.';

describe('searchTitles', () => {
  test.each([
    ['Kumail', 'dua-kumayl'],
    ['komeil', 'dua-kumayl'],
    ['کمیل', 'dua-kumayl'],
    ['كُمَيْل', 'dua-kumayl'],
    ['  DUA  KUMAYL ', 'dua-kumayl'],
    ['sahifa 20', 'sahifa-20'],
    ['sahifa20', 'sahifa-20'],
    ['صحیفه ۲۰', 'sahifa-20'],
    ['۲۰', 'sahifa-20'],
    ['ramadan 20', 'ramadan-day-20'],
    ['ashura ziyarat', 'ziyarat-ashura'],
    ['Tevessül', 'dua-tawassul'],
    ['الافتتاح', 'dua-iftitah'],
    ['arbain', 'ziyarat-arbaeen'],
  ])('"%s" finds %s first', (query, expectedId) => {
    expect(searchTitles(listTexts('en'), query)[0].id).toBe(expectedId);
  });

  test('a number does not match a longer number', () => {
    expect(
      searchTitles(listTexts('en'), 'sahifa 5').map(({ number }) => number),
    ).not.toContain(54);
  });

  test('punctuation alone finds nothing', () => {
    expect(searchTitles(listTexts('en'), '|?')).toEqual([]);
  });
});

describe('searchPhrase', () => {
  test.each(['يَا سَرِيعَ الرِّضَا', 'يا سريع الرضا', 'یا سریع الرضا'])(
    '"%s" finds its segment of Kumayl',
    query => {
      const { segmentIndex } = searchPhrase(loadPhraseIndex(), query).find(
        ({ textId }) => textId === 'dua-kumayl',
      );
      expect(loadSegment('dua-kumayl', segmentIndex).arabic).toContain('سَرِيعَ');
    },
  );

  test('a phrase that spans two segments finds the first', () => {
    const index = [buildPhraseIndexEntry('text', ['', 'يَا نُورُ', 'يَا قُدُّوسُ'])];
    expect(searchPhrase(index, 'نور يا قدوس')).toEqual([
      { textId: 'text', segmentIndex: 1 },
    ]);
  });

  test.each(['kumayl', 'يا'])('"%s" is not a phrase query', query => {
    expect(isPhraseQuery(query)).toBe(false);
  });
});
