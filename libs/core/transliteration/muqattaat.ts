/** The letters that open some surahs are recited by name. */
const LETTER_NAMES: Record<string, string> = {
  الم: 'alif lām mīm',
  المص: 'alif lām mīm ṣād',
  الر: 'alif lām rā',
  المر: 'alif lām mīm rā',
  كهيعص: 'kāf hā yā ‘ayn ṣād',
  طه: 'ṭā hā',
  طسم: 'ṭā sīn mīm',
  طس: 'ṭā sīn',
  يس: 'yā sīn',
  ص: 'ṣād',
  حم: 'ḥā mīm',
  عسق: '‘ayn sīn qāf',
  ق: 'qāf',
  ن: 'nūn',
};

const CONJUNCTION = /^\u0648\u064E/;
const MADDA_AND_DAGGER_ALIF = /[\u0653\u0670]/g;

/** Returns undefined for any other word. Vowel marks distinguish an ordinary word with the same letters. */
export function transliterateMuqattaat(arabicWord: string): string | undefined {
  const names =
    LETTER_NAMES[
      arabicWord.replace(CONJUNCTION, '').replace(MADDA_AND_DAGGER_ALIF, '')
    ];
  return names && CONJUNCTION.test(arabicWord) ? `wa ${names}` : names;
}
