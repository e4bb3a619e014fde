import { transliterateMuqattaat } from './muqattaat';
import { applySpellingRules } from './spelling-rules';
import { convertToSymbols, expandDigraphs } from './symbols';
import {
  applyConnectedEnding,
  applyEndingBeforeWasl,
  applyPausalEnding,
} from './word-endings';

interface Word {
  symbols: string;
  punctuation: string;
}

const WORD_AND_PUNCTUATION = /([\u0621-\u0653\u0670]+)\s*([،؟]?)/g;
const LATIN_PUNCTUATION: Record<string, string> = { '،': ',', '؟': '?' };

function parseWords(arabic: string): Word[] {
  return Array.from(
    arabic.matchAll(WORD_AND_PUNCTUATION),
    ([, word = '', punctuation = '']) => ({
      symbols:
        transliterateMuqattaat(word) ??
        applySpellingRules(convertToSymbols(word)),
      punctuation: LATIN_PUNCTUATION[punctuation] ?? '',
    }),
  );
}

function startsWithWasl(word: Word): boolean {
  return word.symbols.startsWith('W');
}

/** Hamzat al-wasl is pronounced at the start of a phrase, and in the vocative "yā Allāh". */
function isWaslElided(previous: Word | undefined, word: Word): boolean {
  if (!previous || previous.punctuation || !startsWithWasl(word)) {
    return false;
  }
  return !(
    /^(wa)?yā$/.test(previous.symbols) && word.symbols.startsWith('Wallāh')
  );
}

/** A segment is one breath, so a comma is a pause only where the next word cannot be joined to it. */
function applyEnding(word: Word, next: Word | undefined): string {
  if (
    !next ||
    word.punctuation === '?' ||
    (word.punctuation && startsWithWasl(next))
  ) {
    return applyPausalEnding(word.symbols);
  }
  return isWaslElided(word, next)
    ? applyEndingBeforeWasl(word.symbols)
    : applyConnectedEnding(word.symbols);
}

function transliterateWord(
  word: Word,
  previous: Word | undefined,
  next: Word | undefined,
): string {
  const silentStart = isWaslElided(previous, word) ? /^W[aiu]/ : /^[W’]/;
  const latin = expandDigraphs(
    applyEnding(word, next).replace(silentStart, ''),
  );
  return latin.replace(/^allāh/, 'Allāh') + word.punctuation;
}

function capitalizeSentences(text: string): string {
  return text.replace(/(?:^|\? )‘?./g, start => start.toUpperCase());
}

/** Transliterates one segment as it is recited. The spelling must follow docs/content.md. */
export function transliterateArabic(vocalisedArabic: string): string {
  const words = parseWords(vocalisedArabic.normalize('NFC'));
  return capitalizeSentences(
    words
      .map((word, index) =>
        transliterateWord(word, words[index - 1], words[index + 1]),
      )
      .join(' '),
  );
}
