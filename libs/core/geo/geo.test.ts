import { calculateDistanceKm, normalizeDegrees } from '.';

test('London is 4,794 km from the Ka’bah', () => {
  const london = { latitude: 51.5074, longitude: -0.1278 };
  const kabah = { latitude: 21.4225, longitude: 39.8262 };
  expect(calculateDistanceKm(london, kabah)).toBeCloseTo(4794, 0);
});

test('the distance across the antimeridian takes the short arc', () => {
  expect(
    calculateDistanceKm(
      { latitude: 0, longitude: 179.5 },
      { latitude: 0, longitude: -179.5 },
    ),
  ).toBeCloseTo(111.2, 1);
});

test('antipodal points are half a circumference apart', () => {
  expect(
    calculateDistanceKm(
      { latitude: 8, longitude: 0 },
      { latitude: -8, longitude: 180 },
    ),
  ).toBeCloseTo(Math.PI * 6371, 2);
});

test.each([
  [-90, 270],
  [360, 0],
  [725, 5],
  [-1e-15, 0],
])('normalizeDegrees(%d) is %d', (degrees, expected) => {
  expect(normalizeDegrees(degrees)).toBe(expected);
});
