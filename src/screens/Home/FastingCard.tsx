import type { ReactElement } from 'react';
import { AppText, Card, Icon, Row } from '../../../libs/components';
import { getEventStrings } from '../../../libs/content';
import { isFastingSeason, RAMADAN } from '../../../libs/core/calendar';
import { convertToHijri } from '../../../libs/core/hijri';
import type { PrayerTimes } from '../../../libs/core/prayer-times';
import { useLocale } from '../../../libs/localization';
import { useActiveLocation, useSetting } from '../../../libs/redux';
import { Figures } from '../shared/Figures';

export function FastingCard({
  date,
  times,
}: {
  date: string;
  times: PrayerTimes;
}): ReactElement | null {
  const { t, language, formatTime, joinParts } = useLocale();
  const { timeZone } = useActiveLocation();
  const hijriDate = convertToHijri(date, useSetting('hijriOffset'));
  if (!isFastingSeason(hijriDate)) {
    return null;
  }
  // In this season, day 1 is that of Ramadan or Eid al-Fitr. A calculated date must not start or end a fast.
  const needsMoonSighting = hijriDate.day === 1;
  const titleOutsideRamadan = needsMoonSighting
    ? getEventStrings('eid-al-fitr', language).title
    : t('home.fastingTitle');
  const title =
    hijriDate.month === RAMADAN
      ? t('home.ramadanDay', { day: hijriDate.day })
      : titleOutsideRamadan;
  return (
    <Card background="highlightTint" style={{ paddingVertical: 12, gap: 6 }}>
      <Row gap={6} style={{ justifyContent: 'center' }}>
        <Icon name="star-crescent" size={18} color="highlight" />
        <AppText variant="label" color="highlight">
          {joinParts([title, needsMoonSighting && t('calendar.moonSighting')])}
        </AppText>
      </Row>
      <Figures
        columnCount={2}
        figures={[
          {
            label: t('times.imsak'),
            value: formatTime(times.imsak.epochMs, timeZone),
          },
          {
            label: t('home.iftar'),
            value: formatTime(times.maghrib.epochMs, timeZone),
          },
        ]}
      />
    </Card>
  );
}
