import { DAY_MS } from '../dates';
import { normalizeDegrees, toDegrees, toRadians, type Position } from '../geo';
import { calculateSolarCoordinates } from './solar-coordinates';

export interface SunPosition {
  /** Degrees clockwise from true north, in [0, 360). */
  azimuth: number;
  /** Degrees above the horizon, without refraction. */
  altitude: number;
}

/** Meeus, Astronomical Algorithms, equations 13.5 and 13.6. */
export function calculateSunPosition(
  position: Position,
  epochMs: number,
): SunPosition {
  const { sinDeclination, equationOfTimeMs } =
    calculateSolarCoordinates(epochMs);
  const cosDeclination = Math.sqrt(1 - sinDeclination ** 2);
  const dayFraction = ((epochMs + equationOfTimeMs) % DAY_MS) / DAY_MS;
  const hourAngle = toRadians(360 * dayFraction - 180 + position.longitude);
  const sinLatitude = Math.sin(toRadians(position.latitude));
  const cosLatitude = Math.cos(toRadians(position.latitude));

  const east = -cosDeclination * Math.sin(hourAngle);
  const north =
    cosLatitude * sinDeclination -
    sinLatitude * cosDeclination * Math.cos(hourAngle);
  const up =
    sinLatitude * sinDeclination +
    cosLatitude * cosDeclination * Math.cos(hourAngle);
  return {
    azimuth: normalizeDegrees(toDegrees(Math.atan2(east, north))),
    altitude: toDegrees(Math.atan2(up, Math.hypot(east, north))),
  };
}
