import { DAY_MS } from '../dates';
import { toRadians } from '../geo';
import {
  getEquationOfTimeMs,
  getSinDeclination,
  type SolarDay,
} from './solar-day';

export interface Observer {
  day: SolarDay;
  latitude: number;
  sinLatitude: number;
  cosLatitude: number;
}

/** Selects the day relative to the observer's day, and the side of its noon. */
export interface HalfDay {
  dayOffset: number;
  direction: -1 | 1;
}

export const PREVIOUS_EVENING: HalfDay = { dayOffset: -1, direction: 1 };
export const MORNING: HalfDay = { dayOffset: 0, direction: -1 };
export const EVENING: HalfDay = { dayOffset: 0, direction: 1 };
export const NEXT_MORNING: HalfDay = { dayOffset: 1, direction: -1 };

/** At the horizon; it decreases with the cosine of the altitude. */
export const SOLAR_PARALLAX_RADIANS = toRadians(8.794 / 3600);
const MS_PER_RADIAN = DAY_MS / (2 * Math.PI);
/** The error shrinks about a hundredfold per iteration, so it ends far below the last step. */
const MAX_FINAL_STEP_MS = 20_000;
const MAX_ITERATION_COUNT = 12;

export function buildObserver(day: SolarDay, latitude: number): Observer {
  const radians = toRadians(latitude);
  return {
    day,
    latitude,
    sinLatitude: Math.sin(radians),
    cosLatitude: Math.cos(radians),
  };
}

/**
 * Returns the instant at which the sun's centre is at `altitude` degrees, or undefined if it does
 * not reach that altitude. Solves the hour angle (Meeus, Astronomical Algorithms, equation 15.1)
 * by fixed-point iteration, because the sun's coordinates depend on the result.
 */
export function findAltitudeCrossingMs(
  { day, sinLatitude, cosLatitude }: Observer,
  altitude: number,
  { dayOffset, direction }: HalfDay,
): number | undefined {
  const sinTopocentric = Math.sin(toRadians(altitude));
  const sinAltitude =
    sinTopocentric +
    SOLAR_PARALLAX_RADIANS * (1 - sinTopocentric * sinTopocentric);
  const meanNoonMs = day.meanNoonMs + dayOffset * DAY_MS;
  let estimateMs = meanNoonMs + (direction * DAY_MS) / 4;

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const sinDeclination = getSinDeclination(day, estimateMs);
    const cosDeclination = Math.sqrt(1 - sinDeclination * sinDeclination);
    const cosHourAngle =
      (sinAltitude - sinLatitude * sinDeclination) /
      (cosLatitude * cosDeclination);
    // Clamping moves the estimate to the culmination, whose declination decides if a crossing exists.
    const clampedCosine = Math.max(-1, Math.min(1, cosHourAngle));
    const hourAngleMs = direction * Math.acos(clampedCosine) * MS_PER_RADIAN;
    const crossingMs =
      meanNoonMs + hourAngleMs - getEquationOfTimeMs(day, estimateMs);
    if (Math.abs(crossingMs - estimateMs) < MAX_FINAL_STEP_MS) {
      return clampedCosine === cosHourAngle ? crossingMs : undefined;
    }
    estimateMs = crossingMs;
  }
  // The iteration diverges only if the sun's path is almost tangent to `altitude`.
  return undefined;
}
