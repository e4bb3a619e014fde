import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Column,
  Icon,
  TintedBox,
  Touchable,
} from '../../../libs/components';
import { isPastDeadline } from '../../../libs/core/prayer-schedule';
import {
  TIME_NAMES,
  type Prayer,
  type PrayerTimes,
  type TimeName,
} from '../../../libs/core/prayer-times';
import { useLocale } from '../../../libs/localization';
import {
  selectCanNotify,
  selectPrayerAlerts,
  useActiveLocation,
  useAppSelector,
  useSetting,
} from '../../../libs/redux';
import { RADIUS, TRANSLUCENT_WHITE, useTheme } from '../../../libs/styles';
import { describeAlert, getAlertIcon } from '../Alerts/describe-alert';
import { TIME_ICONS } from '../shared/time-icons';

interface TimeTileProps {
  name: TimeName;
  times: PrayerTimes;
  isNext: boolean;
  canNotify: boolean;
  onPress(): void;
}

function TimeTile({
  name,
  times,
  isNext,
  canNotify,
  onPress,
}: TimeTileProps): ReactElement {
  const locale = useLocale();
  const { t, formatTime, joinParts } = locale;
  const { colors, cardShadow, isSingleColumn } = useTheme();
  const { timeZone } = useActiveLocation();

  const alert = useAppSelector(selectPrayerAlerts).find(
    ({ prayer }) => prayer === name,
  );

  const title = joinParts([t(`times.${name}`), isNext && t('home.next')]);
  const time = formatTime(times[name].epochMs, timeZone);
  const clock = formatTime(times[name].epochMs, timeZone, {
    omitsPeriod: true,
  });
  const dayPeriod = time.slice(clock.length);
  const note = joinParts([
    alert &&
      isPastDeadline(times, alert.prayer) &&
      t('home.prayBefore', {
        time: formatTime(times.midnight.epochMs, timeZone),
      }),
    times[name].isAdjusted && t('home.adjusted'),
  ]);
  const prayerPalette = {
    background: colors.surface,
    box: colors.accentTint,
    icon: 'accent',
    text: 'text',
    detail: 'textSecondary',
  } as const;
  const nextPalette = {
    background: colors.accent,
    box: TRANSLUCENT_WHITE,
    icon: 'onAccent',
    text: 'onAccent',
    detail: 'onAccent',
  } as const;
  const markerPalette = {
    background: colors.surfaceMuted,
    box: 'transparent',
    icon: 'textSecondary',
    text: 'textSecondary',
    detail: 'textSecondary',
  } as const;
  const restingPalette = alert ? prayerPalette : markerPalette;
  const palette = isNext ? nextPalette : restingPalette;

  return (
    <Touchable
      label={[
        title,
        time,
        note,
        alert && describeAlert(alert, canNotify, locale),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={[
        styles.tile,
        {
          flexBasis: isSingleColumn ? '100%' : '45%',
          backgroundColor: palette.background,
        },
        alert && { boxShadow: cardShadow },
      ]}
    >
      <TintedBox size={34} backgroundColor={palette.box}>
        <Icon name={TIME_ICONS[name]} size={20} color={palette.icon} />
      </TintedBox>
      <Column isFlexible>
        <AppText
          variant="caption"
          color={palette.text}
          weight={alert ? 'semibold' : 'regular'}
        >
          {title}
        </AppText>
        <View style={styles.timeRow}>
          <AppText
            variant="heading"
            scale={dayPeriod ? 0.94 : 1.06}
            isTabular
            color={palette.text}
            weight={alert ? 'bold' : 'regular'}
          >
            {clock}
          </AppText>
          {dayPeriod ? (
            <AppText variant="tiny" color={palette.text}>
              {dayPeriod}
            </AppText>
          ) : null}
          <Column isFlexible />
          {alert && (
            <Icon
              name={getAlertIcon(alert, canNotify)}
              size={17}
              color={palette.detail}
            />
          )}
        </View>
        {note ? (
          <AppText variant="tiny" color={palette.detail}>
            {note}
          </AppText>
        ) : null}
      </Column>
    </Touchable>
  );
}

interface TimeGridProps {
  date: string;
  times: PrayerTimes;
  nextPrayer?: Prayer;
  onPress(name: TimeName): void;
}

export function TimeGrid({
  date,
  times,
  nextPrayer,
  onPress,
}: TimeGridProps): ReactElement {
  const isMuted = useSetting('mutedDate') === date;
  const canNotify = useAppSelector(selectCanNotify) && !isMuted;
  return (
    <View style={styles.grid}>
      {TIME_NAMES.filter(name => name !== 'imsak').map(name => (
        <TimeTile
          key={name}
          name={name}
          times={times}
          isNext={name === nextPrayer}
          canNotify={canNotify}
          onPress={() => onPress(name)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 9,
    minHeight: 62,
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderRadius: RADIUS.card,
  },
  timeRow: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
  },
});
