import type { Language } from '../core/language';
import type { PhraseIndexEntry } from '../core/text-search';
import { readContent } from './read-content';
import type {
  LibraryText,
  Recitation,
  Segment,
  SegmentStructure,
  TextStrings,
  TextStructure,
  TextSummary,
} from './types';

function attachTranslations(
  segments: SegmentStructure[],
  translations: Record<string, string>,
): Segment[] {
  return segments.map(segment => ({
    ...segment,
    translation: translations[segment.id],
  }));
}

/** Lists the library in display order. No text body is loaded. */
export function listTexts(language: Language): TextSummary[] {
  return readContent(`catalogues/texts-${language}`);
}

export function findText(
  textId: string,
  language: Language,
): TextSummary | undefined {
  return listTexts(language).find(text => text.id === textId);
}

export function loadText(textId: string, language: Language): LibraryText {
  const structure = readContent<TextStructure>(`texts/${textId}/text`);
  const strings = readContent<TextStrings>(`texts/${textId}/${language}`);
  return {
    ...structure,
    ...strings,
    segments: attachTranslations(structure.segments, strings.segments),
  };
}

export function loadSegment(
  textId: string,
  segmentIndex: number,
): SegmentStructure {
  return readContent<TextStructure>(`texts/${textId}/text`).segments[
    segmentIndex
  ];
}

export function loadPhraseIndex(): PhraseIndexEntry[] {
  return readContent('catalogues/phrase-index');
}

export function loadRecitation(
  recitationId: string,
  language: Language,
): Recitation {
  const structures = readContent<Record<string, SegmentStructure[]>>(
    'recitations/recitations',
  );
  const strings = readContent<
    Record<string, Pick<TextStrings, 'title' | 'segments'>>
  >(`recitations/${language}`);
  const { title, segments } = strings[recitationId];
  return {
    title,
    segments: attachTranslations(structures[recitationId], segments),
  };
}
