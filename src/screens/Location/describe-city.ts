import { getCountryName, type City } from '../../../libs/core/cities';
import type { Locale } from '../../../libs/localization';

export function describeCity(
  { name, region, countryCode }: City,
  { language, joinParts }: Locale,
): string {
  return joinParts([
    region !== name && region,
    getCountryName(countryCode, language),
  ]);
}
