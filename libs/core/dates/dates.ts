import { DAY_MS } from './durations';

export interface GregorianDate {
  year: number;
  /** 1 to 12. */
  month: number;
  day: number;
}

const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

function getMonthLength(year: number, month: number): number {
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  return month === 2 && isLeapYear ? 29 : (MONTH_LENGTHS[month - 1] ?? 0);
}

/** Throws a RangeError unless `date` is an existing date in the format YYYY-MM-DD. */
export function parseDate(date: string): GregorianDate {
  const year = Number(date.slice(0, 4));
  const month = Number(date.slice(5, 7));
  const day = Number(date.slice(8));
  if (
    !DATE_PATTERN.test(date) ||
    day < 1 ||
    day > getMonthLength(year, month)
  ) {
    throw new RangeError(
      `date must be a valid YYYY-MM-DD date, received "${date}"`,
    );
  }
  return { year, month, day };
}

/** An out-of-range `month` or `day` carries over: day 0 is the last day of the previous month. */
export function buildDate(year: number, month: number, day: number): string {
  return convertFromEpochDay(Date.UTC(year, month - 1, day) / DAY_MS);
}

/** Returns the number of days from 1970-01-01 to `date`. */
export function convertToEpochDay(date: string): number {
  const { year, month, day } = parseDate(date);
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

export function convertFromEpochDay(epochDay: number): string {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, 10);
}

export function addDays(date: string, dayCount: number): string {
  return convertFromEpochDay(convertToEpochDay(date) + dayCount);
}

/** The result is negative when `to` precedes `from`. */
export function countDaysBetween(from: string, to: string): number {
  return convertToEpochDay(to) - convertToEpochDay(from);
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: string): number {
  return new Date(convertToEpochDay(date) * DAY_MS).getUTCDay();
}
