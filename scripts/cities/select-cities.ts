import type { SourceCity } from './geonames';

const PRIMARY_COUNTRIES = 'IR IQ AZ BH LB KW PK AF'.split(' ');
const SECONDARY_COUNTRIES =
  'SA SY TR OM AE QA YE TZ KE GB CA AU SE NO DK NL'.split(' ');
/** GeoNames has no population for many large county seats in these countries. */
const COUNTY_SEAT_COUNTRIES = ['IR', 'IQ', 'LB'];

/** Sections of a city, and historical, abandoned or destroyed settlements. */
const EXCLUDED_FEATURE_CODES = ['PPLX', 'PPLH', 'PPLQ', 'PPLW'];
/** Districts and villages that GeoNames lists with the population of a large city. */
const EXCLUDED_IDS = ['10630176', '23814', '14256', '101760'];

/** Ranks a curated town whose population is small or unknown. */
const MIN_CURATED_POPULATION = 100_000;

function getMinimumPopulation(countryCode: string): number {
  if (PRIMARY_COUNTRIES.includes(countryCode)) {
    return 20_000;
  }
  return SECONDARY_COUNTRIES.includes(countryCode) ? 50_000 : 120_000;
}

function isSignificant({
  countryCode,
  featureCode,
  population,
}: SourceCity): boolean {
  return (
    population >= getMinimumPopulation(countryCode) ||
    featureCode === 'PPLC' ||
    (featureCode === 'PPLA' && PRIMARY_COUNTRIES.includes(countryCode)) ||
    (featureCode === 'PPLA2' &&
      population === 0 &&
      COUNTY_SEAT_COUNTRIES.includes(countryCode))
  );
}

/** Returns significant cities, curated cities and the largest town of each zone, largest first. */
export function selectCities(
  cities: SourceCity[],
  curatedIds: Set<string>,
): SourceCity[] {
  const getRank = ({ id, population }: SourceCity) =>
    curatedIds.has(id)
      ? Math.max(population, MIN_CURATED_POPULATION)
      : population;
  const candidates = cities
    .filter(
      ({ id, featureCode }) =>
        curatedIds.has(id) ||
        !(
          EXCLUDED_FEATURE_CODES.includes(featureCode) ||
          EXCLUDED_IDS.includes(id)
        ),
    )
    .sort((a, b) => getRank(b) - getRank(a));

  const coveredZones = new Set<string>();
  return candidates.filter(city => {
    const isLargestInZone = !coveredZones.has(city.timeZone);
    coveredZones.add(city.timeZone);
    return isLargestInZone || curatedIds.has(city.id) || isSignificant(city);
  });
}
