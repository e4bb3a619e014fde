import type { ReactElement } from 'react';
import { Toggle } from '../../../libs/components';
import type { PrayerAlert } from '../../../libs/core/notification-plan';
import { useLocale } from '../../../libs/localization';
import {
  savePrayerAlert,
  selectCanNotify,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';

export function AlertToggle({ alert }: { alert: PrayerAlert }): ReactElement {
  const dispatch = useAppDispatch();
  const { t } = useLocale();
  const canNotify = useAppSelector(selectCanNotify);
  return (
    <Toggle
      label={t('alerts.alertFor', { prayer: t(`times.${alert.prayer}`) })}
      isOn={alert.enabled && canNotify}
      isDisabled={!canNotify}
      onChange={enabled => dispatch(savePrayerAlert({ ...alert, enabled }))}
    />
  );
}
