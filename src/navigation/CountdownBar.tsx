import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, CENTRED_COLUMN, Icon, Row } from '../../libs/components';
import { useLocale } from '../../libs/localization';
import { useActiveLocation } from '../../libs/redux';
import { PAGE_MARGIN, RADIUS, useTheme } from '../../libs/styles';
import { Countdown } from '../screens/shared/Countdown';
import { TIME_ICONS } from '../screens/shared/time-icons';
import { useScheduleStatus } from '../screens/shared/use-schedule';

export function CountdownBar(): ReactElement {
  const { colors } = useTheme();
  const { t, formatTime } = useLocale();
  const { timeZone } = useActiveLocation();
  const { next } = useScheduleStatus();
  const time = formatTime(next.epochMs, timeZone);
  return (
    <View
      style={{
        backgroundColor: colors.accent,
        borderTopLeftRadius: RADIUS.control,
        borderTopRightRadius: RADIUS.control,
      }}
    >
      <Row
        accessible
        gap={10}
        style={[
          CENTRED_COLUMN,
          { paddingHorizontal: PAGE_MARGIN, paddingVertical: 7 },
        ]}
      >
        <Icon name={TIME_ICONS[next.prayer]} size={18} color="onAccent" />
        <AppText
          color="onAccent"
          scale={0.95}
          maxFontScale={1.2}
          style={{ flex: 1 }}
        >
          {next.isDeadline
            ? t('notification.ishaDeadline', { time })
            : t('home.prayerAt', { prayer: t(`times.${next.prayer}`), time })}
        </AppText>
        <Countdown
          epochMs={next.epochMs}
          color="onAccent"
          weight="bold"
          maxFontScale={1.2}
        />
      </Row>
    </View>
  );
}
