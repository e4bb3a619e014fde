import { DAY_MS, MINUTE_MS } from '../dates';
import {
  calculateSolarCoordinates,
  type SolarCoordinates,
} from './solar-coordinates';

/** The sun around one noon on one meridian: samples at mean noon and 24 hours to each side. */
export interface SolarDay {
  meanNoonMs: number;
  previous: SolarCoordinates;
  current: SolarCoordinates;
  next: SolarCoordinates;
}

const MAX_EQUATION_OF_TIME_MS = 17 * MINUTE_MS;

function buildSolarDay(meanNoonMs: number): SolarDay {
  return {
    meanNoonMs,
    previous: calculateSolarCoordinates(meanNoonMs - DAY_MS),
    current: calculateSolarCoordinates(meanNoonMs),
    next: calculateSolarCoordinates(meanNoonMs + DAY_MS),
  };
}

/** Meeus, Astronomical Algorithms, equation 3.3. `factor` is −1 at `previous` and 1 at `next`. */
function interpolateSamples(
  previous: number,
  current: number,
  next: number,
  factor: number,
): number {
  return (
    current +
    (factor / 2) * (next - previous + factor * (previous + next - 2 * current))
  );
}

export function getSinDeclination(day: SolarDay, epochMs: number): number {
  return interpolateSamples(
    day.previous.sinDeclination,
    day.current.sinDeclination,
    day.next.sinDeclination,
    (epochMs - day.meanNoonMs) / DAY_MS,
  );
}

export function getEquationOfTimeMs(day: SolarDay, epochMs: number): number {
  return interpolateSamples(
    day.previous.equationOfTimeMs,
    day.current.equationOfTimeMs,
    day.next.equationOfTimeMs,
    (epochMs - day.meanNoonMs) / DAY_MS,
  );
}

export function getSolarNoonMs(day: SolarDay): number {
  return (
    day.meanNoonMs -
    getEquationOfTimeMs(day, day.meanNoonMs - day.current.equationOfTimeMs)
  );
}

/** Returns the last day whose solar noon at `longitude` is not after `latestNoonMs`. */
export function findSolarDay(
  longitude: number,
  latestNoonMs: number,
): SolarDay {
  const noonOffsetMs = (0.5 - longitude / 360) * DAY_MS;
  const epochDay = Math.floor(
    (latestNoonMs + MAX_EQUATION_OF_TIME_MS - noonOffsetMs) / DAY_MS,
  );
  const day = buildSolarDay(epochDay * DAY_MS + noonOffsetMs);
  return getSolarNoonMs(day) <= latestNoonMs
    ? day
    : buildSolarDay(day.meanNoonMs - DAY_MS);
}
