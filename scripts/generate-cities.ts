// Writes assets/cities/ from GeoNames (CC BY 4.0) and scripts/cities/curated-names.csv.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import type {
  CityRow,
  CountryNames,
  SearchIndex,
} from '../libs/core/cities/city-data';
import { buildPrefixIndex } from '../libs/core/cities/prefix-index';
import { SHRINE_CITY_IDS } from '../libs/core/cities/shrine-cities';
import { LOCAL_LANGUAGES, readCuratedNames } from './cities/curated-names';
import { readSourceCities, type SourceCity } from './cities/geonames';
import {
  buildAliasKeys,
  buildCountryKeys,
  buildKeys,
} from './cities/search-keys';
import { selectCities } from './cities/select-cities';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/cities');

const curatedNames = readCuratedNames();
const cities = selectCities(readSourceCities(), new Set(curatedNames.keys()));
const unknownIds = [...curatedNames.keys()].filter(
  id => !cities.some(city => city.id === id),
);
if (unknownIds.length > 0) {
  throw new Error(
    `curated-names.csv has unknown ids: ${unknownIds.join(', ')}`,
  );
}

/** Three decimals are about 100 m, or a quarter of a second of solar time. */
function roundCoordinate(degrees: number): number {
  return Number(degrees.toFixed(3));
}

function buildRow(city: SourceCity): CityRow {
  const curated = curatedNames.get(city.id);
  const row = [
    city.id,
    curated?.name ?? city.name,
    city.region,
    city.countryCode,
    roundCoordinate(city.latitude),
    roundCoordinate(city.longitude),
    city.timeZone,
  ] as const;
  return curated ? [...row, curated.localNames] : row;
}

function listNames(city: SourceCity): string[] {
  const curated = curatedNames.get(city.id);
  return curated
    ? [curated.name, ...Object.values(curated.localNames), ...curated.aliases]
    : [city.name];
}

function translateCountry(countryCode: string): Record<string, string> {
  return Object.fromEntries(
    ['en', ...LOCAL_LANGUAGES].map(language => [
      language,
      new Intl.DisplayNames(language, { type: 'region' }).of(countryCode) ??
        countryCode,
    ]),
  );
}

const countryCodes = [...new Set(cities.map(city => city.countryCode))].sort();
const countryNames: CountryNames = Object.fromEntries(
  countryCodes.map(code => [code, translateCountry(code)]),
);
const regions = [...new Set(cities.map(city => city.region))];

const isShrineCity = (city: SourceCity) => SHRINE_CITY_IDS.includes(city.id);
const rankedEntries = [...cities.entries()].sort(
  ([, a], [, b]) => Number(isShrineCity(b)) - Number(isShrineCity(a)),
);

const searchIndex: SearchIndex = {
  names: buildPrefixIndex(
    rankedEntries.map(([index, city]) => [index, buildKeys(listNames(city))]),
  ),
  aliases: buildPrefixIndex(
    rankedEntries.map(([index, city]) => [
      index,
      buildAliasKeys(listNames(city), [city.name, ...city.alternateNames]),
    ]),
  ),
  countries: buildPrefixIndex(
    countryCodes.map(code => [
      code,
      buildCountryKeys(code, Object.values(translateCountry(code))),
    ]),
  ),
  regions: buildPrefixIndex(
    regions.map(region => [region, buildKeys([region])]),
  ),
};

function writeOutput(fileName: string, json: string): void {
  writeFileSync(path.join(OUTPUT_DIRECTORY, fileName), `${json}\n`);
}

const rowLines = cities.map(city => JSON.stringify(buildRow(city)));
writeOutput('cities.json', `[\n${rowLines.join(',\n')}\n]`);
writeOutput('countries.json', JSON.stringify(countryNames, null, 2));
writeOutput('search-index.json', JSON.stringify(searchIndex, null, 2));
console.log(
  `Wrote ${cities.length} cities in ${countryCodes.length} countries`,
);
