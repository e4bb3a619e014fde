import { useCallback, useSyncExternalStore } from 'react';
import { MINUTE_MS } from '../core/dates';
import { useIsAppActive, useServices } from '../platform';

const SECOND_MS = 1_000;

/**
 * The current time, rounded down to `precisionMs`. The clock is read every second, so
 * that a clock change shows at once, but the caller re-renders only when the result changes.
 */
function useNow(precisionMs: number): number {
  const { clock } = useServices();
  const isAppActive = useIsAppActive();
  const subscribe = useCallback(
    (onTick: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const scheduleTick = (): void => {
        timer = setTimeout(
          () => {
            scheduleTick();
            onTick();
          },
          SECOND_MS - (clock.getNow() % SECOND_MS),
        );
      };
      if (isAppActive) {
        scheduleTick();
      }
      return () => clearTimeout(timer);
    },
    [clock, isAppActive],
  );
  return useSyncExternalStore(
    subscribe,
    () => Math.floor(clock.getNow() / precisionMs) * precisionMs,
  );
}

export function useCurrentMinute(): number {
  return useNow(MINUTE_MS);
}

/** Whole seconds from now to `epochMs`, and 0 once it has passed. */
export function useSecondsUntil(epochMs: number): number {
  return Math.max(0, (epochMs - useNow(SECOND_MS)) / SECOND_MS);
}
