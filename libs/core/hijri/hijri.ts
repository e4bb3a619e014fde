// The civil tabular Islamic calendar (ICU's islamic-civil).
// Formulas: Reingold and Dershowitz, Calendrical Calculations, 4th edition, section 7.2.
import { convertFromEpochDay, convertToEpochDay } from '../dates';

export interface HijriMonth {
  year: number;
  /** 1 (Muharram) to 12 (Dhu al-Hijjah). */
  month: number;
}

export interface HijriDate extends HijriMonth {
  day: number;
}

/** 1 Muharram 1 AH (Friday 16 July 622, Julian), in days from 1970-01-01. */
const FIRST_EPOCH_DAY = -492_148;

function getMonthStartEpochDay(year: number, month: number): number {
  const leapDayCount = Math.floor((3 + 11 * year) / 30);
  return (
    FIRST_EPOCH_DAY +
    354 * (year - 1) +
    leapDayCount +
    Math.ceil(29.5 * (month - 1))
  );
}

/** Returns the tabular date of `date` plus `offsetDays`. */
export function convertToHijri(date: string, offsetDays: number): HijriDate {
  const epochDay = convertToEpochDay(date) + offsetDays;
  const year = Math.floor(
    (30 * (epochDay - FIRST_EPOCH_DAY) + 10_646) / 10_631,
  );
  const elapsedDayCount = epochDay - getMonthStartEpochDay(year, 1);
  const month = Math.floor((11 * elapsedDayCount + 330) / 325);
  return {
    year,
    month,
    day: epochDay - getMonthStartEpochDay(year, month) + 1,
  };
}

/** The inverse of `convertToHijri`. A `day` beyond the month's length carries into the next month. */
export function convertFromHijri(
  { year, month, day }: HijriDate,
  offsetDays: number,
): string {
  return convertFromEpochDay(
    getMonthStartEpochDay(year, month) + day - 1 - offsetDays,
  );
}

export function getHijriMonthLength(year: number, month: number): number {
  const next = addHijriMonths({ year, month }, 1);
  return (
    getMonthStartEpochDay(next.year, next.month) -
    getMonthStartEpochDay(year, month)
  );
}

export function addHijriMonths(
  { year, month }: HijriMonth,
  monthCount: number,
): HijriMonth {
  const monthIndex = year * 12 + month - 1 + monthCount;
  return { year: Math.floor(monthIndex / 12), month: (monthIndex % 12) + 1 };
}
