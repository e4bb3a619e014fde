import { addDays } from '../dates';
import { convertToHijri, type HijriDate, type HijriMonth } from '../hijri';

export const HIJRI_OFFSETS = [-2, -1, 0, 1, 2];
export const RAMADAN = 9;

const SHABAN = 8;
const SHAWWAL = 10;
/** Muharram, Ramadan, Shawwal and Dhu al-Hijja. */
const SIGHTED_MONTHS = [1, RAMADAN, SHAWWAL, 12];
const MONTH_START_MARGIN_DAYS = 3;

/** From 28 Sha'ban to 1 Shawwal, because the announced month can differ from the calculated one. */
export function isFastingSeason({ month, day }: HijriDate): boolean {
  return (
    month === RAMADAN ||
    (month === SHABAN && day >= 28) ||
    (month === SHAWWAL && day === 1)
  );
}

/** Returns the month whose first day matters for worship, if it is within three days of `date`. */
export function findMonthToConfirm(date: string): HijriMonth | undefined {
  const { year, month, day } = convertToHijri(
    addDays(date, MONTH_START_MARGIN_DAYS),
    0,
  );
  return SIGHTED_MONTHS.includes(month) &&
    day <= 2 * MONTH_START_MARGIN_DAYS + 1
    ? { year, month }
    : undefined;
}
