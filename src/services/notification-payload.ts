import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import type {
  NotificationTarget,
  PlannedNotification,
} from '../../libs/core/notification-plan';

/** A channel's sound and importance are immutable: increment this to change either. */
const CHANNEL_VERSION = 1;
const ACCENT_COLOR = '#0A7566';

/** What the app stores in a notification's `data`. */
export interface NotificationData {
  fireAt: number;
  target: NotificationTarget;

  isMutedInForeground: boolean;
}

export function buildChannel({
  sound,
  channelName,
}: PlannedNotification): AndroidChannel {
  return {
    id: `${sound}-v${CHANNEL_VERSION}`,
    name: channelName,
    importance: AndroidImportance.HIGH,
    ...(sound === 'silent' ? { vibration: false } : { vibration: true, sound }),
  };
}

export function buildNotification(planned: PlannedNotification): Notification {
  const { id, title, body, fireAt, sound, target, prayer } = planned;
  const hasSound = sound !== 'silent';
  const { isMutedInForeground = false } = planned;
  const data: NotificationData = { fireAt, target, isMutedInForeground };

  return {
    id,
    title,
    body,
    data: { json: JSON.stringify(data) },
    android: {
      channelId: buildChannel(planned).id,
      category: AndroidCategory.REMINDER,
      color: ACCENT_COLOR,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      showTimestamp: true,
      timestamp: fireAt,
      visibility: prayer ? AndroidVisibility.PUBLIC : AndroidVisibility.PRIVATE,
      // notifee rejects an empty `text`.
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      // Android 7 has no channels and reads these two from the notification.
      importance: AndroidImportance.HIGH,
      ...(hasSound && { sound }),
    },
    ios: {
      interruptionLevel: prayer ? 'timeSensitive' : 'active',
      foregroundPresentationOptions: {
        banner: true,
        list: true,
        sound: !isMutedInForeground,
      },
      ...(hasSound && { sound: `${sound}.wav` }),
    },
  };
}

/** Returns undefined for a notification that `buildNotification` did not create. */
export function readNotificationData(
  notification: Notification,
): NotificationData | undefined {
  const json = notification.data?.json;
  return typeof json === 'string' ? JSON.parse(json) : undefined;
}
