import { HOUR_MS } from '../dates';
import {
  buildObserver,
  EVENING,
  findAltitudeCrossingMs,
  MORNING,
  NEXT_MORNING,
  PREVIOUS_EVENING,
  type Observer,
} from './altitude-crossing';
import type { SolarDay } from './solar-day';

/** The bounds of one day and of the two adjacent nights. */
export interface Daylight {
  observer: Observer;
  previousSunsetMs: number;
  sunriseMs: number;
  sunsetMs: number;
  nextSunriseMs: number;
}

/** Refraction (34′) plus the sun's semidiameter (16′): Meeus, Astronomical Algorithms, chapter 15. */
const HORIZON_ALTITUDE = -0.833;
const LATITUDE_TOLERANCE = 0.0001;

/** Returns undefined if the day or an adjacent night is shorter than an hour. */
function calculateDaylight(
  day: SolarDay,
  latitude: number,
): Daylight | undefined {
  const observer = buildObserver(day, latitude);
  const previousSunsetMs = findAltitudeCrossingMs(
    observer,
    HORIZON_ALTITUDE,
    PREVIOUS_EVENING,
  );
  const sunriseMs = findAltitudeCrossingMs(observer, HORIZON_ALTITUDE, MORNING);
  const sunsetMs = findAltitudeCrossingMs(observer, HORIZON_ALTITUDE, EVENING);
  const nextSunriseMs = findAltitudeCrossingMs(
    observer,
    HORIZON_ALTITUDE,
    NEXT_MORNING,
  );
  if (
    previousSunsetMs === undefined ||
    sunriseMs === undefined ||
    sunsetMs === undefined ||
    nextSunriseMs === undefined
  ) {
    return undefined;
  }
  const shortestMs = Math.min(
    sunriseMs - previousSunsetMs,
    sunsetMs - sunriseMs,
    nextSunriseMs - sunsetMs,
  );
  return shortestMs < HOUR_MS
    ? undefined
    : { observer, previousSunsetMs, sunriseMs, sunsetMs, nextSunriseMs };
}

/** Bisects between the equator, which always has a day and a night, and `polarLatitude`. */
function findDaylightAtNearestLatitude(
  day: SolarDay,
  polarLatitude: number,
): Daylight {
  let nearest = calculateDaylight(day, 0)!;
  let rejectedLatitude = polarLatitude;
  while (
    Math.abs(rejectedLatitude - nearest.observer.latitude) > LATITUDE_TOLERANCE
  ) {
    const middleLatitude = (nearest.observer.latitude + rejectedLatitude) / 2;
    const candidate = calculateDaylight(day, middleLatitude);
    if (candidate) {
      nearest = candidate;
    } else {
      rejectedLatitude = middleLatitude;
    }
  }
  return nearest;
}

/** Uses `latitude`, or the nearest latitude at which day and night each last at least an hour. */
export function findDaylight(day: SolarDay, latitude: number): Daylight {
  return (
    calculateDaylight(day, latitude) ??
    findDaylightAtNearestLatitude(day, latitude)
  );
}
