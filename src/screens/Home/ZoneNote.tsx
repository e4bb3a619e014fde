import type { ReactElement } from 'react';
import { AppText, Icon, Row, useCurrentMinute } from '../../../libs/components';
import {
  getUtcOffsetMinutes,
  isKnownTimeZone,
} from '../../../libs/core/time-zone';
import { useLocale } from '../../../libs/localization';
import { useServices } from '../../../libs/platform';
import { useActiveLocation } from '../../../libs/redux';

/** Names the location's zone when the phone's clock shows another time. */
export function ZoneNote(): ReactElement | null {
  const { t, getPlaceName } = useLocale();
  const location = useActiveLocation();
  const now = useCurrentMinute();
  const deviceZone = useServices().device.getTimeZone();
  if (
    isKnownTimeZone(deviceZone) &&
    getUtcOffsetMinutes(deviceZone, now) ===
      getUtcOffsetMinutes(location.timeZone, now)
  ) {
    return null;
  }
  return (
    <Row gap={6} style={{ justifyContent: 'center' }}>
      <Icon name="earth" size={16} color="textSecondary" />
      <AppText variant="caption" color="textSecondary">
        {t('home.zoneNote', {
          place: getPlaceName(location),
          zone: location.timeZone,
        })}
      </AppText>
    </Row>
  );
}
