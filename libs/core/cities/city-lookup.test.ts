import { findNearestCity, getCountryName, listSuggestedCities } from '.';

const listSuggestedNames = (timeZone: string) =>
  listSuggestedCities(timeZone).map(city => city.name);

test.each([
  [32.6, 44.05, 'Karbala'],
  [51.5074, -0.1278, 'London'],
  [-43.815, -176.709, 'Waitangi'],
])('the nearest city to %d, %d is %s', (latitude, longitude, expected) => {
  expect(findNearestCity({ latitude, longitude }).name).toBe(expected);
});

test('suggestions list the largest cities of the zone, then shrine cities, each once', () => {
  expect(listSuggestedNames('Asia/Tehran')).toEqual([
    'Tehran',
    'Mashhad',
    'Isfahan',
    'Karaj',
    'Karbala',
    'Najaf',
    'Qom',
    'Mecca',
  ]);
});

test('suggestions resolve a legacy zone name', () => {
  expect(listSuggestedNames('Asia/Calcutta')[0]).toBe('Mumbai');
});

test('suggestions for an unknown zone start with a shrine city', () => {
  expect(listSuggestedNames('Asia/Nowhere')[0]).toBe('Karbala');
});

test.each([
  ['IQ', 'ar', 'العراق'],
  ['DE', 'fr', 'Allemagne'],
  ['IQ', 'de', 'Iraq'],
  ['ZZ', 'en', 'ZZ'],
])('getCountryName(%s, %s) is %s', (countryCode, language, expected) => {
  expect(getCountryName(countryCode, language)).toBe(expected);
});
