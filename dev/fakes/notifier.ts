import type { PlannedNotification } from '../../libs/core/notification-plan';
import type { NotificationTap, Notifier } from '../../libs/platform';
import { simulateSettingsVisit, type Phone } from './phone-state';

export interface FakeNotifier extends Notifier {
  /** Delivers the notifications whose time has come, and returns them. */
  deliverDueNotifications(): Promise<PlannedNotification[]>;
  /** A tap that comes before the app subscribes is held for it, as after a cold start. */
  tapNotification(tap: NotificationTap): void;
}

export function createFakeNotifier(phone: Phone): FakeNotifier {
  const listPending = (): PlannedNotification[] =>
    phone.getState().pendingNotifications;
  const setPending = (notifications: PlannedNotification[]): void =>
    phone.update({
      pendingNotifications: [...notifications].sort(
        (first, second) => first.fireAt - second.fireAt,
      ),
    });
  const heldTaps: NotificationTap[] = [];
  let tapListener: ((tap: NotificationTap) => void) | undefined;
  let deliveryHandler: (() => Promise<void>) | undefined;

  return {
    getStatus: async () => {
      const { notifications, isExactAlarmMissing, isBatteryOptimized } =
        phone.getState();
      return {
        permission: notifications,
        isExactAlarmMissing,
        isBatteryOptimized,
      };
    },
    requestPermission: async () => {
      if (phone.getState().notifications === 'undetermined') {
        phone.update({ notifications: 'granted' });
      }
    },
    scheduleNotification: async notification => {
      if (phone.getState().notifications !== 'granted') {
        return 'denied';
      }
      setPending([
        ...listPending().filter(({ id }) => id !== notification.id),
        notification,
      ]);
      return 'scheduled';
    },
    cancelNotifications: async ids =>
      setPending(listPending().filter(({ id }) => !ids.includes(id))),
    cancelAllNotifications: async () => setPending([]),
    listPendingNotifications: async () => listPending(),
    subscribeToTaps: listener => {
      tapListener = listener;
      heldTaps.splice(0).forEach(listener);
      return () => {
        tapListener = undefined;
      };
    },
    waitForLaunchTap: async () => undefined,
    setDeliveryHandler: handler => {
      deliveryHandler = handler;
    },
    openNotificationSettings: async () =>
      simulateSettingsVisit(phone, { notifications: 'granted' }),
    openExactAlarmSettings: async () =>
      simulateSettingsVisit(phone, { isExactAlarmMissing: false }),
    openBatterySettings: async () =>
      simulateSettingsVisit(phone, { isBatteryOptimized: false }),
    deliverDueNotifications: async () => {
      const due = listPending().filter(
        ({ fireAt }) => fireAt <= phone.getNow(),
      );
      if (due.length > 0) {
        setPending(
          listPending().filter(notification => !due.includes(notification)),
        );
        await deliveryHandler?.();
      }
      return due;
    },
    tapNotification: tap => {
      if (tapListener) {
        tapListener(tap);
      } else {
        heldTaps.push(tap);
      }
    },
  };
}
