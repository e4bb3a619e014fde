import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AppText, Column, ListCard, ListRow } from '../../../libs/components';
import { findText } from '../../../libs/content';
import { useLocale } from '../../../libs/localization';
import { Ornament } from './Ornament';

export function TextEnd({ nextTextId }: { nextTextId?: string }): ReactElement {
  const navigation = useNavigation();
  const { t, language } = useLocale();
  const nextText = nextTextId ? findText(nextTextId, language) : undefined;
  return (
    <Column gap={14} style={{ paddingBottom: 16 }}>
      <Ornament />
      <AppText color="highlight" align="center">
        {t('reader.end')}
      </AppText>
      {nextText && (
        <ListCard>
          <ListRow
            icon="book-open-page-variant-outline"
            overline={t('reader.readNext')}
            title={nextText.title}
            onPress={() =>
              navigation.dispatch(
                StackActions.replace('Reader', { textId: nextText.id }),
              )
            }
          />
        </ListCard>
      )}
    </Column>
  );
}
