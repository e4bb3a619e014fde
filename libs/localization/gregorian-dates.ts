import { toJalaali } from 'jalaali-js';
import moment from 'moment';
import 'moment/locale/ar';
import 'moment/locale/az';
import 'moment/locale/es';
import 'moment/locale/fa';
import 'moment/locale/fr';
import 'moment/locale/tr';
import 'moment/locale/ur';
import { parseDate } from '../core/dates';
import type { Language } from '../core/language';

const PATTERNS = {
  full: 'dddd D MMMM YYYY',
  dayMonthYear: 'D MMMM YYYY',
  weekdayDayMonth: 'dddd D MMMM',
  shortDayMonth: 'D MMM',
  monthYear: 'MMMM YYYY',
  month: 'MMMM',
  weekday: 'dddd',
  shortWeekday: 'ddd',
};

export type DateStyle = keyof typeof PATTERNS;

const PATTERN_OVERRIDES: Partial<Record<Language, Partial<typeof PATTERNS>>> = {
  az: { full: 'D MMMM YYYY, dddd', weekdayDayMonth: 'D MMMM, dddd' },
  es: {
    full: 'dddd, D [de] MMMM [de] YYYY',
    dayMonthYear: 'D [de] MMMM [de] YYYY',
    weekdayDayMonth: 'dddd D [de] MMMM',
    monthYear: 'MMMM [de] YYYY',
  },
  fa: { shortWeekday: 'dd' },
  tr: { full: 'D MMMM YYYY dddd', weekdayDayMonth: 'D MMMM dddd' },
};

const SOLAR_HIJRI_MONTHS = [
  'فروردین',
  'اردیبهشت',
  'خرداد',
  'تیر',
  'مرداد',
  'شهریور',
  'مهر',
  'آبان',
  'آذر',
  'دی',
  'بهمن',
  'اسفند',
];

export function formatGregorianDate(
  date: string,
  style: DateStyle,
  language: Language,
): string {
  const { year, month, day } = parseDate(date);
  return moment
    .utc([year, month - 1, day])
    .locale(language)
    .format(PATTERN_OVERRIDES[language]?.[style] ?? PATTERNS[style]);
}

/** The civil date of Iran, in Persian. */
export function formatSolarHijriDate(date: string): string {
  const { year, month, day } = parseDate(date);
  const { jy, jm, jd } = toJalaali(year, month, day);
  return `${jd} ${SOLAR_HIJRI_MONTHS[jm - 1]} ${jy}`;
}

/** 0 is Sunday. */
export function getFirstWeekday(language: Language): number {
  return moment.localeData(language).firstDayOfWeek();
}
