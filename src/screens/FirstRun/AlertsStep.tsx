import type { ReactElement } from 'react';
import { AppText, Button, Card } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import {
  requestNotificationPermission,
  selectPrayerAlerts,
  updateSettings,
  useActiveLocation,
  useAppDispatch,
  useAppSelector,
} from '../../../libs/redux';
import { Figures } from '../shared/Figures';
import { usePrayerTimes, useToday } from '../shared/use-schedule';
import { StepLayout } from './StepLayout';

export function AlertsStep({ onBack }: { onBack(): void }): ReactElement {
  const dispatch = useAppDispatch();
  const { t, formatTime, getPlaceName } = useLocale();
  const location = useActiveLocation();
  const times = usePrayerTimes(useToday());
  const figures = useAppSelector(selectPrayerAlerts)
    .filter(alert => alert.enabled)
    .map(({ prayer }) => ({
      label: t(`times.${prayer}`),
      value: formatTime(times[prayer].epochMs, location.timeZone),
    }));

  const finish = (): Promise<boolean> =>
    dispatch(updateSettings({ hasCompletedFirstRun: true }));
  const allowAndFinish = async (): Promise<void> => {
    await dispatch(requestNotificationPermission());
    await finish();
  };

  return (
    <StepLayout
      stepIndex={2}
      icon="bell-ring-outline"
      title={t('firstRun.alertsTitle')}
      body={t('firstRun.alertsBody')}
      onBack={onBack}
      footer={
        <>
          <Button label={t('firstRun.allowAlerts')} onPress={allowAndFinish} />
          <Button
            variant="plain"
            label={t('firstRun.skipAlerts')}
            onPress={finish}
          />
        </>
      }
    >
      <Card>
        <AppText variant="label" color="accent" align="center">
          {getPlaceName(location)}
        </AppText>
        <Figures figures={figures} scale={0.9} />
      </Card>
    </StepLayout>
  );
}
