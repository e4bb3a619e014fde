import {
  useEffect,
  useRef,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import { AppText, Icon, Row, type IconName } from '../../../libs/components';
import { useLocale } from '../../../libs/localization';
import { RADIUS, useTheme } from '../../../libs/styles';
import type { CompassState, ReadingStore } from './use-compass';

const ANNOUNCEMENT_INTERVAL_MS = 2_000;

/** Tells screen readers the latest `message`, at most once per interval. */
function useThrottledAnnouncement(message: string, isEnabled: boolean): void {
  const latestMessage = useRef(message);
  useEffect(() => {
    latestMessage.current = message;
  }, [message]);
  useEffect(() => {
    let announcedMessage = '';
    const announce = (): void => {
      if (latestMessage.current !== announcedMessage) {
        announcedMessage = latestMessage.current;
        AccessibilityInfo.announceForAccessibility(announcedMessage);
      }
    };
    const timer = isEnabled
      ? setInterval(announce, ANNOUNCEMENT_INTERVAL_MS)
      : undefined;
    return () => clearInterval(timer);
  }, [isEnabled]);
}

interface TurnInstructionProps {
  state: CompassState;
  bearing: number;
  readings: ReadingStore;
}

export function TurnInstruction({
  state,
  bearing,
  readings,
}: TurnInstructionProps): ReactElement {
  const { t } = useLocale();
  const { colors } = useTheme();
  const turnDegrees =
    useSyncExternalStore(readings.subscribe, readings.getReading)
      ?.turnDegrees ?? 0;
  const degrees = Math.abs(turnDegrees);

  const describeState = (): [IconName, string] => {
    switch (state) {
      case 'waiting':
        return ['compass-outline', t('qibla.waiting')];
      case 'unavailable':
        return [
          'navigation-variant',
          t('qibla.fromNorth', { degrees: Math.round(bearing) % 360 }),
        ];
      case 'unreliable':
        return ['alert-outline', t('qibla.unreliable')];
      case 'aligned':
        return ['check-circle', t('qibla.aligned')];
      case 'turning':
        return turnDegrees < 0
          ? ['arrow-left-top-bold', t('qibla.turnLeft', { degrees })]
          : ['arrow-right-top-bold', t('qibla.turnRight', { degrees })];
    }
  };
  const [icon, message] = describeState();
  useThrottledAnnouncement(message, state !== 'waiting');

  const color = state === 'aligned' ? 'onAccent' : 'text';
  return (
    <Row
      accessible
      gap={8}
      style={{
        alignSelf: 'center',
        minHeight: 44,
        paddingHorizontal: 20,
        borderRadius: RADIUS.hero,
        backgroundColor: state === 'aligned' ? colors.accent : colors.surface,
      }}
    >
      <Icon name={icon} color={color} />
      <AppText variant="heading" color={color} isTabular>
        {message}
      </AppText>
    </Row>
  );
}
