import type { Segment } from '../../../libs/content';
import type { Settings } from '../../../libs/database';

export type ReaderItem =
  | { kind: 'note' | 'translationHeading' | 'end'; key: string }
  | {
      kind: 'segment' | 'translation';
      key: string;
      segment: Segment;
      sectionNumber?: number;
    }
  /** Follows the last segment of a repeated passage. */
  | { kind: 'counter'; key: string; repeatCount: number };

export function buildReaderItems(
  {
    segments,
    sectionStartIds = [],
  }: { segments: Segment[]; sectionStartIds?: string[] },
  translationMode: Settings['translationMode'],
): ReaderItem[] {
  const sectionNumbers = new Map(
    sectionStartIds.map((id, index) => [id, index + 1]),
  );
  const recitation = segments.flatMap((segment, index): ReaderItem[] => {
    const { id, repeatCount } = segment;
    const item: ReaderItem = {
      kind: 'segment',
      key: id,
      segment,
      sectionNumber: sectionNumbers.get(id),
    };
    const endsPassage =
      repeatCount && segments[index + 1]?.repeatCount !== repeatCount;
    return endsPassage
      ? [item, { kind: 'counter', key: `${id}:counter`, repeatCount }]
      : [item];
  });
  const translations = (translationMode === 'below' ? segments : [])
    .filter(segment => segment.arabic && segment.translation)
    .map((segment): ReaderItem => ({
      kind: 'translation',
      key: `${segment.id}:translation`,
      segment,
    }));
  const translationHeading: ReaderItem[] =
    translations.length > 0
      ? [{ kind: 'translationHeading', key: 'translation-heading' }]
      : [];
  return [
    { kind: 'note', key: 'note' },
    ...recitation,
    ...translationHeading,
    ...translations,
    { kind: 'end', key: 'end' },
  ];
}
