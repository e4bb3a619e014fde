import { readFileSync } from 'node:fs';
import { openSync } from 'fontkit';
import type { FontFamily } from '../../libs/styles/font-files';

const FONT_ENTRY = /'([\w-]+)': require\(\s*'([^']+)'/g;

/** Parses the source of font-files.ts, because only the bundler can `require` a font. */
function readFontPaths(): Map<string, string> {
  const source = readFileSync(
    require.resolve('../../libs/styles/font-files.ts'),
    'utf8',
  );
  return new Map(
    Array.from(source.matchAll(FONT_ENTRY), ([, family, specifier]) => [
      family,
      require.resolve(specifier),
    ]),
  );
}

function readCodePoints(family: FontFamily): Set<number> {
  const fontPath = readFontPaths().get(family);
  const font = fontPath ? openSync(fontPath) : undefined;
  if (!font || 'fonts' in font) {
    throw new Error(`FONT_FILES has no single font for family ${family}`);
  }
  return new Set(
    font.characterSet.filter(codePoint => font.hasGlyphForCodePoint(codePoint)),
  );
}

const codePointCache = new Map<FontFamily, Set<number>>();

export function hasGlyph(family: FontFamily, character: string): boolean {
  const codePoints = codePointCache.get(family) ?? readCodePoints(family);
  codePointCache.set(family, codePoints);
  return codePoints.has(character.codePointAt(0) ?? 0);
}
