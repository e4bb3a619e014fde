import { toRadians } from './angles';

/** Degrees, positive to the north and east. */
export interface Position {
  latitude: number;
  longitude: number;
}

const EARTH_RADIUS_KM = 6371;

/** Great-circle distance by the haversine formula (Sinnott, Sky and Telescope 68(2), 1984). */
export function calculateDistanceKm(a: Position, b: Position): number {
  const haversine =
    Math.sin(toRadians(b.latitude - a.latitude) / 2) ** 2 +
    Math.cos(toRadians(a.latitude)) *
      Math.cos(toRadians(b.latitude)) *
      Math.sin(toRadians(b.longitude - a.longitude) / 2) ** 2;
  // Rounding can take the haversine of antipodal points above 1.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}
