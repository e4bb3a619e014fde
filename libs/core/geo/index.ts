export { normalizeDegrees, toDegrees, toRadians } from './angles';
export { calculateDistanceKm, type Position } from './distance';
