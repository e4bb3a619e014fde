import type { ReactElement } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import { AppText, Column, Row } from '../../../libs/components';
import type { DayTimes } from '../../../libs/core/prayer-schedule';
import { TIME_NAMES, type TimeName } from '../../../libs/core/prayer-times';
import { useLocale } from '../../../libs/localization';
import { useActiveLocation } from '../../../libs/redux';
import { useTheme } from '../../../libs/styles';

/** Nine times do not fit across a phone, so each column has a main time and a second one under it. */
const COLUMNS: TimeName[][] = [
  ['fajr', 'imsak'],
  ['sunrise'],
  ['dhuhr', 'asr'],
  ['maghrib', 'sunset'],
  ['isha', 'midnight'],
];

/** "Sunrise" and "midnight" are the longest headings in most languages. */
const COLUMN_WEIGHTS: Partial<Record<TimeName, number>> = {
  sunrise: 1.15,
  isha: 1.3,
};
function getColumnStyle(mainName: TimeName): ViewStyle {
  return { flex: COLUMN_WEIGHTS[mainName] ?? 1 };
}

export function TimetableHeader(): ReactElement | null {
  const { t } = useLocale();
  if (useTheme().isSingleColumn) {
    return null;
  }
  return (
    <Row aria-hidden gap={0} style={styles.row}>
      <AppText
        variant="tiny"
        weight="bold"
        maxFontScale={1}
        style={styles.dayCell}
      >
        {t('timetable.day')}
      </AppText>
      {COLUMNS.map(names => (
        <Column key={names[0]} style={getColumnStyle(names[0])}>
          {names.map((name, index) => (
            <AppText
              key={name}
              variant="tiny"
              scale={0.88}
              maxFontScale={1}
              align="center"
              weight={index === 0 ? 'bold' : 'regular'}
              color={index === 0 ? 'text' : 'textSecondary'}
            >
              {t(`times.${name}`)}
            </AppText>
          ))}
        </Column>
      ))}
    </Row>
  );
}

interface TimetableRowProps {
  day: DayTimes;
  hijriDay: number;
  isToday: boolean;
}

export function TimetableRow({
  day: { date, times },
  hijriDay,
  isToday,
}: TimetableRowProps): ReactElement {
  const { t, formatDate, formatDigits, formatTime, joinParts } = useLocale();
  const { colors, isSingleColumn } = useTheme();
  const { timeZone } = useActiveLocation();
  const background = isToday && { backgroundColor: colors.accentTint };
  const dayName = joinParts([
    formatDigits(hijriDay),
    formatDate(date, 'weekdayDayMonth'),
    isToday && t('common.today'),
  ]);
  const formatCell = (name: TimeName, omitsPeriod: boolean): string =>
    formatTime(times[name].epochMs, timeZone, { omitsPeriod }) +
    (times[name].isAdjusted ? '*' : '');
  const figures = TIME_NAMES.map(name => ({
    label: t(`times.${name}`),
    value: formatCell(name, false),
  }));

  if (isSingleColumn) {
    return (
      <Column gap={4} style={[styles.block, background]}>
        <AppText role="heading" variant="label" color="accent">
          {dayName}
        </AppText>
        {figures.map(({ label, value }) => (
          <Row key={label} accessible style={styles.line}>
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="caption" weight="semibold" isTabular>
              {value}
            </AppText>
          </Row>
        ))}
      </Column>
    );
  }
  return (
    <Row
      accessible
      role="group"
      aria-label={[
        dayName,
        ...figures.map(({ label, value }) => `${label} ${value}`),
      ].join(', ')}
      gap={0}
      style={[styles.row, background]}
    >
      <Column style={styles.dayCell}>
        <AppText
          variant="caption"
          weight="bold"
          maxFontScale={1}
          color="accent"
          numberOfLines={1}
        >
          {`${formatDigits(hijriDay)} ${formatDate(date, 'shortWeekday')}`}
        </AppText>
        <AppText
          variant="tiny"
          scale={0.92}
          maxFontScale={1}
          color="textSecondary"
          numberOfLines={1}
        >
          {isToday ? t('common.today') : formatDate(date, 'shortDayMonth')}
        </AppText>
      </Column>
      {COLUMNS.map(([mainName, secondName]) => (
        <Column key={mainName} style={getColumnStyle(mainName)}>
          <AppText
            variant="caption"
            maxFontScale={1}
            align="center"
            isTabular
            weight={secondName ? 'semibold' : 'regular'}
          >
            {formatCell(mainName, true)}
          </AppText>
          {secondName && (
            <AppText
              variant="tiny"
              maxFontScale={1}
              align="center"
              isTabular
              color="textSecondary"
            >
              {formatCell(secondName, true)}
            </AppText>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'flex-start',
    paddingStart: 10,
    paddingEnd: 2,
    paddingVertical: 8,
  },
  dayCell: { width: 56 },
  block: { padding: 16 },
  line: { justifyContent: 'space-between' },
});
