import { PLACES } from '../../../dev/fakes/phone-state';
import {
  calculateAlignment,
  calculateDeclination,
  calculateKaabaDistanceKm,
  calculateQiblaBearing,
  calculateTurn,
} from '.';

test.each([
  ['london', 119.0],
  ['seattle', 17.6],
  ['darEsSalaam', 1.2],
])('the bearing from %s is %d°', (place, expectedBearing) => {
  expect(calculateQiblaBearing(PLACES[place])).toBeCloseTo(expectedBearing, 1);
});

test('London is 4,794 km from the Ka‘bah', () => {
  expect(calculateKaabaDistanceKm(PLACES.london)).toBeCloseTo(4794, 0);
});

// NOAA's WMM2025 test values: decimal year, height in km, latitude, longitude, declination.
test.each([
  [2025, 65, 43, 93, 0.5],
  [2025.5, 8, -66, 17, -33.14],
  [2026, 82, -64, 87, -81.74],
  [2026.5, 86, -11, 167, 10.24],
  [2027.5, 77, -68, -7, -16.19],
  [2028, 86, -85, -79, 41.09],
  [2028.5, 72, -62, 65, -67.87],
  [2029, 90, -55, -171, 38.65],
  [2029.5, 77, -18, 138, 4.45],
])(
  'the declination in %d at %i km over %i, %i is %d°',
  (decimalYear, altitudeKm, latitude, longitude, expectedDeclination) => {
    const epochMs =
      Date.UTC(Math.floor(decimalYear), 0, 1) +
      (decimalYear % 1) * 365 * 86_400_000;
    expect(
      calculateDeclination({ latitude, longitude }, epochMs, altitudeKm),
    ).toBeCloseTo(expectedDeclination, 1);
  },
);

test.each([
  [359, 1, 2],
  [1, 359, -2],
  [722, 0, -2],
])('the turn from %i° to %i° is %i°', (from, to, expectedTurn) => {
  expect(calculateTurn(from, to)).toBe(expectedTurn);
});

describe('calculateAlignment', () => {
  const sample = { bearing: 100, isAccurate: true, hasVibrated: false };

  test.each([
    [97, true],
    [103, true],
    [104, false],
  ])('a heading of %i° is aligned with 100°: %s', (trueHeading, expected) => {
    expect(calculateAlignment({ ...sample, trueHeading }).isAligned).toBe(
      expected,
    );
  });

  test('low accuracy withholds alignment', () => {
    expect(
      calculateAlignment({ ...sample, trueHeading: 100, isAccurate: false })
        .isAligned,
    ).toBe(false);
  });

  test.each([
    [106, true],
    [107, false],
  ])(
    'after a vibration, at %i° it is still held back: %s',
    (trueHeading, expected) => {
      expect(
        calculateAlignment({ ...sample, trueHeading, hasVibrated: true })
          .hasVibrated,
      ).toBe(expected);
    },
  );
});
