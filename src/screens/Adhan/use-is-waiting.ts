import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useCurrentMinute } from '../../../libs/components';
import { AUTOPLAY_WINDOW_MS } from '../../../libs/core/prayer-schedule';

/**
 * True while the player counts down to `callTime`. A countdown that ends in the background
 * and is seen only after the autoplay window closes the player, so that it never plays hours late.
 */
export function useIsWaiting(callTime: number): boolean {
  const navigation = useNavigation();
  const now = useCurrentMinute();
  const [isWaiting, setIsWaiting] = useState(now < callTime);
  useEffect(() => {
    if (isWaiting && now > callTime + AUTOPLAY_WINDOW_MS) {
      navigation.goBack();
    } else if (now >= callTime) {
      setIsWaiting(false);
    }
  }, [callTime, isWaiting, navigation, now]);
  return isWaiting;
}
