/** The last word of a phrase loses its short vowel or tanwin. */
export function applyPausalEnding(word: string): string {
  return word
    .replace(/T[aiu]?N?$/, 'h')
    .replace(/a[NP]$/, 'ā')
    .replace(/[aiu]N?$/, '')
    .replace(/iy$/, 'ī')
    .replace(/uw$/, 'ū');
}

export function applyConnectedEnding(word: string): string {
  return word.replace('T', 't').replace('N', 'n').replace('P', '');
}

/** Before hamzat al-wasl, a long vowel is shortened and tanwin takes a linking "i". */
export function applyEndingBeforeWasl(word: string): string {
  return applyConnectedEnding(word.replace(/N$/, 'Ni'))
    .replace(/ā$/, 'a')
    .replace(/ī$/, 'i')
    .replace(/ū$/, 'u');
}
