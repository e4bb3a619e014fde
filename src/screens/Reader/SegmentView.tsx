import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { AppText } from '../../../libs/components';
import type { Segment } from '../../../libs/content';
import { transliterateArabic } from '../../../libs/core/transliteration';
import { useLocale } from '../../../libs/localization';
import { useServices } from '../../../libs/platform';
import { useSetting } from '../../../libs/redux';
import { useTheme } from '../../../libs/styles';

interface SegmentViewProps {
  segment: Segment;
  /** Named under a shared segment. */
  title: string;
  showsTranslation: boolean;
  showsTransliteration: boolean;
}

/** One recited phrase, or an instruction, which has a side rule so that nobody recites it. */
export function SegmentView({
  segment: { arabic, translation },
  title,
  showsTranslation,
  showsTransliteration,
}: SegmentViewProps): ReactElement {
  const { device } = useServices();
  const { t, language } = useLocale();
  const { colors } = useTheme();
  const textScale = useSetting('textScale');

  if (!arabic) {
    return (
      <View
        style={{
          marginVertical: 14,
          paddingStart: 12,
          borderStartWidth: 3,
          borderColor: colors.highlight,
        }}
      >
        <AppText
          variant="reading"
          scale={textScale * 0.92}
          color="highlight"
          accessibilityLanguage={language}
        >
          {translation}
        </AppText>
      </View>
    );
  }

  const share = (): Promise<void> =>
    device.shareText([arabic, translation, title].filter(Boolean).join('\n\n'));
  const spokenTranslation = showsTranslation ? translation : undefined;
  return (
    // One element has one language, so a screen reader gets the translation if it is shown, and otherwise the Arabic.
    <Pressable
      role="group"
      aria-label={spokenTranslation ?? arabic}
      accessibilityLanguage={spokenTranslation ? language : 'ar'}
      accessibilityActions={[{ name: 'share', label: t('reader.share') }]}
      onAccessibilityAction={share}
      onLongPress={share}
      style={{ paddingTop: 10, paddingBottom: 14, gap: 4 }}
    >
      <AppText
        variant="recitation"
        language="ar"
        scale={textScale}
        align="center"
      >
        {arabic}
      </AppText>
      {showsTransliteration && (
        <AppText
          variant="reading"
          language="en"
          scale={textScale * 0.92}
          color="accent"
          align="center"
        >
          {transliterateArabic(arabic)}
        </AppText>
      )}
      {spokenTranslation ? (
        <AppText
          variant="reading"
          scale={textScale * 0.96}
          color="textSecondary"
          align="center"
        >
          {spokenTranslation}
        </AppText>
      ) : null}
    </Pressable>
  );
}
