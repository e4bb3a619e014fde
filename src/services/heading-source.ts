import { Platform } from 'react-native';
import CompassHeading from 'react-native-compass-heading';
import type { HeadingSample, HeadingSource } from '../../libs/platform';

interface CompassReading {
  heading: number;
  /** iOS: degrees of error, negative if invalid. Android (see patches/): SENSOR_STATUS_*, -1 to 3. */
  accuracy: number;
}

const HEADING_FILTER_DEGREES = 1;
const IOS_MAX_ERROR_DEGREES = 25;
const ANDROID_ACCURACY_MEDIUM = 2;

function toHeadingSample({ heading, accuracy }: CompassReading): HeadingSample {
  const isAccurate =
    Platform.OS === 'ios'
      ? accuracy >= 0 && accuracy <= IOS_MAX_ERROR_DEGREES
      : accuracy >= ANDROID_ACCURACY_MEDIUM;
  // iOS reports a negative heading in one landscape orientation.
  return {
    magneticHeading: (heading + 360) % 360,
    accuracy: isAccurate ? 'high' : 'low',
  };
}

export function createHeadingSource(): HeadingSource {
  // The library supports one callback at a time.
  const listeners = new Set<(sample: HeadingSample) => void>();

  function emitReading(reading: CompassReading) {
    const sample = toHeadingSample(reading);
    listeners.forEach(listener => listener(sample));
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      if (listeners.size === 1) {
        CompassHeading.start(HEADING_FILTER_DEGREES, emitReading).catch(
          console.warn,
        );
      }
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) {
          CompassHeading.stop().catch(console.warn);
        }
      };
    },
  };
}
