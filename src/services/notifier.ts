import notifee, {
  AlarmType,
  TriggerType,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { openSettings } from 'react-native-permissions';
import type { PlannedNotification } from '../../libs/core/notification-plan';
import type { Notifier, PendingNotification } from '../../libs/platform';
import { registerNotificationEvents } from './notification-events';
import {
  buildChannel,
  buildNotification,
  readNotificationData,
} from './notification-payload';
import {
  getStatus,
  isAuthorized,
  isExactAlarmMissing,
  requestPermission,
} from './notification-permission';

/** Displays a notification whose time passed during scheduling, unless the system already has it. */
async function displayOverdueNotification(
  id: string,
  notification: Notification,
) {
  const pendingIds = await notifee.getTriggerNotificationIds();
  const displayed = await notifee.getDisplayedNotifications();
  if (
    !pendingIds.includes(id) &&
    !displayed.some(entry => entry.notification.id === id)
  ) {
    await notifee.displayNotification(notification);
  }
}

async function scheduleNotification(
  planned: PlannedNotification,
): Promise<'scheduled' | 'denied'> {
  const settings = await notifee.getNotificationSettings();
  if (!isAuthorized(settings)) {
    return 'denied';
  }
  if (Platform.OS === 'android') {
    // For an existing channel this only updates the name, which follows the app's language.
    await notifee.createChannel(buildChannel(planned));
  }
  // Without the permission notifee drops an exact alarm and reports success.
  const alarmType = isExactAlarmMissing(settings)
    ? AlarmType.SET_AND_ALLOW_WHILE_IDLE
    : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  const notification = buildNotification(planned);

  try {
    await notifee.createTriggerNotification(notification, {
      type: TriggerType.TIMESTAMP,
      timestamp: planned.fireAt,
      alarmManager: { type: alarmType },
    });
  } catch (error) {
    if (planned.fireAt > Date.now()) {
      throw error;
    }
    await displayOverdueNotification(planned.id, notification);
  }
  return 'scheduled';
}

async function listPendingNotifications(): Promise<PendingNotification[]> {
  const entries = await notifee.getTriggerNotifications();
  return entries.flatMap(({ notification }) =>
    notification.id
      ? [
          {
            id: notification.id,
            fireAt: readNotificationData(notification)?.fireAt ?? 0,
          },
        ]
      : [],
  );
}

/** Registers notifee's event handlers, so it must run when the bundle loads, in a headless start too. */
export function createNotifier(): Notifier {
  return {
    ...registerNotificationEvents(),
    getStatus,
    requestPermission,
    scheduleNotification,
    listPendingNotifications,
    async cancelNotifications(ids) {
      if (ids.length > 0) {
        await notifee.cancelTriggerNotifications(ids);
      }
    },
    cancelAllNotifications: () => notifee.cancelAllNotifications(),
    // notifee's own openNotificationSettings does nothing on iOS.
    openNotificationSettings: () => openSettings('notifications'),
    openExactAlarmSettings: () => notifee.openAlarmPermissionSettings(),
    openBatterySettings: () => notifee.openBatteryOptimizationSettings(),
  };
}
