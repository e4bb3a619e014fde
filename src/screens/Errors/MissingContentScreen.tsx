import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState, Screen } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';

/** For a notification that names content which a later release has removed. */
export function MissingContentScreen(): ReactElement {
  const navigation = useNavigation();
  const { t } = useLocale();
  return (
    <Screen isCentred>
      <EmptyState
        icon="book-off-outline"
        title={t('errors.missingTitle')}
        body={t('errors.missingBody')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
