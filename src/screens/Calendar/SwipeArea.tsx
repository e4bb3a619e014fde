import { useRef, type ReactElement, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';
import { useLocale } from '../../../libs/localization';

const SWIPE_DISTANCE = 32;

/** Reports a horizontal swipe as a step forward (1) or back (−1) in the reading direction. */
export function SwipeArea({
  onSwipe,
  children,
}: {
  onSwipe(step: -1 | 1): void;
  children: ReactNode;
}): ReactElement {
  const { isRtl } = useLocale();
  const start = useRef({ pageX: 0, pageY: 0 });

  const recordStart = ({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): boolean => {
    start.current = { pageX, pageY };
    return false;
  };
  const isSwipe = ({
    nativeEvent: { pageX, pageY },
  }: GestureResponderEvent): boolean =>
    Math.abs(pageX - start.current.pageX) >
    Math.max(SWIPE_DISTANCE, 2 * Math.abs(pageY - start.current.pageY));

  return (
    <View
      onStartShouldSetResponderCapture={recordStart}
      onMoveShouldSetResponderCapture={isSwipe}
      onResponderTerminationRequest={() => false}
      onResponderRelease={({ nativeEvent }) => {
        const isLeftward = nativeEvent.pageX < start.current.pageX;
        onSwipe(isLeftward === isRtl ? -1 : 1);
      }}
    >
      {children}
    </View>
  );
}
