import { MINUTE_MS } from '../dates';
import { PRAYERS, type Prayer } from '../prayer-times';
import { getLocalDate } from '../time-zone';
import {
  getCallTime,
  getTimesForDate,
  listDaysAround,
  type TimesContext,
} from './day-times';

export interface PrayerOccurrence {
  prayer: Prayer;
  date: string;
}

export const AUTOPLAY_WINDOW_MS = 10 * MINUTE_MS;

/** Lists the prayers that were called within the ten minutes up to `now`. */
export function listPrayersInAutoplayWindow(
  context: TimesContext,
  now: number,
): PrayerOccurrence[] {
  return listDaysAround(context, now, 1).flatMap(({ date, times }) =>
    PRAYERS.filter(prayer => {
      const elapsedMs = now - getCallTime(times, prayer);
      return elapsedMs >= 0 && elapsedMs <= AUTOPLAY_WINDOW_MS;
    }).map(prayer => ({ prayer, date })),
  );
}

/** An adhan alert expires with the local day that is current ten minutes after it fires. */
export function isAdhanAlertExpired(
  context: TimesContext,
  { prayer, date }: PrayerOccurrence,
  now: number,
  offsetMin = 0,
): boolean {
  const windowEnd =
    getCallTime(getTimesForDate(context, date), prayer) +
    Math.max(0, offsetMin) * MINUTE_MS +
    AUTOPLAY_WINDOW_MS;
  return (
    getLocalDate(context.timeZone, windowEnd) <
    getLocalDate(context.timeZone, now)
  );
}
