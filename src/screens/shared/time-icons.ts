import type { IconName } from '../../../libs/components';
import type { TimeName } from '../../../libs/core/prayer-times';

export const TIME_ICONS: Record<TimeName, IconName> = {
  imsak: 'food-off-outline',
  fajr: 'weather-sunset',
  sunrise: 'weather-sunset-up',
  dhuhr: 'weather-sunny',
  asr: 'sun-angle-outline',
  sunset: 'weather-sunset-down',
  maghrib: 'weather-hazy',
  isha: 'weather-night',
  midnight: 'moon-waning-crescent',
};
