// scripts/generate-cities.ts writes the data. Inline `require` calls keep it out of start-up.
import type { Position } from '../geo';
import type { PrefixIndex } from './prefix-index';

export interface City extends Position {
  id: string;
  /** The English name. */
  name: string;
  /** By language code. A missing language uses `name`. */
  localNames: Partial<Record<string, string>>;
  /** The English name of the province or state, or an empty string. */
  region: string;
  /** ISO 3166-1 alpha-2. */
  countryCode: string;
  timeZone: string;
}

export type CityRow = readonly [
  id: string,
  name: string,
  region: string,
  countryCode: string,
  latitude: number,
  longitude: number,
  timeZone: string,
  localNames?: City['localNames'],
];

/** By country code, then by language code. */
export type CountryNames = Partial<
  Record<string, Partial<Record<string, string>>>
>;

export interface SearchIndex {
  /** Display names to row indexes. */
  names: PrefixIndex;
  /** Alternate names to row indexes. */
  aliases: PrefixIndex;
  /** Country names in every language to country codes. */
  countries: PrefixIndex;
  /** Normalized region names to region names. */
  regions: PrefixIndex;
}

/** The rows are ordered by descending population. */
export function loadCityRows(): CityRow[] {
  return require('../../../assets/cities/cities.json');
}

export function loadSearchIndex(): SearchIndex {
  return require('../../../assets/cities/search-index.json');
}

export function loadCountryNames(): CountryNames {
  return require('../../../assets/cities/countries.json');
}

// Indexed access, because array destructuring is slow on Hermes in a loop over every row.
export const getId = (row: CityRow): string => row[0];
export const getRegion = (row: CityRow): string => row[2];
export const getCountryCode = (row: CityRow): string => row[3];
export const getPosition = (row: CityRow): Position => ({
  latitude: row[4],
  longitude: row[5],
});
export const getTimeZone = (row: CityRow): string => row[6];

export function buildCity(row: CityRow): City {
  const [
    id,
    name,
    region,
    countryCode,
    latitude,
    longitude,
    timeZone,
    localNames = {},
  ] = row;
  return {
    id,
    name,
    localNames,
    region,
    countryCode,
    latitude,
    longitude,
    timeZone,
  };
}
