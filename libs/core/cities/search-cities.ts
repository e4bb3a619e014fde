import { normalizeSearchText } from '../search';
import {
  buildCity,
  getCountryCode,
  getRegion,
  loadCityRows,
  loadSearchIndex,
  type City,
  type CityRow,
} from './city-data';
import { findValues } from './prefix-index';

const MAX_RESULT_COUNT = 30;
const MAX_QUERY_LENGTH = 100;
const MAX_CITY_WORD_COUNT = 5;
/** Bounds the matches that are examined when a query also names a country or region. */
const MAX_CANDIDATE_COUNT = 100;
const COMMA = /[,،]/;

/** Exact matches precede prefix matches, and names precede aliases. Each index is in rank order. */
function findByName(key: string, limit: number): CityRow[] {
  const { names, aliases } = loadSearchIndex();
  const rows = loadCityRows();
  return [
    ...findValues(names, key, 'exact', limit),
    ...findValues(aliases, key, 'exact', limit),
    ...findValues(names, key, 'prefix', limit),
    ...findValues(aliases, key, 'prefix', limit),
  ].map(rowIndex => rows[Number(rowIndex)]!);
}

/** `areaKey` is the start of the name of a country or region. */
function findByNameInArea(nameKey: string, areaKey: string): CityRow[] {
  const index = loadSearchIndex();
  const countryCodes = new Set(
    findValues(index.countries, areaKey, 'prefix', Infinity),
  );
  const regions = new Set(
    findValues(index.regions, areaKey, 'prefix', Infinity),
  );
  if (countryCodes.size === 0 && regions.size === 0) {
    return [];
  }
  return findByName(nameKey, MAX_CANDIDATE_COUNT).filter(
    row => countryCodes.has(getCountryCode(row)) || regions.has(getRegion(row)),
  );
}

/** Tries each split of `query` into a city and an area, the longest city name first. */
function findByQualifiedName(query: string): CityRow[] {
  // In "Dearborn, Michigan, USA", the first area is sufficient.
  const words = query.split(COMMA, 2).join(' ').split(/\s+/);
  const matches: CityRow[] = [];
  for (
    let wordCount = Math.min(words.length - 1, MAX_CITY_WORD_COUNT);
    wordCount > 0;
    wordCount--
  ) {
    const nameKey = normalizeSearchText(words.slice(0, wordCount).join(' '));
    const areaKey = normalizeSearchText(words.slice(wordCount).join(' '));
    matches.push(...findByNameInArea(nameKey, areaKey));
  }
  return matches;
}

function findByCountry(key: string): CityRow[] {
  const [countryCode] = findValues(
    loadSearchIndex().countries,
    key,
    'exact',
    1,
  );
  return countryCode
    ? loadCityRows().filter(row => getCountryCode(row) === countryCode)
    : [];
}

/** Matches "city", "city country", "city region" or "country". Returns at most 30, best first. */
export function searchCities(query: string): City[] {
  const boundedQuery = query.trim().slice(0, MAX_QUERY_LENGTH);
  const key = normalizeSearchText(boundedQuery);
  if (key === '') {
    return [];
  }
  const matches = [
    ...findByName(key, MAX_RESULT_COUNT),
    ...findByQualifiedName(boundedQuery),
    ...findByCountry(key),
  ];
  return Array.from(new Set(matches)).slice(0, MAX_RESULT_COUNT).map(buildCity);
}
