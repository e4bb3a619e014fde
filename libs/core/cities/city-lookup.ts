import { calculateDistanceKm, type Position } from '../geo';
import { getCanonicalTimeZone } from '../time-zone';
import {
  buildCity,
  getId,
  getPosition,
  getTimeZone,
  loadCityRows,
  loadCountryNames,
  type City,
} from './city-data';
import { SHRINE_CITY_IDS } from './shrine-cities';

const SUGGESTION_COUNT = 8;
const MAX_ZONE_SUGGESTION_COUNT = 4;

export function findNearestCity(position: Position): City {
  const rows = loadCityRows();
  let nearestRow = rows[0]!;
  let nearestDistanceKm = Infinity;
  for (const row of rows) {
    const distanceKm = calculateDistanceKm(position, getPosition(row));
    if (distanceKm < nearestDistanceKm) {
      nearestRow = row;
      nearestDistanceKm = distanceKm;
    }
  }
  return buildCity(nearestRow);
}

/** Returns the largest cities of `timeZone`, then shrine cities. An unknown zone has no cities. */
export function listSuggestedCities(timeZone: string): City[] {
  const rows = loadCityRows();
  const canonicalName = getCanonicalTimeZone(timeZone);
  const zoneRows = rows
    .filter(row => getTimeZone(row) === canonicalName)
    .slice(0, MAX_ZONE_SUGGESTION_COUNT);
  const shrineRows = rows
    .filter(row => SHRINE_CITY_IDS.includes(getId(row)))
    .sort(
      (a, b) =>
        SHRINE_CITY_IDS.indexOf(getId(a)) - SHRINE_CITY_IDS.indexOf(getId(b)),
    );
  return Array.from(new Set([...zoneRows, ...shrineRows]))
    .slice(0, SUGGESTION_COUNT)
    .map(buildCity);
}

/** Falls back to English for an unknown `language`, and to the code for an unknown `countryCode`. */
export function getCountryName(countryCode: string, language: string): string {
  const names = loadCountryNames()[countryCode];
  return names?.[language] ?? names?.en ?? countryCode;
}
