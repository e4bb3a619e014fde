import { convertDigitsToAscii } from './digits';

const SPACES_AND_BIDI_MARKS =
  /[\s\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g;
const DECIMAL_SEPARATORS = /[,\u060c\u066b]/g;
const MINUS_SIGNS = /[\u2010-\u2013\u2212]/g;
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)$/;

/** Parses a decimal number typed on the keyboard of any supported language. */
export function parseDecimal(text: string): number | undefined {
  const asciiText = convertDigitsToAscii(text)
    .replace(SPACES_AND_BIDI_MARKS, '')
    .replace(DECIMAL_SEPARATORS, '.')
    .replace(MINUS_SIGNS, '-');
  const value = Number(asciiText);
  return DECIMAL_PATTERN.test(asciiText) && Number.isFinite(value)
    ? value
    : undefined;
}
