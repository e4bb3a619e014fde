import type { TFunction } from 'i18next';
import type { City } from '../core/cities';
import type { HijriDate } from '../core/hijri';
import { isRightToLeft, type Language } from '../core/language';
import { getLocalMinuteOfDay } from '../core/time-zone';
import type { Settings } from '../database';
import { convertDigits, getDefaultDigitStyle, type DigitStyle } from './digits';
import {
  formatGregorianDate,
  formatSolarHijriDate,
  getFirstWeekday,
  type DateStyle,
} from './gregorian-dates';
import { createTranslator } from './translator';

/** The translator and the formatters for one choice of language, digits and time format. */
export interface Locale {
  language: Language;
  isRtl: boolean;
  digitStyle: DigitStyle;
  firstWeekday: number;
  t: TFunction;
  /** Writes the digits in `value` in the user's style. */
  formatDigits(value: number | string): string;
  /** Adds the language's decimal and thousands separators. */
  formatNumber(value: number): string;
  formatSignedNumber(value: number): string;
  formatMinuteOfDay(
    minuteOfDay: number,
    options?: { omitsPeriod: boolean },
  ): string;
  formatTime(
    epochMs: number,
    timeZone: string,
    options?: { omitsPeriod: boolean },
  ): string;
  /** "1:24:07", or "3:45" when `omitsHours` is set. */
  formatDuration(
    totalSeconds: number,
    options?: { omitsHours: boolean },
  ): string;
  formatDate(date: string, style: DateStyle): string;
  formatSolarHijriDate(date: string): string;
  /** Writes the fields that are present: "5 Sha‘ban 1448", "5 Sha‘ban" or "Sha‘ban 1448". */
  formatHijriDate(date: Partial<HijriDate>): string;
  getPlaceName(place: Pick<City, 'name' | 'localNames'>): string;
  /** Joins the parts that are present. "·" is avoided in Arabic script, where it reads as zero. */
  joinParts(parts: (string | false | undefined)[]): string;
}

const LEFT_TO_RIGHT_MARK = '\u200e';

const SEPARATORS: Record<Language, { thousands: string; decimal: string }> = {
  en: { thousands: ',', decimal: '.' },
  ar: { thousands: ',', decimal: '.' },
  fa: { thousands: ',', decimal: '.' },
  ur: { thousands: ',', decimal: '.' },
  az: { thousands: '.', decimal: ',' },
  tr: { thousands: '.', decimal: ',' },
  fr: { thousands: '\u00a0', decimal: ',' },
  es: { thousands: '\u00a0', decimal: ',' },
};
const ARABIC_DIGIT_SEPARATORS = { thousands: '٬', decimal: '٫' };

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function createLocale({
  language,
  digits,
  hourCycle,
}: Pick<Settings, 'language' | 'digits' | 'hourCycle'>): Locale {
  const isRtl = isRightToLeft(language);
  const digitStyle = digits ?? getDefaultDigitStyle(language);
  const formatDigits = (value: number | string): string =>
    convertDigits(String(value), language, digitStyle);
  const t = createTranslator(language, digitStyle);
  const hijriMonths = t('hijriMonths', { returnObjects: true });
  const separators =
    isRtl && digitStyle === 'local'
      ? ARABIC_DIGIT_SEPARATORS
      : SEPARATORS[language];

  const formatMinuteOfDay: Locale['formatMinuteOfDay'] = (
    minuteOfDay,
    options,
  ) => {
    const hour = Math.floor(minuteOfDay / 60);
    const minute = padTwoDigits(minuteOfDay % 60);
    if (hourCycle === 24) {
      return formatDigits(`${padTwoDigits(hour)}:${minute}`);
    }
    const clock = formatDigits(`${hour % 12 || 12}:${minute}`);
    return options?.omitsPeriod
      ? clock
      : `${clock}\u00a0${t(hour < 12 ? 'common.am' : 'common.pm')}`;
  };

  return {
    language,
    isRtl,
    digitStyle,
    firstWeekday: getFirstWeekday(language),
    t,
    formatDigits,
    formatNumber: value => {
      const [integer, fraction] = String(value).split('.');
      const grouped = integer.replace(/\B(?=(\d{3})+$)/g, separators.thousands);
      return formatDigits(
        fraction ? `${grouped}${separators.decimal}${fraction}` : grouped,
      );
    },
    formatSignedNumber: value =>
      value === 0
        ? formatDigits(0)
        : `${LEFT_TO_RIGHT_MARK}${value < 0 ? '−' : '+'}${formatDigits(Math.abs(value))}`,
    formatMinuteOfDay,
    formatTime: (epochMs, timeZone, options) =>
      formatMinuteOfDay(getLocalMinuteOfDay(timeZone, epochMs), options),
    formatDuration: (totalSeconds, options) => {
      const minutes = Math.floor(totalSeconds / 60);
      const leadingFields = options?.omitsHours
        ? minutes
        : `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
      return formatDigits(
        `${leadingFields}:${padTwoDigits(Math.floor(totalSeconds % 60))}`,
      );
    },
    formatDate: (date, style) =>
      formatDigits(formatGregorianDate(date, style, language)),
    formatSolarHijriDate: date => formatDigits(formatSolarHijriDate(date)),
    formatHijriDate: ({ year, month, day }) =>
      formatDigits(
        [day, month && hijriMonths[month - 1], year].filter(Boolean).join(' '),
      ),
    getPlaceName: ({ name, localNames }) => localNames[language] ?? name,
    joinParts: parts => parts.filter(Boolean).join(isRtl ? '، ' : ' · '),
  };
}
