import type { ReactElement } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';
import { isRightToLeft, type Language } from '../core/language';
import { useLocale } from '../localization';
import {
  selectFont,
  TEXT_VARIANTS,
  useTheme,
  type ColorName,
  type FontWeight,
  type TextVariant,
} from '../styles';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'start' | 'center' | 'end';
  /** The text's own language, if it differs from the interface's. */
  language?: Language;
  /** Multiplies the variant's size. */
  scale?: number;
  /** Limits the OS font scale, for text in a fixed grid. */
  maxFontScale?: number;
  isTabular?: boolean;
}

/** On phones `left` means the start of the layout direction; in a browser it is always the left. */
function getTextAlign(
  align: 'start' | 'center' | 'end',
  isRtl: boolean,
): TextStyle['textAlign'] {
  if (align === 'center') {
    return 'center';
  }
  const isSwapped = isRtl && Platform.OS === 'web';
  return (align === 'start') !== isSwapped ? 'left' : 'right';
}

/** The one text component. It owns font, alignment and writing direction. */
export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align = 'start',
  language,
  scale = 1,
  maxFontScale,
  isTabular,
  style,
  ...props
}: AppTextProps): ReactElement {
  const { colors, fontScale } = useTheme();
  const locale = useLocale();
  const textLanguage = language ?? locale.language;
  const {
    fontFamily,
    size,
    lineHeightRatio,
    overhangRatio = 0,
  } = selectFont(variant, textLanguage, weight);
  const scaleLimit =
    maxFontScale ?? TEXT_VARIANTS[variant].maxFontScale ?? fontScale;
  const fontSize = size * scale * Math.min(fontScale, scaleLimit);
  // Phones clip text at its view's edge. Padding makes room, and a margin takes it out of the layout.
  const overhang = Math.ceil(fontSize * overhangRatio);
  return (
    <Text
      {...props}
      // The OS font scale is applied above. Android 14 would scale size and line height unequally, and vowel marks would collide.
      allowFontScaling={false}
      style={[
        {
          color: colors[color],
          fontFamily,
          fontSize,
          lineHeight: Math.round(fontSize * lineHeightRatio),
          fontVariant: isTabular ? ['tabular-nums'] : undefined,
          includeFontPadding: false,
          textAlign: getTextAlign(align, locale.isRtl),
          writingDirection: isRightToLeft(textLanguage) ? 'rtl' : 'ltr',
          flexShrink: 1,
        },
        overhang > 0 && {
          paddingVertical: overhang,
          marginVertical: -overhang,
        },
        style,
      ]}
    />
  );
}

/** A secondary line. Renders nothing without `text`. */
export function Caption({ text }: { text?: string }): ReactElement | null {
  return text ? (
    <AppText variant="caption" color="textSecondary">
      {text}
    </AppText>
  ) : null;
}
