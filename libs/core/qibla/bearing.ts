import { magvar } from 'magvar';
import {
  calculateDistanceKm,
  normalizeDegrees,
  toDegrees,
  toRadians,
  type Position,
} from '../geo';

const KAABA: Position = { latitude: 21.4225, longitude: 39.8262 };

/** The initial great-circle bearing to the Ka'bah, in degrees clockwise from true north. */
export function calculateQiblaBearing(position: Position): number {
  const latitude = toRadians(position.latitude);
  const kaabaLatitude = toRadians(KAABA.latitude);
  const longitudeDifference = toRadians(KAABA.longitude - position.longitude);
  const east = Math.sin(longitudeDifference) * Math.cos(kaabaLatitude);
  const north =
    Math.cos(latitude) * Math.sin(kaabaLatitude) -
    Math.sin(latitude) *
      Math.cos(kaabaLatitude) *
      Math.cos(longitudeDifference);
  return normalizeDegrees(toDegrees(Math.atan2(east, north)));
}

export function calculateKaabaDistanceKm(position: Position): number {
  return calculateDistanceKm(position, KAABA);
}

/** WMM2025 declination in degrees. A true heading is the magnetic heading plus this value. */
export function calculateDeclination(
  { latitude, longitude }: Position,
  epochMs: number,
  altitudeKm = 0,
): number {
  return magvar(latitude, longitude, altitudeKm, new Date(epochMs));
}
