import { useIsFocused } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import {
  ScrollView,
  StatusBar,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  AppText,
  CENTRED_COLUMN,
  Column,
  GradientCard,
  Shrine,
} from '../../../libs/components';
import {
  getCallTime,
  isPastDeadline,
} from '../../../libs/core/prayer-schedule';
import { useLocale } from '../../../libs/localization';
import { useActiveLocation } from '../../../libs/redux';
import {
  LIGHT_COLORS,
  NIGHT_SILHOUETTE,
  PAGE_MARGIN,
  RADIUS,
  ThemeContext,
  useTheme,
} from '../../../libs/styles';
import type { StackParams, StackScreenProps } from '../../navigation/routes';
import { usePrayerTimes } from '../shared/use-schedule';
import { AdhanWords } from './AdhanWords';
import { CountdownPanel } from './CountdownPanel';
import { PlaybackPanel } from './PlaybackPanel';
import { useIsWaiting } from './use-is-waiting';

/** On a shorter screen, the shrine is left out and the heading scrolls with the words. */
const MIN_HEIGHT_FOR_SHRINE = 640;

function AdhanPlayer({
  prayer,
  date,
  trigger,
}: StackParams['Adhan']): ReactElement {
  const { t, formatTime, getPlaceName, joinParts } = useLocale();
  const location = useActiveLocation();
  const times = usePrayerTimes(date);
  const callTime = getCallTime(times, prayer);
  const isWaiting = useIsWaiting(callTime);
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isFocused = useIsFocused();
  // The player is the same in both themes.
  const appTheme = useTheme();
  const theme = useMemo(
    () => ({ ...appTheme, colors: LIGHT_COLORS }),
    [appTheme],
  );

  const time = isPastDeadline(times, prayer)
    ? t('home.prayBefore', {
        time: formatTime(times.midnight.epochMs, location.timeZone),
      })
    : formatTime(callTime, location.timeZone);

  const isTall = window.height / theme.fontScale >= MIN_HEIGHT_FOR_SHRINE;
  const heading = (
    <Column accessible style={styles.heading}>
      {!isWaiting && (
        <AppText color="onGradient" align="center">
          {t('adhan.itIsTimeFor')}
        </AppText>
      )}
      <AppText
        role="heading"
        variant="display"
        color="onGradient"
        align="center"
      >
        {t(`times.${prayer}`)}
      </AppText>
      <AppText color="onGradient" align="center">
        {joinParts([time, getPlaceName(location)])}
      </AppText>
    </Column>
  );

  return (
    <ThemeContext value={theme}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <GradientCard
        gradient="twilight"
        style={[styles.sky, { paddingTop: insets.top }]}
      >
        {isTall && heading}
        <ScrollView
          tabIndex={0}
          style={isTall && styles.panel}
          contentContainerStyle={[CENTRED_COLUMN, styles.content]}
        >
          {!isTall && heading}

          <AdhanWords />
        </ScrollView>
        {isTall && (
          <Shrine width={210} color={NIGHT_SILHOUETTE} style={styles.shrine} />
        )}
      </GradientCard>
      <View
        style={{
          backgroundColor: NIGHT_SILHOUETTE,
          paddingBottom: insets.bottom,
        }}
      >
        <Column gap={14} style={[CENTRED_COLUMN, styles.controls]}>
          {isWaiting ? (
            <CountdownPanel callTime={callTime} />
          ) : (
            <PlaybackPanel prayer={prayer} date={date} trigger={trigger} />
          )}
        </Column>
      </View>
    </ThemeContext>
  );
}

export function AdhanScreen({
  route: { params },
}: StackScreenProps<'Adhan'>): ReactElement {
  return (
    <AdhanPlayer
      key={`${params.date}:${params.prayer}:${params.trigger}`}
      {...params}
    />
  );
}

const styles = StyleSheet.create({
  sky: { flex: 1, borderRadius: 0, padding: 0 },
  shrine: { marginTop: 8, marginBottom: -1, alignSelf: 'center' },
  heading: { padding: 20 },
  panel: {
    marginHorizontal: PAGE_MARGIN,
    borderRadius: RADIUS.hero,
    backgroundColor: 'rgba(10, 14, 36, 0.3)',
  },
  content: { padding: PAGE_MARGIN },
  controls: { padding: PAGE_MARGIN, paddingHorizontal: 24 },
});
