import { MINUTE_MS } from '../dates';
import { toDegrees, toRadians } from '../geo';
import {
  EVENING,
  findAltitudeCrossingMs,
  MORNING,
  NEXT_MORNING,
  SOLAR_PARALLAX_RADIANS,
} from './altitude-crossing';
import { findDaylight, type Daylight } from './daylight';
import type { Method } from './methods';
import { getSinDeclination, getSolarNoonMs, type SolarDay } from './solar-day';
import type { Adjustment, CorrectableTime } from './types';

export interface SolarEvent {
  epochMs: number;
  adjustment?: Adjustment;
}

/** The times of one day before corrections and rounding. */
export interface SolarEvents extends Record<CorrectableTime, SolarEvent> {
  /** The 18° dawn, or undefined if the sun does not reach it. */
  astronomicalDawnMs: number | undefined;
  nextFajrMs: number;
  isAtNearestLatitude: boolean;
}

/** Times this far apart stay strictly ordered when the first is rounded up and the second down. */
export const MIN_INTERVAL_MS = 2 * MINUTE_MS;
const ASTRONOMICAL_DAWN_ALTITUDE = -18;

export function getMidpointMs(startMs: number, endMs: number): number {
  return (startMs + endMs) / 2;
}

function applyMiddleOfNight(
  crossingMs: number | undefined,
  sunsetMs: number,
  sunriseMs: number,
): SolarEvent {
  return crossingMs === undefined
    ? {
        epochMs: getMidpointMs(sunsetMs, sunriseMs),
        adjustment: 'middleOfNight',
      }
    : { epochMs: crossingMs };
}

/** At Asr a shadow is one object length longer than at noon: cot(altitude) = 1 + tan|φ − δ|. */
function calculateAsr(
  { observer, sunsetMs }: Daylight,
  noonMs: number,
): SolarEvent {
  const declination = Math.asin(getSinDeclination(observer.day, noonMs));
  const geocentricAngle = Math.abs(toRadians(observer.latitude) - declination);
  const noonZenithAngle =
    geocentricAngle + SOLAR_PARALLAX_RADIANS * Math.sin(geocentricAngle);
  if (noonZenithAngle < Math.PI / 2) {
    const altitude = toDegrees(Math.atan(1 / (1 + Math.tan(noonZenithAngle))));
    const epochMs = findAltitudeCrossingMs(observer, altitude, EVENING);
    if (
      epochMs !== undefined &&
      epochMs >= noonMs + MIN_INTERVAL_MS &&
      epochMs <= sunsetMs - MIN_INTERVAL_MS
    ) {
      return { epochMs };
    }
  }
  return {
    epochMs: getMidpointMs(noonMs, sunsetMs),
    adjustment: 'halfwayToSunset',
  };
}

function calculateMaghrib(
  { observer, sunsetMs }: Daylight,
  angle: number,
  midnightMs: number,
): SolarEvent {
  const epochMs = findAltitudeCrossingMs(observer, -angle, EVENING);
  return epochMs !== undefined && epochMs <= midnightMs - MIN_INTERVAL_MS
    ? { epochMs }
    : {
        epochMs: getMidpointMs(sunsetMs, midnightMs),
        adjustment: 'halfwayToMidnight',
      };
}

export function calculateSolarEvents(
  day: SolarDay,
  latitude: number,
  method: Method,
): SolarEvents {
  const daylight = findDaylight(day, latitude);
  const { observer, previousSunsetMs, sunriseMs, sunsetMs, nextSunriseMs } =
    daylight;
  const noonMs = getSolarNoonMs(day);
  const fajrCrossingMs = findAltitudeCrossingMs(
    observer,
    -method.fajrAngle,
    MORNING,
  );
  const ishaCrossingMs = findAltitudeCrossingMs(
    observer,
    -method.ishaAngle,
    EVENING,
  );
  const nextFajrCrossingMs = findAltitudeCrossingMs(
    observer,
    -method.fajrAngle,
    NEXT_MORNING,
  );
  const nextFajrMs = applyMiddleOfNight(
    nextFajrCrossingMs,
    sunsetMs,
    nextSunriseMs,
  ).epochMs;
  return {
    astronomicalDawnMs: findAltitudeCrossingMs(
      observer,
      ASTRONOMICAL_DAWN_ALTITUDE,
      MORNING,
    ),
    fajr: applyMiddleOfNight(fajrCrossingMs, previousSunsetMs, sunriseMs),
    sunrise: { epochMs: sunriseMs },
    dhuhr: { epochMs: noonMs },
    asr: calculateAsr(daylight, noonMs),
    sunset: { epochMs: sunsetMs },
    maghrib: calculateMaghrib(
      daylight,
      method.maghribAngle,
      getMidpointMs(sunsetMs, nextFajrMs),
    ),
    isha: applyMiddleOfNight(ishaCrossingMs, sunsetMs, nextSunriseMs),
    nextFajrMs,
    isAtNearestLatitude: observer.latitude !== latitude,
  };
}
