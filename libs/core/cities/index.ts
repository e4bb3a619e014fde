export type { City } from './city-data';
export {
  findNearestCity,
  getCountryName,
  listSuggestedCities,
} from './city-lookup';
export { searchCities } from './search-cities';
