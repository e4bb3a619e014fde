import { addDays, MINUTE_MS } from '../dates';
import {
  calculatePrayerTimes,
  type Prayer,
  type PrayerTimes,
  type PrayerTimesRequest,
} from '../prayer-times';
import { getLocalDate } from '../time-zone';

/** Everything that prayer times depend on, except the date. */
export type TimesContext = Omit<PrayerTimesRequest, 'date'>;

export interface DayTimes {
  date: string;
  times: PrayerTimes;
}

const ISHA_DEADLINE_LEAD_MS = 30 * MINUTE_MS;

export function getTimesForDate(
  context: TimesContext,
  date: string,
): PrayerTimes {
  return calculatePrayerTimes({ ...context, date });
}

/**
 * Lists the days from yesterday to `daysAhead` days after `now`. Yesterday is
 * included because its Isha and midnight can fall after 00:00.
 */
export function listDaysAround(
  context: TimesContext,
  now: number,
  daysAhead: number,
): DayTimes[] {
  const today = getLocalDate(context.timeZone, now);
  return Array.from({ length: daysAhead + 2 }, (_, index) => {
    const date = addDays(today, index - 1);
    return { date, times: getTimesForDate(context, date) };
  });
}

/** True for Isha on summer days at high latitudes, when its angle is reached only after its deadline. */
export function isPastDeadline(times: PrayerTimes, prayer: Prayer): boolean {
  return prayer === 'isha' && times.isha.epochMs >= times.midnight.epochMs;
}

/** The instant at which the user is called to `prayer`: its time, unless that is past its deadline. */
export function getCallTime(times: PrayerTimes, prayer: Prayer): number {
  return isPastDeadline(times, prayer)
    ? Math.max(
        times.maghrib.epochMs,
        times.midnight.epochMs - ISHA_DEADLINE_LEAD_MS,
      )
    : times[prayer].epochMs;
}
