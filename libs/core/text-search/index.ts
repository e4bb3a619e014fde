import { normalizeSearchText } from '../search';

export const MAX_QUERY_LENGTH = 200;

const MIN_PHRASE_LENGTH = 5;
const MAX_PHRASE_MATCH_COUNT = 20;

export interface SearchableTitle {
  /** Normalized titles and aliases in every language, each enclosed in `|`. */
  searchKeys: string;
  /** The text's number in its series. */
  number?: number;
}

export function buildSearchKeys(names: string[]): string {
  return `|${[...new Set(names.map(normalizeSearchText))].join('|')}|`;
}

/** Lower is better. Undefined if a word or number of the query is missing from the title. */
function rankTitle(
  { searchKeys, number }: SearchableTitle,
  wholeQuery: string,
  words: string[],
  numbers: number[],
): number | undefined {
  if (numbers.some(value => value !== number)) {
    // "15 Sha'ban" is part of a name, not a number in a series.
    return words.length > 0 && searchKeys.includes(`|${wholeQuery}|`)
      ? 0
      : undefined;
  }
  if (searchKeys.includes(`|${wholeQuery}|`)) {
    return 0;
  }
  if (searchKeys.includes(`|${wholeQuery}`)) {
    return 1;
  }
  if (searchKeys.includes(wholeQuery)) {
    return 2;
  }
  const hasAllWords = (text: string): boolean =>
    words.every(word => text.includes(word));
  if (!hasAllWords(searchKeys)) {
    return undefined;
  }
  // The words in another order are as good as an exact match if they make up a whole name.
  const isWholeName = searchKeys
    .split('|')
    .some(name => name.length === words.join('').length && hasAllWords(name));
  return isWholeName ? 0 : 3;
}

/** Returns the matching `titles`, the best first. Ties keep their order. */
export function searchTitles<Title extends SearchableTitle>(
  titles: Title[],
  query: string,
): Title[] {
  const wholeQuery = normalizeSearchText(query);
  if (!wholeQuery) {
    return [];
  }
  const tokens = query
    .split(/\s+/)
    .flatMap(token => normalizeSearchText(token).match(/\d+|\D+/g) ?? []);
  const numbers = tokens.map(Number).filter(Number.isInteger);
  const words = tokens.filter(token => !Number.isInteger(Number(token)));
  return titles
    .flatMap(title => {
      const rank = rankTitle(title, wholeQuery, words, numbers);
      return rank === undefined
        ? []
        : [{ title, rank: numbers.length > 0 ? 0 : rank }];
    })
    .sort((first, second) => first.rank - second.rank)
    .map(({ title }) => title);
}

/** The normalized Arabic of one text, joined so that a phrase can span segments. */
export interface PhraseIndexEntry {
  textId: string;
  letters: string;
  /** The offset in `letters` at which each segment ends. */
  segmentEnds: number[];
}

export interface PhraseMatch {
  textId: string;
  segmentIndex: number;
}

/** Normalizes word by word, so that a phrase has the same letters wherever it starts. */
function normalizePhrase(phrase: string): string {
  return phrase.split(/\s+/).map(normalizeSearchText).join('');
}

export function buildPhraseIndexEntry(
  textId: string,
  arabicSegments: string[],
): PhraseIndexEntry {
  let letters = '';
  const segmentEnds = arabicSegments.map(arabic => {
    letters += normalizePhrase(arabic);
    return letters.length;
  });
  return { textId, letters, segmentEnds };
}

export function isPhraseQuery(query: string): boolean {
  return (
    /[\u0621-\u064a]/.test(query) &&
    normalizePhrase(query).length >= MIN_PHRASE_LENGTH
  );
}

/** Finds the first segment of each text in which `query` occurs. */
export function searchPhrase(
  index: PhraseIndexEntry[],
  query: string,
): PhraseMatch[] {
  const phrase = normalizePhrase(query);
  return index
    .flatMap(({ textId, letters, segmentEnds }) => {
      const offset = letters.indexOf(phrase);
      return offset < 0
        ? []
        : [
            {
              textId,
              segmentIndex: segmentEnds.findIndex(end => end > offset),
            },
          ];
    })
    .slice(0, MAX_PHRASE_MATCH_COUNT);
}
