import { addDays, getWeekday } from '../dates';
import {
  convertFromHijri,
  getHijriMonthLength,
  type HijriMonth,
} from '../hijri';

export function listHijriMonthDates(
  { year, month }: HijriMonth,
  hijriOffset: number,
): string[] {
  const firstDate = convertFromHijri({ year, month, day: 1 }, hijriOffset);
  return Array.from({ length: getHijriMonthLength(year, month) }, (_, index) =>
    addDays(firstDate, index),
  );
}

/** Splits consecutive `dates` into rows of seven that begin on `firstWeekday`. Cells outside them are undefined. */
export function splitIntoWeeks(
  dates: string[],
  firstWeekday: number,
): (string | undefined)[][] {
  const leadingCellCount = (getWeekday(dates[0]) - firstWeekday + 7) % 7;
  const weekCount = Math.ceil((leadingCellCount + dates.length) / 7);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from(
      { length: 7 },
      (_day, dayIndex) => dates[weekIndex * 7 + dayIndex - leadingCellCount],
    ),
  );
}
