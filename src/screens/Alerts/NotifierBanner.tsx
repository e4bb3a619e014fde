import type { ReactElement } from 'react';
import { Banner } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { useServices } from '../../../libs/platform';
import {
  requestNotificationPermission,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';

/** Explains what keeps notifications from arriving on time, and leads to the fix. Renders nothing if all is well. */
export function NotifierBanner(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { notifier } = useServices();
  const { t } = useLocale();
  const { permission, isExactAlarmMissing } = useAppSelector(
    state => state.session.notifierStatus,
  );

  if (permission !== 'granted') {
    const action =
      permission === 'denied'
        ? {
            label: t('common.openSettings'),
            onPress: notifier.openNotificationSettings,
          }
        : {
            label: t('firstRun.allowAlerts'),
            onPress: () => dispatch(requestNotificationPermission()),
          };
    return (
      <Banner
        icon="bell-off-outline"
        message={t('alerts.denied')}
        action={action}
      />
    );
  }
  if (isExactAlarmMissing) {
    return (
      <Banner
        icon="alarm"
        message={t('alerts.inexact')}
        action={{
          label: t('common.openSettings'),
          onPress: notifier.openExactAlarmSettings,
        }}
      />
    );
  }
  return null;
}
