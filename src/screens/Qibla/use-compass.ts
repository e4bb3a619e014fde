import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { normalizeDegrees, type Position } from '../../../libs/core/geo';
import {
  calculateAlignment,
  calculateDeclination,
  calculateQiblaBearing,
  calculateTurn,
} from '../../../libs/core/qibla';
import {
  useIsAppActive,
  useServices,
  type Unsubscribe,
} from '../../../libs/platform';

const SENSOR_TIMEOUT_MS = 3_000;
const ROTATION_MS = 150;

export type CompassState =
  'waiting' | 'unavailable' | 'unreliable' | 'turning' | 'aligned';

export interface CompassReading {
  /** Whole degrees from true north. */
  heading: number;
  turnDegrees: number;
}

/** Holds the latest reading outside React state, so that a sample re-renders only the components that subscribe. */
export interface ReadingStore {
  getReading(): CompassReading | undefined;
  setReading(reading: CompassReading): void;
  subscribe(listener: () => void): Unsubscribe;
}

function createReadingStore(): ReadingStore {
  const listeners = new Set<() => void>();
  let latest: CompassReading | undefined;
  return {
    getReading: () => latest,
    setReading: reading => {
      if (
        reading.heading !== latest?.heading ||
        reading.turnDegrees !== latest.turnDegrees
      ) {
        latest = reading;
        listeners.forEach(listener => listener());
      }
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export interface Compass {
  state: CompassState;
  /** The true heading, not wrapped at 360, so that the dial takes the short way round. */
  rotation: SharedValue<number>;
  readings: ReadingStore;
}

/** Runs the sensor while the screen is focused and the app is active. */
export function useCompass(position: Position): Compass {
  const { clock, haptics, headingSource } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [state, setState] = useState<CompassState>('waiting');
  const [readings] = useState(createReadingStore);
  const rotation = useSharedValue(0);

  useEffect(() => {
    if (!isFocused || !isAppActive) {
      return undefined;
    }
    const bearing = calculateQiblaBearing(position);
    const declination = calculateDeclination(position, clock.getNow());
    const timeout = setTimeout(
      () => setState('unavailable'),
      SENSOR_TIMEOUT_MS,
    );
    let targetRotation = rotation.get();
    let hasVibrated = false;

    const unsubscribe = headingSource.subscribe(
      ({ magneticHeading, accuracy }) => {
        clearTimeout(timeout);
        const trueHeading = normalizeDegrees(magneticHeading + declination);
        const isAccurate = accuracy === 'high';
        const alignment = calculateAlignment({
          trueHeading,
          bearing,
          isAccurate,
          hasVibrated,
        });
        if (alignment.hasVibrated && !hasVibrated) {
          haptics.playEffect('aligned');
        }
        hasVibrated = alignment.hasVibrated;
        targetRotation += calculateTurn(targetRotation, trueHeading);
        rotation.set(withTiming(targetRotation, { duration: ROTATION_MS }));
        // Derived from the turn, so that the three rounded figures on screen add up.
        const heading = normalizeDegrees(
          Math.round(bearing) - alignment.turnDegrees,
        );
        readings.setReading({ heading, turnDegrees: alignment.turnDegrees });
        const accurateState = alignment.isAligned ? 'aligned' : 'turning';
        setState(isAccurate ? accurateState : 'unreliable');
      },
    );

    return () => {
      clearTimeout(timeout);
      unsubscribe();
      setState('waiting');
    };
  }, [
    clock,
    haptics,
    headingSource,
    isAppActive,
    isFocused,
    position,
    readings,
    rotation,
  ]);

  return { state, rotation, readings };
}
