import { useState, type ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { deleteAllData, startApp, useAppDispatch } from '../../../libs/redux';

/** Unreadable data is replaced only after the user confirms it. */
export function StorageErrorScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const [isConfirming, setIsConfirming] = useState(false);

  if (isConfirming) {
    return (
      <Screen isCentred>
        <EmptyState
          icon="delete-outline"
          tone="error"
          title={t('settings.deleteTitle')}
          body={t('settings.deleteBody')}
        />
        <Button
          variant="destructive"
          label={t('settings.deleteConfirm')}
          onPress={() => dispatch(deleteAllData())}
        />
        <Button
          variant="surface"
          label={t('common.cancel')}
          onPress={() => setIsConfirming(false)}
        />
      </Screen>
    );
  }
  return (
    <Screen isCentred>
      <EmptyState
        icon="database-alert-outline"
        tone="highlight"
        title={t('errors.storageTitle')}
        body={t('errors.storageBody')}
      />
      <Button label={t('common.retry')} onPress={() => dispatch(startApp())} />
      <Button
        variant="plain"
        label={t('errors.resetApp')}
        onPress={() => setIsConfirming(true)}
      />
    </Screen>
  );
}
