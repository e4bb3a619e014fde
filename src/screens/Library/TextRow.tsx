import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText, ListRow } from '../../../libs/components';
import type { TextSummary } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { useTheme } from '../../../libs/styles';
import { NumberBox } from '../shared/NumberBox';
import { BookmarkButton } from './BookmarkButton';

export function TextRow({ text }: { text: TextSummary }): ReactElement {
  const navigation = useNavigation();
  const { t, language, joinParts } = useLocale();
  const { isSingleColumn } = useTheme();
  const showsArabicTitle = language !== 'ar' && !isSingleColumn;
  return (
    <ListRow
      leading={
        text.number !== undefined && <NumberBox value={text.number} size={32} />
      }
      title={text.title}
      subtitle={joinParts([
        text.occasionLabel,
        t('common.minutes', { value: text.minuteCount }),
      ])}
      trailing={
        showsArabicTitle && (
          <AppText
            variant="recitation"
            language="ar"
            color="accent"
            align="end"
            scale={0.6}
            maxFontScale={1}
            style={{ maxWidth: '38%', lineHeight: 28 }}
          >
            {text.arabicTitle}
          </AppText>
        )
      }
      action={<BookmarkButton text={text} />}
      onPress={() => navigation.navigate('Reader', { textId: text.id })}
    />
  );
}
