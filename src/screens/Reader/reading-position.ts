import type { ReadingPosition } from '../../../libs/database';

export type ListPosition = Pick<ReadingPosition, 'segmentId' | 'fraction'>;

export interface ReadingItem {
  /** A segment id, with a suffix after ":" for a second view of that segment. */
  key: string;
}

/** Falls back to the segment itself if its second view is not in `items`, and to the start if the segment no longer exists. */
export function findItemIndex(items: ReadingItem[], segmentId: string): number {
  const exactIndex = items.findIndex(({ key }) => key === segmentId);
  return exactIndex >= 0
    ? exactIndex
    : Math.max(
        0,
        items.findIndex(({ key }) => key === segmentId.split(':')[0]),
      );
}
