import type { SegmentStructure } from '../../libs/content/types';
import { findEnglish, type Content, type Translation } from './content';
import { expandPluralKeys } from './key-rules';
import {
  flattenStrings,
  type Collection,
  type FlatStrings,
  type StringFile,
} from './string-files';

/** Segments by the key of their translation or instruction. */
type KeyedSegments = [key: string, segment: SegmentStructure][];

const TEXT_KEYS = [
  'title',
  'occasionLabel',
  'recommendedBy',
  'whenRecited',
  'source',
];

const listFieldKeys = (prefixes: string[], fields: string[]) =>
  prefixes.flatMap(prefix => fields.map(field => `${prefix}.${field}`));

function createStringFiles(
  collection: Collection,
  translations: Translation[],
  keys: string[],
  segments: KeyedSegments = [],
): StringFile[] {
  const english = flattenStrings(findEnglish(translations) ?? {});
  const arabic: FlatStrings = Object.fromEntries(
    segments.flatMap(([key, segment]) =>
      segment.arabic ? [[key, segment.arabic]] : [],
    ),
  );
  return translations.map(({ file, language, strings }) => {
    // The Arabic files hold instructions, but no translation of recited segments.
    const segmentKeys = segments
      .map(([key]) => key)
      .filter(key => language !== 'ar' || !arabic[key]);
    const expectedKeys = [...expandPluralKeys(keys, language), ...segmentKeys];
    return {
      file,
      collection,
      language,
      strings: flattenStrings(strings),
      english,
      arabic,
      expectedKeys,
    };
  });
}

export function listStringFiles(content: Content): StringFile[] {
  const interfaceKeys = Object.keys(
    flattenStrings(findEnglish(content.interfaceTranslations) ?? {}),
  );
  return [
    ...content.texts.flatMap(({ structure, translations }) =>
      createStringFiles(
        'texts',
        translations,
        TEXT_KEYS,
        structure.segments.map(segment => [`segments.${segment.id}`, segment]),
      ),
    ),
    ...content.recitations.flatMap(({ structure, translations }) => {
      const segments = Object.entries(structure).flatMap(
        ([id, recitation]): KeyedSegments =>
          recitation.map(segment => [`${id}.segments.${segment.id}`, segment]),
      );
      return createStringFiles(
        'recitations',
        translations,
        listFieldKeys(Object.keys(structure), ['title']),
        segments,
      );
    }),
    ...content.lessons.flatMap(({ structure, translations }) => {
      const stepKeys = listFieldKeys(
        structure.steps.map(({ id }) => `steps.${id}`),
        ['title', 'body'],
      );
      return createStringFiles('lessons', translations, [
        'title',
        'summary',
        'sources',
        ...stepKeys,
      ]);
    }),
    ...content.chapters.flatMap(({ structure, translations }) => {
      const englishKeys = Object.keys(
        flattenStrings(findEnglish(translations) ?? {}),
      ).filter(key => !key.startsWith('timeline.'));
      const timelineKeys = structure.timeline.map(
        (_, index) => `timeline.${index}`,
      );
      return createStringFiles('chapters', translations, [
        ...englishKeys,
        ...timelineKeys,
      ]);
    }),
    ...content.persons.flatMap(({ structure, translations }) =>
      createStringFiles(
        'persons',
        translations,
        listFieldKeys(
          structure.map(({ id }) => id),
          ['name', 'epithet'],
        ),
      ),
    ),
    ...content.events.flatMap(({ structure, translations }) =>
      createStringFiles(
        'events',
        translations,
        listFieldKeys(
          structure.map(({ id }) => id),
          ['title', 'description'],
        ),
      ),
    ),
    ...createStringFiles(
      'interface',
      content.interfaceTranslations,
      interfaceKeys,
    ),
  ];
}
