import { useState, type ReactElement } from 'react';
import {
  Banner,
  ListCard,
  ListRow,
  Screen,
  StackHeader,
  Toggle,
  useShowToast,
} from '../../../libs/components';
import type { Prayer } from '../../../libs/core/prayer-times';
import { useLocale } from '../../../libs/localization';
import { scheduleTestAlert } from '../../../libs/notifications';
import { useServices } from '../../../libs/platform';
import {
  selectCanNotify,
  selectPrayerAlerts,
  updateSettings,
  useAppDispatch,
  useAppSelector,
  useSetting,
} from '../../../libs/redux';
import { TimeSheet } from '../Home/TimeSheet';
import { TIME_ICONS } from '../shared/time-icons';
import { useToday } from '../shared/use-schedule';
import { VoiceRow } from '../Voices/VoiceRow';
import { AlertToggle } from './AlertToggle';
import { describeAlert } from './describe-alert';
import { NotifierBanner } from './NotifierBanner';

export function AlertsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const services = useServices();
  const showToast = useShowToast();
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const alerts = useAppSelector(selectPrayerAlerts);
  const canNotify = useAppSelector(selectCanNotify);
  const isBatteryOptimized = useAppSelector(
    state => state.session.notifierStatus.isBatteryOptimized,
  );
  const isMuted = useSetting('mutedDate') === today;
  const [openPrayer, setOpenPrayer] = useState<Prayer>();

  const sendTestAlert = async (): Promise<void> => {
    const isScheduled =
      (await scheduleTestAlert(services, locale)) === 'scheduled';
    showToast({
      message: t(isScheduled ? 'alerts.testSent' : 'alerts.denied'),
      isError: !isScheduled,
    });
  };

  return (
    <Screen header={<StackHeader title={t('alerts.title')} />}>
      <NotifierBanner />
      <ListCard>
        {alerts.map(alert => (
          <ListRow
            key={alert.prayer}
            icon={TIME_ICONS[alert.prayer]}
            title={t(`times.${alert.prayer}`)}
            subtitle={describeAlert(alert, canNotify, locale)}
            action={<AlertToggle alert={alert} />}
            onPress={() => setOpenPrayer(alert.prayer)}
          />
        ))}
      </ListCard>
      <ListCard>
        <VoiceRow />
        <ListRow
          icon="bell-sleep-outline"
          title={t('alerts.mute')}
          subtitle={t('alerts.muteHint')}
          action={
            <Toggle
              label={t('alerts.mute')}
              isOn={isMuted}
              onChange={isOn =>
                dispatch(updateSettings({ mutedDate: isOn ? today : null }))
              }
            />
          }
        />
        <ListRow
          icon="bell-ring-outline"
          title={t('alerts.test')}
          subtitle={t('alerts.testHint')}
          isDisabled={!canNotify}
          onPress={sendTestAlert}
        />
      </ListCard>
      {canNotify && isBatteryOptimized && (
        <Banner
          icon="battery-clock-outline"
          message={t('alerts.battery')}
          action={{
            label: t('common.openSettings'),
            onPress: services.notifier.openBatterySettings,
          }}
        />
      )}
      {openPrayer && (
        <TimeSheet
          name={openPrayer}
          date={today}
          onClose={() => setOpenPrayer(undefined)}
        />
      )}
    </Screen>
  );
}
