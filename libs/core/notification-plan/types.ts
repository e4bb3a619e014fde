import type { Prayer } from '../prayer-times';

/** What a tap on a notification opens. */
export type NotificationTarget =
  | { kind: 'adhan'; prayer: Prayer; date: string }
  | { kind: 'day'; date: string }
  | { kind: 'text'; textId: string }
  | { kind: 'home' };

/** `silent`, or the base name of a sound file in both native projects. */
export type NotificationSound = 'silent' | 'chime' | `adhan_${string}`;

export interface PlannedNotification {
  id: string;
  fireAt: number;
  title: string;
  body: string;
  sound: NotificationSound;
  /** The name that Android's settings show for the channel of `sound`. */
  channelName: string;
  target: NotificationTarget;
  /** Set on prayer alerts, which are time-sensitive on iOS. */
  prayer?: Prayer;
  /** Set if an open app plays the adhan at `fireAt`, which the alert's sound would overlap. */
  isMutedInForeground?: boolean;
  reminderId?: string;
}
