import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type RefObject } from 'react';

/** The list repeats its own initial scroll for about 100 ms. */
const STABLE_FRAME_COUNT = 10;

export interface PositionRestore {
  /** While true, scroll events come from the restore and not from the user. */
  isRunning(): boolean;
  start(): void;
  stop(): void;
}

/**
 * Holds the list at `fraction` of the item at `index`. The item's offset moves while
 * its neighbours replace estimated heights, so it is followed until it stays still.
 */
export function usePositionRestore<Item>(
  listRef: RefObject<FlashListRef<Item> | null>,
  index: number,
  fraction: number,
): PositionRestore {
  const isRunning = useRef(index > 0 || fraction > 0);

  const followItem = (
    previousOffset: number,
    stableFrameCount: number,
  ): void => {
    const layout = listRef.current?.getLayout(index);
    if (
      !layout ||
      !isRunning.current ||
      stableFrameCount === STABLE_FRAME_COUNT
    ) {
      isRunning.current = false;
      return;
    }
    const offset = layout.y + layout.height * fraction;
    listRef.current?.scrollToOffset({ offset, animated: false });
    requestAnimationFrame(() =>
      followItem(offset, offset === previousOffset ? stableFrameCount + 1 : 0),
    );
  };

  return {
    isRunning: () => isRunning.current,
    start: () => followItem(-1, 0),
    stop: () => {
      isRunning.current = false;
    },
  };
}
