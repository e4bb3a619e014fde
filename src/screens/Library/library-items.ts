import {
  TEXT_CATEGORIES,
  type SeriesId,
  type TextCategory,
  type TextSummary,
} from '../../../libs/content';
import type { PhraseMatch } from '../../../libs/core/text-search';

export const LIBRARY_FILTERS = [
  'all',
  'bookmarked',
  ...TEXT_CATEGORIES,
] as const;

export type LibraryFilter = (typeof LIBRARY_FILTERS)[number];

export type LibraryEntry =
  | { kind: 'text'; key: string; text: TextSummary }
  | { kind: 'series'; key: string; seriesId: SeriesId; textCount: number }
  | { kind: 'phrase'; key: string; text: TextSummary; segmentIndex: number };

export type LibraryHeading =
  `categories.${TextCategory}` | 'titleMatches' | 'phraseMatches';

export type LibraryItem =
  | { kind: 'heading'; key: LibraryHeading }
  | (LibraryEntry & { isFirst: boolean; isLast: boolean });

function createTextEntry(text: TextSummary): LibraryEntry {
  return { kind: 'text', key: text.id, text };
}

function buildGroup(
  heading: LibraryHeading,
  entries: LibraryEntry[],
): LibraryItem[] {
  const rows = entries.map((entry, index) => ({
    ...entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return rows.length === 0 ? [] : [{ kind: 'heading', key: heading }, ...rows];
}

/** Replaces the texts of each series with one entry, at the position of the first. */
function foldSeries(texts: TextSummary[]): LibraryEntry[] {
  return texts.flatMap((text): LibraryEntry[] => {
    const { seriesId } = text;
    if (!seriesId) {
      return [createTextEntry(text)];
    }
    const members = texts.filter(member => member.seriesId === seriesId);
    return text === members[0]
      ? [{ kind: 'series', key: seriesId, seriesId, textCount: members.length }]
      : [];
  });
}

export function filterTexts(
  texts: TextSummary[],
  filter: LibraryFilter,
  bookmarkedIds: string[],
): TextSummary[] {
  return texts.filter(
    text =>
      filter === 'all' ||
      (filter === 'bookmarked'
        ? bookmarkedIds.includes(text.id)
        : text.category === filter),
  );
}

export function buildCategoryItems(
  texts: TextSummary[],
  filter: LibraryFilter,
): LibraryItem[] {
  return TEXT_CATEGORIES.flatMap(category => {
    const members = texts.filter(text => text.category === category);
    return buildGroup(
      `categories.${category}`,
      filter === 'bookmarked'
        ? members.map(createTextEntry)
        : foldSeries(members),
    );
  });
}

export function buildSearchItems(
  texts: TextSummary[],
  titleMatches: TextSummary[],
  phraseMatches: PhraseMatch[],
): LibraryItem[] {
  const phraseEntries = phraseMatches.flatMap(
    ({ textId, segmentIndex }): LibraryEntry[] => {
      const text = texts.find(({ id }) => id === textId);
      return text
        ? [{ kind: 'phrase', key: `phrase:${textId}`, text, segmentIndex }]
        : [];
    },
  );
  return [
    ...buildGroup('titleMatches', titleMatches.map(createTextEntry)),
    ...buildGroup('phraseMatches', phraseEntries),
  ];
}
