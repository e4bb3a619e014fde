import type { IconName } from '../../../libs/components';
import type { PrayerAlert } from '../../../libs/core/notification-plan';
import type { Locale } from '../../../libs/localization';

const SOUND_ICONS: Record<PrayerAlert['sound'], IconName> = {
  adhan: 'volume-high',
  beep: 'bell-outline',
  silent: 'volume-off',
};

export function getAlertIcon(alert: PrayerAlert, canNotify: boolean): IconName {
  return alert.enabled && canNotify
    ? SOUND_ICONS[alert.sound]
    : 'bell-off-outline';
}

export function describeOffset(offsetMin: number, { t }: Locale): string {
  return offsetMin === 0
    ? t('alerts.onTime')
    : t(offsetMin < 0 ? 'alerts.before' : 'alerts.after', {
        value: Math.abs(offsetMin),
      });
}

export function describeAlert(
  alert: PrayerAlert,
  canNotify: boolean,
  locale: Locale,
): string {
  return alert.enabled && canNotify
    ? locale.joinParts([
        locale.t(`alerts.sounds.${alert.sound}`),
        describeOffset(alert.offsetMin, locale),
      ])
    : locale.t('common.off');
}
