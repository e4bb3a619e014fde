const LOCAL_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Converts Arabic-Indic (U+0660–0669) and Persian (U+06F0–06F9) digits. */
export function convertDigitsToAscii(text: string): string {
  // Both ranges start at a multiple of 16.
  return text.replace(LOCAL_DIGITS, digit => String(digit.charCodeAt(0) % 16));
}
