import { PRAYERS, type Prayer } from '../prayer-times';

export const ALERT_SOUNDS = ['adhan', 'beep', 'silent'] as const;
export const MAX_ALERT_OFFSET_MIN = 30;

export interface PrayerAlert {
  prayer: Prayer;
  enabled: boolean;
  sound: (typeof ALERT_SOUNDS)[number];
  offsetMin: number;
}

/** Returns one alert per prayer. Asr and Isha default to off, because most users pray them with Dhuhr and Maghrib. */
export function withDefaultAlerts(storedAlerts: PrayerAlert[]): PrayerAlert[] {
  return PRAYERS.map(
    prayer =>
      storedAlerts.find(alert => alert.prayer === prayer) ?? {
        prayer,
        enabled: prayer !== 'asr' && prayer !== 'isha',
        sound: 'adhan',
        offsetMin: 0,
      },
  );
}
