export {
  addDays,
  buildDate,
  convertFromEpochDay,
  convertToEpochDay,
  countDaysBetween,
  getWeekday,
  parseDate,
  type GregorianDate,
} from './dates';
export { DAY_MS, HOUR_MS, MINUTE_MS } from './durations';
