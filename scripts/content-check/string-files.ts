import type { Language } from '../../libs/core/language';

/** Strings by dotted key, such as `questions.0.prompt`. */
export type FlatStrings = Record<string, string>;

export type Collection =
  | 'texts'
  | 'recitations'
  | 'lessons'
  | 'chapters'
  | 'persons'
  | 'events'
  | 'interface';

/** One language file, with the data that it is compared with. */
export interface StringFile {
  file: string;
  collection: Collection;
  language: Language;
  strings: FlatStrings;
  english: FlatStrings;
  /** The recited Arabic by the key of its translation. */
  arabic: FlatStrings;
  expectedKeys: string[];
}

/** Omits `searchAliases`, which are never displayed and vary in count and script. */
export function flattenStrings(
  tree: object | string,
  path: string[] = [],
): FlatStrings {
  if (typeof tree === 'string') {
    return { [path.join('.')]: tree };
  }
  return Object.fromEntries(
    Object.entries(tree)
      .filter(([key]) => key !== 'searchAliases')
      .flatMap(([key, child]) =>
        Object.entries(flattenStrings(child, [...path, key])),
      ),
  );
}

export const PLACEHOLDER = /\{\{.*?\}\}/g;
export const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

/** A plural form that English lacks corresponds to the English `_other` form. */
export function findEnglishString(
  english: FlatStrings,
  key: string,
): string | undefined {
  return english[key] ?? english[key.replace(PLURAL_SUFFIX, '_other')];
}
