import type { Language } from '../core/language';
import { convertDigitsToAscii } from '../core/search';

export type DigitStyle = 'latin' | 'local';

const LOCAL_DIGITS: Partial<Record<Language, string>> = {
  ar: '٠١٢٣٤٥٦٧٨٩',
  fa: '۰۱۲۳۴۵۶۷۸۹',
  ur: '۰۱۲۳۴۵۶۷۸۹',
};

/** Urdu has digits of its own, but its readers mostly use Latin ones. */
export function getDefaultDigitStyle(language: Language): DigitStyle {
  return language === 'ar' || language === 'fa' ? 'local' : 'latin';
}

export function convertDigits(
  text: string,
  language: Language,
  style: DigitStyle,
): string {
  const digits = LOCAL_DIGITS[language];
  if (!digits) {
    return text;
  }
  const latinText = convertDigitsToAscii(text);
  // A digit that follows a Latin letter is part of a name, such as MP3.
  return style === 'local'
    ? latinText.replace(
        /[A-Za-z]\d+|\d/g,
        match => digits[Number(match)] ?? match,
      )
    : latinText;
}
