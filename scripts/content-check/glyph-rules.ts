import { transliterateArabic } from '../../libs/core/transliteration';
import type { FontFamily } from '../../libs/styles/font-files';
import { selectFont } from '../../libs/styles/typography';
import type { RecitedSegment } from './arabic-rules';
import { hasGlyph } from './fonts';
import {
  createProblems,
  formatCharacter,
  listUniqueMatches,
  type Problem,
} from './problem';
import { PLACEHOLDER, type StringFile } from './string-files';

/** Keys of the content that the `reading` variant displays. */
const READING_KEY = /(^|\.)(segments|paragraphs)\.|\.(body|description)$/;
/** Line breaks, joiners and direction marks need no glyph. */
const VISIBLE_CHARACTER = /[^\n\p{Default_Ignorable_Code_Point}]/gu;
const RECITATION_FAMILY = selectFont('recitation', 'ar').fontFamily;

function findMissingGlyphs(text: string, family: FontFamily): string[] {
  return listUniqueMatches(text, VISIBLE_CHARACTER)
    .filter(character => !hasGlyph(family, character))
    .map(
      character => `no glyph for ${formatCharacter(character)} in ${family}`,
    );
}

function listFamilies(
  { collection, language }: StringFile,
  key: string,
): FontFamily[] {
  if (collection !== 'interface' && READING_KEY.test(key)) {
    return [selectFont('reading', language).fontFamily];
  }
  const isArabicTitle =
    collection === 'texts' && language === 'ar' && key === 'title';
  const families = (['regular', 'semibold', 'bold'] as const).map(
    weight => selectFont('body', language, weight).fontFamily,
  );
  return [...new Set(families), ...(isArabicTitle ? [RECITATION_FAMILY] : [])];
}

export function checkStringGlyphs(stringFile: StringFile): Problem[] {
  return Object.entries(stringFile.strings).flatMap(([key, text]) =>
    createProblems(
      stringFile.file,
      key,
      listFamilies(stringFile, key).flatMap(family =>
        findMissingGlyphs(text.replace(PLACEHOLDER, ''), family),
      ),
    ),
  );
}

export function checkRecitedGlyphs({
  file,
  key,
  arabic,
}: RecitedSegment): Problem[] {
  return createProblems(file, key, [
    ...findMissingGlyphs(arabic, RECITATION_FAMILY),
    ...findMissingGlyphs(
      transliterateArabic(arabic),
      selectFont('reading', 'en').fontFamily,
    ),
  ]);
}
