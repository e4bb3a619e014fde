// Chapter and equation numbers refer to Jean Meeus, Astronomical Algorithms, 2nd edition (1998).
import { DAY_MS } from '../dates';
import { toDegrees, toRadians } from '../geo';

export interface SolarCoordinates {
  sinDeclination: number;
  /** Apparent minus mean solar time. */
  equationOfTimeMs: number;
}

const J2000_EPOCH_MS = Date.UTC(2000, 0, 1, 12);
const DAYS_PER_CENTURY = 36_525;
/** Terrestrial minus Universal Time. An error of 30 s here moves a prayer time by about 0.1 s. */
const DELTA_T_MS = 70_000;
const ABERRATION_DEGREES = 0.00569;

const sinDegrees = (degrees: number) => Math.sin(toRadians(degrees));
const cosDegrees = (degrees: number) => Math.cos(toRadians(degrees));

/** Chapter 25, in degrees: the mean longitude (25.2) plus the equation of the centre. */
function calculateTrueLongitude(centuries: number): number {
  const meanLongitude = 280.46646 + 36000.76983 * centuries;
  const meanAnomaly = 357.52911 + 35999.05029 * centuries;
  return (
    meanLongitude +
    (1.914602 - 0.004817 * centuries) * sinDegrees(meanAnomaly) +
    (0.019993 - 0.000101 * centuries) * sinDegrees(2 * meanAnomaly) +
    0.000289 * sinDegrees(3 * meanAnomaly)
  );
}

/**
 * Perturbations of the longitude in degrees, from Meeus, Astronomical Formulae for Calculators,
 * 4th edition, chapter 18, whose epoch is 1900.
 */
function calculatePerturbations(centuries: number): number {
  const centuriesFrom1900 = centuries + 1;
  const venus =
    0.00134 * cosDegrees(153.23 + 22518.7541 * centuriesFrom1900) +
    0.00154 * cosDegrees(216.57 + 45037.5082 * centuriesFrom1900);
  const jupiter = 0.002 * cosDegrees(312.69 + 32964.3577 * centuriesFrom1900);
  const moon = 0.00179 * sinDegrees(350.74 + 445267.1142 * centuriesFrom1900);
  const longPeriod = 0.00178 * sinDegrees(231.19 + 20.2 * centuriesFrom1900);
  return venus + jupiter + moon + longPeriod;
}

export function calculateSolarCoordinates(epochMs: number): SolarCoordinates {
  const days = (epochMs - J2000_EPOCH_MS) / DAY_MS;
  const centuries = (days + DELTA_T_MS / DAY_MS) / DAYS_PER_CENTURY;

  // Nutation and apparent obliquity: 22.2 and 25.8.
  const lunarNode = 125.04 - 1934.136 * centuries;
  const nutation = -0.00478 * sinDegrees(lunarNode);
  const obliquity =
    23.439291 - 0.0130042 * centuries + 0.00256 * cosDegrees(lunarNode);
  const longitude =
    calculateTrueLongitude(centuries) +
    calculatePerturbations(centuries) +
    nutation -
    ABERRATION_DEGREES;

  // Equatorial coordinates: 25.6 and 25.7.
  const sinLongitude = sinDegrees(longitude);
  const cosObliquity = cosDegrees(obliquity);
  const rightAscension = toDegrees(
    Math.atan2(cosObliquity * sinLongitude, cosDegrees(longitude)),
  );

  // Apparent sidereal time (12.4) without its daily rotation gives the equation of time (chapter 28).
  const meanSunRightAscension =
    280.46061837 + 0.98564736629 * days + nutation * cosObliquity;
  const rotations = (meanSunRightAscension - rightAscension) / 360;
  return {
    sinDeclination: sinDegrees(obliquity) * sinLongitude,
    equationOfTimeMs: (rotations - Math.round(rotations)) * DAY_MS,
  };
}
