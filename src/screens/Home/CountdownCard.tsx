import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Column,
  GradientCard,
  Icon,
  ProgressBar,
  Row,
  Shrine,
  useCurrentMinute,
} from '../../../libs/components';
import type { ScheduleStatus } from '../../../libs/core/prayer-schedule';
import { useLocale } from '../../../libs/localization';
import { useActiveLocation } from '../../../libs/redux';
import { NIGHT_SILHOUETTE, useTheme } from '../../../libs/styles';
import { Countdown } from '../shared/Countdown';
import { TIME_ICONS } from '../shared/time-icons';
import { usePrayerTimes } from '../shared/use-schedule';
import { SkyArt } from './SkyArt';

export function CountdownCard({
  status,
}: {
  status: ScheduleStatus;
}): ReactElement {
  const { t, formatTime } = useLocale();
  const { colors, isSingleColumn } = useTheme();
  const { timeZone } = useActiveLocation();
  const now = useCurrentMinute();
  const { previous, next, deadline, sky } = status;
  const nextDayTimes = usePrayerTimes(next.date);
  const nextTime = formatTime(next.epochMs, timeZone);

  const getFootnote = (): string | undefined => {
    if (deadline) {
      return t(`home.deadlines.${deadline.name}`, {
        time: formatTime(deadline.epochMs, timeZone),
      });
    }
    return next.prayer === 'fajr'
      ? t('home.sunriseAt', {
          time: formatTime(nextDayTimes.sunrise.epochMs, timeZone),
        })
      : undefined;
  };
  const footnote = getFootnote();

  return (
    <GradientCard
      gradient={sky}
      accessible
      style={{ minHeight: 184, justifyContent: 'center', paddingVertical: 16 }}
    >
      {!isSingleColumn && (
        <>
          <SkyArt sky={sky} />
          <Shrine
            width={164}
            color={sky === 'night' ? colors.gold : NIGHT_SILHOUETTE}
            opacity={sky === 'night' ? 0.2 : 0.34}
            style={{ position: 'absolute', bottom: -1, end: -8 }}
          />
        </>
      )}
      <Column gap={2}>
        <Row gap={6}>
          <Icon name={TIME_ICONS[next.prayer]} size={18} color="onGradient" />
          <AppText color="onGradient" scale={0.95}>
            {t(next.isDeadline ? 'home.ishaDeadline' : 'home.nextPrayer')}
          </AppText>
        </Row>
        <AppText variant="figure" color="onGradient" isTabular>
          {next.isDeadline
            ? t('home.prayBefore', { time: nextTime })
            : `${t(`times.${next.prayer}`)}  ${nextTime}`}
        </AppText>
        <Countdown
          epochMs={next.epochMs}
          variant="display"
          color="onGradient"
        />
        <View style={{ width: 152, marginTop: 4, marginBottom: 8 }}>
          <ProgressBar
            isOnGradient
            progress={
              (now - previous.epochMs) / (next.epochMs - previous.epochMs)
            }
          />
        </View>
        {footnote ? (
          <AppText
            variant="caption"
            color="onGradient"
            style={!isSingleColumn && { marginEnd: 96 }}
          >
            {footnote}
          </AppText>
        ) : null}
      </Column>
    </GradientCard>
  );
}
