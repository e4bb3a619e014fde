import { useCallback, useEffect, useRef, useState } from 'react';
import { useIsAppActive } from '../../../libs/platform';
import {
  clearReadingPosition,
  saveReadingPosition,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import type { ListPosition } from './reading-position';

const SAVE_DELAY_MS = 400;

export interface ReadingProgress extends ListPosition {
  /** From 0 to 1, where 1 means that the end is on screen. */
  progress: number;
}

export interface ReadingTracker {
  /** The latest position, or undefined at the start. */
  getPosition(): ListPosition | undefined;
  reportPosition(position: ReadingProgress): void;
}

/** Stores the position shortly after scrolling stops, and at once when the screen closes or the app leaves the foreground. */
export function useReadingTracker(
  contentId: string,
  startSegmentId?: string,
): ReadingTracker {
  const dispatch = useAppDispatch();
  const isAppActive = useIsAppActive();
  // The equality function ignores later changes: only the position at opening is needed.
  const storedPosition = useAppSelector(
    state =>
      state.userData.readingPositions.find(
        position => position.contentId === contentId,
      ),
    () => true,
  );
  const position = useRef<ListPosition | undefined>(
    startSegmentId
      ? { segmentId: startSegmentId, fraction: 0 }
      : storedPosition,
  );
  const unsaved = useRef<ReadingProgress>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const save = useCallback(() => {
    clearTimeout(timer.current);
    const latest = unsaved.current;
    unsaved.current = undefined;
    if (latest) {
      const isInProgress = latest.progress > 0 && latest.progress < 1;
      dispatch(
        isInProgress
          ? saveReadingPosition({ contentId, ...latest })
          : clearReadingPosition(contentId),
      );
    }
  }, [contentId, dispatch]);
  useEffect(() => save, [isAppActive, save]);

  const [tracker] = useState<ReadingTracker>({
    getPosition: () => position.current,
    reportPosition: latest => {
      position.current = latest;
      unsaved.current = latest;
      clearTimeout(timer.current);
      timer.current = setTimeout(save, SAVE_DELAY_MS);
    },
  });
  return tracker;
}
