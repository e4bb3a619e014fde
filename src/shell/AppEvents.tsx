import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useCurrentMinute } from '../../libs/components';
import type { NotificationTarget } from '../../libs/core/notification-plan';
import { useIsAppActive, useServices } from '../../libs/platform';
import {
  claimAdhanTap,
  claimAutomaticAdhan,
  handleAppOpen,
  useAppDispatch,
} from '../../libs/redux';
import { navigationRef } from '../navigation/routes';

function useNotificationTaps(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { notifier } = useServices();
  useEffect(() => {
    const openHome = (): void =>
      navigation.navigate('Tabs', { screen: 'Times' }, { pop: true });
    const openTarget = async (target: NotificationTarget): Promise<void> => {
      switch (target.kind) {
        case 'adhan': {
          const occurrence = { prayer: target.prayer, date: target.date };
          const outcome = await dispatch(claimAdhanTap(occurrence));
          if (outcome === 'play') {
            navigation.navigate('Adhan', { ...occurrence, trigger: 'user' });
          } else if (outcome === 'expired') {
            openHome();
          }
          return;
        }
        case 'day':
          return navigation.navigate(
            'Tabs',
            { screen: 'Calendar', params: { date: target.date } },
            { pop: true },
          );
        case 'text':
          return navigation.navigate('Reader', { textId: target.textId });
        case 'home':
          return openHome();
      }
    };
    return notifier.subscribeToTaps(tap => openTarget(tap.target));
  }, [dispatch, navigation, notifier]);
}

function useAutomaticAdhan(): void {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const isAppActive = useIsAppActive();
  const currentMinute = useCurrentMinute();
  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    dispatch(claimAutomaticAdhan()).then(occurrence => {
      // A player that a tap has opened for this prayer is already playing it.
      const route = navigationRef.getCurrentRoute();
      const isOpen =
        route?.name === 'Adhan' &&
        route.params.prayer === occurrence?.prayer &&
        route.params.date === occurrence?.date;
      if (occurrence && !isOpen) {
        navigation.navigate('Adhan', { ...occurrence, trigger: 'automatic' });
      }
    });
  }, [currentMinute, dispatch, isAppActive, navigation]);
}

function useAppOpenRefresh(): void {
  const dispatch = useAppDispatch();
  const { appState } = useServices();
  useEffect(
    () =>
      appState.subscribe(isActive => {
        if (isActive) {
          dispatch(handleAppOpen());
        }
      }),
    [appState, dispatch],
  );
}

/** Reacts to the phone once First run is complete. It is a component of its own, so that its clock re-renders nothing else. */
export function AppEvents(): null {
  useNotificationTaps();
  useAutomaticAdhan();
  useAppOpenRefresh();
  return null;
}
