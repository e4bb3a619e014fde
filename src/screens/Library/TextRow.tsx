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
  // Beside a number or large text, there is no room for the Arabic title on the same line.
  const isArabicBelow = isSingleColumn || text.number !== undefined;
  const arabicTitle = language !== 'ar' && (
    <AppText
      variant="recitation"
      language="ar"
      color="accent"
      align={isArabicBelow ? 'start' : 'end'}
      scale={0.6}
      style={!isArabicBelow && { maxWidth: '42%' }}
    >
      {text.arabicTitle}
    </AppText>
  );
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
      detail={isArabicBelow && arabicTitle}
      trailing={!isArabicBelow && arabicTitle}
      action={<BookmarkButton text={text} />}
      onPress={() => navigation.navigate('Reader', { textId: text.id })}
    />
  );
}
