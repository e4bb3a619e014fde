import type { ReactElement } from 'react';
import { Badge, Button, Column, Pager, Row } from '../../../libs/components';
import { addDays } from '../../../libs/core/dates';
import { convertToHijri } from '../../../libs/core/hijri';
import { useLocale } from '../../../libs/localization';
import { useSetting } from '../../../libs/redux';

interface DaySwitchProps {
  date: string;
  dayOffset: number;
  /** True from Maghrib, when the next Hijri day has begun. */
  isEve: boolean;
  onChange(dayOffset: number): void;
}

export function DaySwitch({
  date,
  dayOffset,
  isEve,
  onChange,
}: DaySwitchProps): ReactElement {
  const { t, language, formatDate, formatHijriDate, formatSolarHijriDate } =
    useLocale();
  const hijriOffset = useSetting('hijriOffset');
  const { month, day } = convertToHijri(addDays(date, 1), hijriOffset);
  return (
    <Column gap={6}>
      <Pager
        title={formatHijriDate(convertToHijri(date, hijriOffset))}
        subtitles={
          language === 'fa'
            ? [
                `${formatDate(date, 'weekday')} ${formatSolarHijriDate(date)}`,
                formatDate(date, 'dayMonthYear'),
              ]
            : [formatDate(date, 'full')]
        }
        previousLabel={t('home.previousDay')}
        nextLabel={t('home.nextDay')}
        buttonBackground="surface"
        onStep={step => onChange(dayOffset + step)}
      />
      {(isEve || dayOffset !== 0) && (
        <Row style={{ justifyContent: 'center' }}>
          {isEve ? (
            <Badge
              icon="weather-night"
              tone="highlight"
              label={t('home.eveOf', { date: formatHijriDate({ month, day }) })}
            />
          ) : (
            <Button
              isCompact
              variant="secondary"
              icon="calendar-today"
              label={t('home.backToToday')}
              onPress={() => onChange(0)}
            />
          )}
        </Row>
      )}
    </Column>
  );
}
