import notifee, {
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import type { NotificationTap, Notifier } from '../../libs/platform';
import { readNotificationData } from './notification-payload';

type NotificationEvents = Pick<
  Notifier,
  'subscribeToTaps' | 'waitForLaunchTap' | 'setDeliveryHandler'
>;

/** notifee holds back every event on iOS for one second. */
const TAP_DELAY_MS = 1_500;

/** Android cannot mute one notification of a channel, but removing it stops its sound. */
async function muteForegroundAlert({ type, detail: { notification } }: Event) {
  if (
    Platform.OS !== 'android' ||
    type !== EventType.DELIVERED ||
    !notification?.id
  ) {
    return;
  }
  if (readNotificationData(notification)?.isMutedInForeground) {
    await notifee.cancelDisplayedNotification(notification.id);
  }
}

/** Registers notifee's foreground and background handlers. */
export function registerNotificationEvents(): NotificationEvents {
  const listeners = new Set<(tap: NotificationTap) => void>();
  const reportedTapKeys = new Set<string>();
  let queuedTap: NotificationTap | undefined;
  let deliveryHandler: (() => Promise<void>) | undefined;

  function flushQueuedTap() {
    const tap = queuedTap;
    if (tap && listeners.size > 0) {
      queuedTap = undefined;
      listeners.forEach(listener => listener(tap));
    }
  }

  function reportTap(notification: Notification | undefined) {
    const data = notification && readNotificationData(notification);
    if (!notification?.id || !data) {
      return;
    }
    // One tap can arrive as an event and as the initial notification. An id can be scheduled again.
    const tapKey = `${notification.id}@${data.fireAt}`;
    if (!reportedTapKeys.has(tapKey)) {
      reportedTapKeys.add(tapKey);
      queuedTap = { id: notification.id, target: data.target };
      flushQueuedTap();
    }
  }

  async function handleEvent({ type, detail }: Event) {
    if (type === EventType.PRESS) {
      reportTap(detail.notification);
    } else if (type === EventType.DELIVERED) {
      // Android keeps the headless task alive until this promise settles.
      await deliveryHandler?.().catch(console.warn);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(event => {
    Promise.all([muteForegroundAlert(event), handleEvent(event)]).catch(
      console.warn,
    );
  });

  return {
    subscribeToTaps(listener) {
      listeners.add(listener);
      flushQueuedTap();
      // iOS reports the launching tap as a PRESS event.
      if (Platform.OS === 'android') {
        notifee
          .getInitialNotification()
          .then(initial => reportTap(initial?.notification))
          .catch(console.warn);
      }
      return () => {
        listeners.delete(listener);
      };
    },
    waitForLaunchTap: () =>
      new Promise(resolve => setTimeout(resolve, TAP_DELAY_MS)),
    setDeliveryHandler(handler) {
      deliveryHandler = handler;
    },
  };
}
