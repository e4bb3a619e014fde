/**
 * The rules work on an intermediate notation with one symbol per Arabic character.
 * Consonants and short vowels are lower case, and a shadda doubles its consonant.
 *
 *   A  alif           T  ta marbuta    0  sukun
 *   Y  alif maqsura   N  tanwin, after its vowel
 *
 * The spelling rules add two more:
 *
 *   W  hamzat al-wasl, followed by the vowel that it has at the start of a phrase
 *   P  an alif that is pronounced only in pause
 */
const SYMBOLS: Record<string, string> = {
  ء: '’',
  أ: '’',
  إ: '’',
  ؤ: '’',
  ئ: '’',
  آ: '’aA',
  ا: 'A',
  ى: 'Y',
  ة: 'T',
  ب: 'b',
  ت: 't',
  ث: 'ṯ',
  ج: 'j',
  ح: 'ḥ',
  خ: 'ḫ',
  د: 'd',
  ذ: 'ḏ',
  ر: 'r',
  ز: 'z',
  س: 's',
  ش: 'š',
  ص: 'ṣ',
  ض: 'ḍ',
  ط: 'ṭ',
  ظ: 'ẓ',
  ع: '‘',
  غ: 'ġ',
  ف: 'f',
  ق: 'q',
  ك: 'k',
  ل: 'l',
  م: 'm',
  ن: 'n',
  ه: 'h',
  و: 'w',
  ي: 'y',
  '\u064B': 'aN',
  '\u064C': 'uN',
  '\u064D': 'iN',
  '\u064E': 'a',
  '\u064F': 'u',
  '\u0650': 'i',
  '\u0652': '0',
  '\u0670': 'aA',
};

const DIGRAPHS: Record<string, string> = {
  ṯ: 'th',
  ḫ: 'kh',
  ḏ: 'dh',
  š: 'sh',
  ġ: 'gh',
};

const LETTER_WITH_SHADDA = /([\u0621-\u064A])([\u064B-\u0650]?)\u0651/g;

export function convertToSymbols(arabicWord: string): string {
  return Array.from(arabicWord.replace(LETTER_WITH_SHADDA, '$1$1$2'))
    .map(character => SYMBOLS[character] ?? '')
    .join('')
    .replace(/aaA|aYaA/g, 'aA');
}

/** A hyphen separates two consonants that would otherwise read as a digraph, as in "as-hal". */
export function expandDigraphs(symbols: string): string {
  return symbols
    .replace(/([tkds])h/g, '$1-h')
    .replace(/[ṯḫḏšġ]/g, symbol => DIGRAPHS[symbol] ?? symbol);
}
