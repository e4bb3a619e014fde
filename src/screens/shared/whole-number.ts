import { parseDecimal } from '../../../libs/core/search';

/** Returns undefined unless `text` is a whole number from 1 to `maximum`, in any digits. */
export function parseWholeNumber(
  text: string,
  maximum: number,
): number | undefined {
  // "1,000" and "1.000" would otherwise be read as the decimal 1.
  const value = /[.,٫٬،]/.test(text) ? undefined : parseDecimal(text);
  return value !== undefined && value >= 1 && value <= maximum
    ? value
    : undefined;
}
