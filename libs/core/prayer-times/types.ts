import type { Position } from '../geo';
import type { MethodId } from './methods';

export const PRAYERS = ['fajr', 'dhuhr', 'asr', 'maghrib', 'isha'] as const;
export type Prayer = (typeof PRAYERS)[number];

export const CORRECTABLE_TIMES = [
  'fajr',
  'sunrise',
  'dhuhr',
  'asr',
  'sunset',
  'maghrib',
  'isha',
] as const;
export type CorrectableTime = (typeof CORRECTABLE_TIMES)[number];

export const TIME_NAMES = ['imsak', ...CORRECTABLE_TIMES, 'midnight'] as const;
export type TimeName = (typeof TIME_NAMES)[number];

export const MAX_CORRECTION_MINUTES = 30;

/** Minutes to add to each time, limited to ±MAX_CORRECTION_MINUTES. */
export type Corrections = Partial<Record<CorrectableTime, number>>;

/** The high-latitude rule that replaced an astronomical time. */
export type Adjustment =
  'middleOfNight' | 'halfwayToMidnight' | 'halfwayToSunset' | 'nearestLatitude';

export interface PrayerTime {
  /** A whole minute: rounded up for the five prayers and down for the other times. */
  epochMs: number;
  exactEpochMs: number;
  isAdjusted: boolean;
  /** Defined if and only if `isAdjusted` is true. */
  adjustment?: Adjustment;
}

export type PrayerTimes = Record<TimeName, PrayerTime>;

export interface PrayerTimesRequest extends Position {
  timeZone: string;
  /** YYYY-MM-DD in `timeZone`. */
  date: string;
  methodId: MethodId;
  corrections?: Corrections;
}
