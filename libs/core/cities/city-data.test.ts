import { listTimeZones } from '../time-zone';
import { buildCity, loadCityRows, loadCountryNames } from './city-data';

const cities = loadCityRows().map(buildCity);

test('city ids are unique', () => {
  expect(new Set(cities.map(city => city.id)).size).toBe(cities.length);
});

test('every city has a canonical time zone', () => {
  const timeZones = new Set(listTimeZones());
  expect(cities.filter(city => !timeZones.has(city.timeZone))).toEqual([]);
});

test('every country has a name in eight languages', () => {
  const countryNames = loadCountryNames();
  expect(
    cities.filter(
      city => Object.keys(countryNames[city.countryCode] ?? {}).length !== 8,
    ),
  ).toEqual([]);
});

test('at least 300 cities have Arabic, Persian and Urdu names', () => {
  const translatedCities = cities.filter(
    ({ localNames }) => localNames.ar && localNames.fa && localNames.ur,
  );
  expect(translatedCities.length).toBeGreaterThanOrEqual(300);
});

test('importing the module loads no city data', () => {
  const loadData = jest.fn();
  jest.isolateModules(() => {
    for (const name of ['cities', 'countries', 'search-index']) {
      jest.doMock(`../../../assets/cities/${name}.json`, loadData);
    }
    require('.');
  });
  expect(loadData).not.toHaveBeenCalled();
});
