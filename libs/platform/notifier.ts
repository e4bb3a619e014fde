import type {
  NotificationTarget,
  PlannedNotification,
} from '../core/notification-plan';
import type { Unsubscribe } from './device';

export interface NotifierStatus {
  /** `undetermined`: the system prompt can still be shown. */
  permission: 'granted' | 'denied' | 'undetermined';
  /** Android only: alerts use inexact alarms and can be minutes late. */
  isExactAlarmMissing: boolean;
  /** Android only: the system may defer the app's alarms. */
  isBatteryOptimized: boolean;
}

export interface PendingNotification {
  id: string;
  fireAt: number;
}

export interface NotificationTap {
  id: string;
  target: NotificationTarget;
}

export interface Notifier {
  getStatus(): Promise<NotifierStatus>;
  requestPermission(): Promise<void>;
  /** Replaces a pending notification that has the same id. */
  scheduleNotification(
    notification: PlannedNotification,
  ): Promise<'scheduled' | 'denied'>;
  /** Cancels pending notifications. Displayed ones stay. */
  cancelNotifications(ids: string[]): Promise<void>;
  /** Cancels pending and displayed notifications. */
  cancelAllNotifications(): Promise<void>;
  listPendingNotifications(): Promise<PendingNotification[]>;
  /** Also reports a tap that launched the app or came before the subscription. Reports each tap once. */
  subscribeToTaps(listener: (tap: NotificationTap) => void): Unsubscribe;
  /** Resolves once a tap that has just brought the app to the foreground has been reported. */
  waitForLaunchTap(): Promise<void>;
  /** Sets the function that runs after each delivery: on Android, in the background too. */
  setDeliveryHandler(handler: () => Promise<void>): void;
  openNotificationSettings(): Promise<void>;
  openExactAlarmSettings(): Promise<void>;
  openBatterySettings(): Promise<void>;
}
