import type { Language } from '../core/language';
import type { FontFamily } from './font-files';

export type FontWeight = 'regular' | 'semibold' | 'bold';

interface Variant {
  size: number;
  weight: FontWeight;
  lineHeightRatio: number;
  /** Display sizes are already large, and grow less with the OS font scale. */
  maxFontScale?: number;
}

export type TextVariant =
  | 'display'
  | 'title'
  | 'figure'
  | 'heading'
  | 'label'
  | 'body'
  | 'reading'
  | 'caption'
  | 'tiny'
  | 'recitation';

export const TEXT_VARIANTS: Record<TextVariant, Variant> = {
  display: {
    size: 46,
    weight: 'bold',
    lineHeightRatio: 1.15,
    maxFontScale: 1.15,
  },
  title: { size: 28, weight: 'bold', lineHeightRatio: 1.2, maxFontScale: 1.3 },
  figure: {
    size: 22,
    weight: 'bold',
    lineHeightRatio: 1.25,
    maxFontScale: 1.5,
  },
  heading: {
    size: 17,
    weight: 'bold',
    lineHeightRatio: 1.3,
    maxFontScale: 1.7,
  },
  label: {
    size: 15.5,
    weight: 'semibold',
    lineHeightRatio: 1.3,
    maxFontScale: 1.8,
  },
  body: { size: 15, weight: 'regular', lineHeightRatio: 1.4 },
  reading: { size: 16.5, weight: 'regular', lineHeightRatio: 1.6 },
  caption: { size: 13, weight: 'regular', lineHeightRatio: 1.35 },
  tiny: { size: 11.5, weight: 'regular', lineHeightRatio: 1.3 },
  recitation: {
    size: 30,
    weight: 'regular',
    lineHeightRatio: 1.95,
    maxFontScale: 1.4,
  },
};

export interface Font {
  fontFamily: FontFamily;
  size: number;
  lineHeightRatio: number;
  /** How far stacked marks can reach beyond the line, as a share of the size. */
  overhangRatio?: number;
}

const INTER_FAMILIES: Record<FontWeight, FontFamily> = {
  regular: 'Inter-Regular',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
};

/** Arabic script needs taller lines than Latin, and Naskh is drawn small for its size. */
export function selectFont(
  variant: TextVariant,
  language: Language,
  weight: FontWeight = TEXT_VARIANTS[variant].weight,
): Font {
  const { size, lineHeightRatio } = TEXT_VARIANTS[variant];
  const isRegular = weight === 'regular';
  if (variant === 'recitation') {
    return {
      fontFamily: 'ScheherazadeNew-Regular',
      size,
      lineHeightRatio,
      overhangRatio: 0.25,
    };
  }
  if (language === 'ur' && variant === 'reading') {
    return {
      fontFamily: 'NotoNastaliqUrdu-Regular',
      size,
      lineHeightRatio: 2.5,
      overhangRatio: 0.4,
    };
  }
  if (language === 'ar' || language === 'ur') {
    return {
      fontFamily: isRegular
        ? 'NotoNaskhArabic-Regular'
        : 'NotoNaskhArabic-Bold',
      size: size + 1,
      lineHeightRatio: lineHeightRatio + 0.3,
    };
  }
  if (language === 'fa') {
    return {
      fontFamily: isRegular ? 'Vazirmatn-Regular' : 'Vazirmatn-Bold',
      size,
      lineHeightRatio: lineHeightRatio + 0.3,
    };
  }
  return { fontFamily: INTER_FAMILIES[weight], size, lineHeightRatio };
}
