export { calculatePrayerTimes } from './calculate-prayer-times';
export { METHOD_IDS, METHODS, type Method, type MethodId } from './methods';
export { calculateSunPosition, type SunPosition } from './sun-position';
export {
  CORRECTABLE_TIMES,
  MAX_CORRECTION_MINUTES,
  PRAYERS,
  TIME_NAMES,
  type Adjustment,
  type CorrectableTime,
  type Corrections,
  type Prayer,
  type PrayerTime,
  type PrayerTimes,
  type PrayerTimesRequest,
  type TimeName,
} from './types';
