import { DAY_MS, MINUTE_MS } from '../dates';
import {
  AUTOPLAY_WINDOW_MS,
  getCallTime,
  isPastDeadline,
  listDaysAround,
  type DayTimes,
} from '../prayer-schedule';
import type { Prayer } from '../prayer-times';
import {
  listReminderOccurrences,
  type Reminder,
  type ReminderContext,
  type ReminderSubject,
} from '../reminders';
import type { PrayerAlert } from './prayer-alerts';
import type { NotificationSound, PlannedNotification } from './types';

/** iOS keeps at most this many pending notifications. */
const MAX_PENDING_COUNT = 64;
const MAX_PRAYER_ALERT_COUNT = 35;
const PLANNED_DAY_COUNT = 7;

type Message = Pick<PlannedNotification, 'title' | 'body'>;

/** The plan's texts, in the user's language. */
export interface PlanMessages {
  describePrayer(prayer: Prayer, epochMs: number, offsetMin: number): Message;
  describeIshaDeadline(deadlineEpochMs: number): Message;
  describeReminder(subject: ReminderSubject, date: string): Message;
  getChannelName(sound: NotificationSound): string;
  openAppRequest: string;
}

export interface PlanInput extends ReminderContext {
  alerts: PrayerAlert[];
  /** The date whose prayers get no alert. */
  mutedDate: string | null;
  /** The selected voice's clip, or the chime if it has none. */
  adhanSound: NotificationSound;
  reminders: { reminder: Reminder; subject: ReminderSubject }[];
  messages: PlanMessages;
}

function compareFireTimes(
  first: { fireAt: number },
  second: { fireAt: number },
): number {
  return first.fireAt - second.fireAt;
}

function selectSound(
  alert: PrayerAlert,
  offsetMin: number,
  adhanSound: NotificationSound,
): NotificationSound {
  if (alert.sound === 'silent') {
    return 'silent';
  }
  // An adhan before its time could end someone's fast.
  return alert.sound === 'adhan' && offsetMin >= 0 ? adhanSound : 'chime';
}

function planPrayerAlert(
  alert: PrayerAlert,
  { date, times }: DayTimes,
  { adhanSound, messages }: PlanInput,
): PlannedNotification {
  const { prayer } = alert;
  const isDeadline = isPastDeadline(times, prayer);
  const offsetMin = isDeadline ? 0 : alert.offsetMin;
  const sound = selectSound(alert, offsetMin, adhanSound);
  return {
    id: `prayer:${date}:${prayer}`,
    fireAt: getCallTime(times, prayer) + offsetMin * MINUTE_MS,
    ...(isDeadline
      ? messages.describeIshaDeadline(times.midnight.epochMs)
      : messages.describePrayer(prayer, times[prayer].epochMs, offsetMin)),
    sound,
    channelName: messages.getChannelName(sound),
    target:
      alert.sound === 'adhan'
        ? { kind: 'adhan', prayer, date }
        : { kind: 'home' },
    prayer,
    isMutedInForeground:
      alert.sound === 'adhan' &&
      offsetMin >= 0 &&
      offsetMin * MINUTE_MS <= AUTOPLAY_WINDOW_MS,
  };
}

function planPrayerAlerts(input: PlanInput): PlannedNotification[] {
  const { now, timesContext, alerts, mutedDate, messages } = input;
  const planned = listDaysAround(timesContext, now, PLANNED_DAY_COUNT + 1)
    .filter(day => day.date !== mutedDate)
    .flatMap(day =>
      alerts
        .filter(alert => alert.enabled)
        .map(alert => planPrayerAlert(alert, day, input)),
    )
    .filter(
      ({ fireAt }) =>
        fireAt > now && fireAt <= now + PLANNED_DAY_COUNT * DAY_MS,
    )
    .sort(compareFireTimes)
    .slice(0, MAX_PRAYER_ALERT_COUNT);
  return planned.map((alert, index) =>
    index === planned.length - 1
      ? { ...alert, body: `${alert.body}\n${messages.openAppRequest}` }
      : alert,
  );
}

function planReminders(
  input: PlanInput,
  slotCount: number,
): PlannedNotification[] {
  const { reminders, messages } = input;
  return reminders
    .filter(({ reminder }) => reminder.enabled)
    .flatMap(({ reminder, subject }) =>
      listReminderOccurrences(reminder, subject, input).map(occurrence => ({
        reminder,
        subject,
        ...occurrence,
      })),
    )
    .sort(compareFireTimes)
    .slice(0, slotCount)
    .map(({ reminder, subject, date, fireAt }) => ({
      id: `reminder:${reminder.id}:${date}`,
      fireAt,
      ...messages.describeReminder(subject, date),
      sound: 'chime',
      channelName: messages.getChannelName('chime'),
      target:
        subject.kind === 'event'
          ? { kind: 'day', date }
          : { kind: 'text', textId: subject.textId },
      reminderId: reminder.id,
    }));
}

/** Decides every pending notification, the nearest first. */
export function buildNotificationPlan(input: PlanInput): PlannedNotification[] {
  const prayerAlerts = planPrayerAlerts(input);
  const reminders = planReminders(
    input,
    MAX_PENDING_COUNT - prayerAlerts.length,
  );
  return [...prayerAlerts, ...reminders].sort(compareFireTimes);
}
