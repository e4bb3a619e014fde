import type { ReactElement } from 'react';
import {
  Card,
  Field,
  ListCard,
  ListRow,
  SegmentedField,
  Stepper,
} from '../../../libs/components';
import {
  ALERT_SOUNDS,
  MAX_ALERT_OFFSET_MIN,
} from '../../../libs/core/notification-plan';
import type { Prayer } from '../../../libs/core/prayer-times';
import { useLocale } from '../../../libs/localization';
import {
  savePrayerAlert,
  selectCanNotify,
  selectPrayerAlert,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { AlertToggle } from './AlertToggle';
import { describeAlert, describeOffset, getAlertIcon } from './describe-alert';
import { NotifierBanner } from './NotifierBanner';

export function AlertForm({ prayer }: { prayer: Prayer }): ReactElement {
  const dispatch = useAppDispatch();
  const locale = useLocale();
  const { t } = locale;
  const canNotify = useAppSelector(selectCanNotify);
  const alert = useAppSelector(state => selectPrayerAlert(state, prayer));
  return (
    <>
      <NotifierBanner />
      <ListCard>
        <ListRow
          icon={getAlertIcon(alert, canNotify)}
          title={t('alerts.alert')}
          subtitle={describeAlert(alert, canNotify, locale)}
          action={<AlertToggle alert={alert} />}
        />
      </ListCard>
      <Card style={{ gap: 16 }}>
        <SegmentedField
          label={t('alerts.sound')}
          values={ALERT_SOUNDS}
          selectedValue={alert.sound}
          getLabel={sound => t(`alerts.sounds.${sound}`)}
          isDisabled={!alert.enabled}
          onSelect={sound => dispatch(savePrayerAlert({ ...alert, sound }))}
        />
        <Field
          label={t('alerts.timing')}
          hint={
            alert.offsetMin < 0 && alert.sound === 'adhan'
              ? t('alerts.earlyNote')
              : undefined
          }
        >
          <Stepper
            label={t('alerts.timing')}
            value={alert.offsetMin}
            limit={MAX_ALERT_OFFSET_MIN}
            displayValue={describeOffset(alert.offsetMin, locale)}
            isDisabled={!alert.enabled || !canNotify}
            onChange={offsetMin =>
              dispatch(savePrayerAlert({ ...alert, offsetMin }))
            }
          />
        </Field>
      </Card>
    </>
  );
}
