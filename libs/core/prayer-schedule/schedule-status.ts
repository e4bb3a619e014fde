import { addDays, MINUTE_MS } from '../dates';
import { PRAYERS, type Prayer, type PrayerTimes } from '../prayer-times';
import {
  isPastDeadline,
  listDaysAround,
  type DayTimes,
  type TimesContext,
} from './day-times';

export interface CountdownTarget {
  prayer: Prayer;
  /** The date to which the prayer belongs, which can be yesterday. */
  date: string;
  epochMs: number;
  /** True if `epochMs` is the prayer's deadline instead of its start. */
  isDeadline: boolean;
}

export type DayPart = 'morning' | 'afternoon' | 'evening' | 'predawn';
export type Sky = 'day' | 'twilight' | 'night';
export type DeadlineName = 'sunrise' | 'sunset' | 'midnight';

export interface ScheduleStatus {
  previous: CountdownTarget;
  next: CountdownTarget;
  /** When the prayers that are now due lapse. */
  deadline?: { name: DeadlineName; epochMs: number };
  /** The prayers whose supplications fit now, the latest first. Asr and Isha may be prayed straight after Dhuhr and Maghrib. */
  currentPrayers: Prayer[];
  dayPart: DayPart;
  /** The date whose Hijri day is in progress: tomorrow's from Maghrib on. */
  religiousDate: string;
  sky: Sky;
}

const GOLDEN_HOUR_MS = 20 * MINUTE_MS;

function listTargets({ date, times }: DayTimes): CountdownTarget[] {
  return PRAYERS.map(prayer => {
    const isDeadline = isPastDeadline(times, prayer);
    return {
      prayer,
      date,
      isDeadline,
      epochMs: times[isDeadline ? 'midnight' : prayer].epochMs,
    };
  });
}

function findDeadline(
  times: PrayerTimes,
  now: number,
): ScheduleStatus['deadline'] {
  const windows = [
    ['fajr', 'sunrise'],
    ['dhuhr', 'sunset'],
    ['maghrib', 'midnight'],
  ] as const;
  const current = windows.find(
    ([start, end]) => times[start].epochMs <= now && now < times[end].epochMs,
  );
  return current && { name: current[1], epochMs: times[current[1]].epochMs };
}

function getDayPart(times: PrayerTimes, now: number): DayPart {
  if (now < times.dhuhr.epochMs) {
    return 'morning';
  }
  if (now < times.maghrib.epochMs) {
    return 'afternoon';
  }
  return now < times.midnight.epochMs ? 'evening' : 'predawn';
}

function listCurrentPrayers(
  times: PrayerTimes,
  dayPart: DayPart,
  now: number,
): Prayer[] {
  switch (dayPart) {
    case 'morning':
      return ['fajr'];
    case 'afternoon':
      return now < times.asr.epochMs ? ['dhuhr', 'asr'] : ['asr', 'dhuhr'];
    case 'evening':
      return now < times.isha.epochMs
        ? ['maghrib', 'isha']
        : ['isha', 'maghrib'];
    case 'predawn':
      return [];
  }
}

function getSky(times: PrayerTimes, now: number): Sky {
  if (now >= times.isha.epochMs) {
    return 'night';
  }
  const isDay =
    now >= times.sunrise.epochMs && now < times.sunset.epochMs - GOLDEN_HOUR_MS;
  return isDay ? 'day' : 'twilight';
}

export function getScheduleStatus(
  context: TimesContext,
  now: number,
): ScheduleStatus {
  const days = listDaysAround(context, now, 2);
  const targets = days
    .flatMap(listTargets)
    .sort((first, second) => first.epochMs - second.epochMs);
  const nextIndex = targets.findIndex(target => target.epochMs > now);
  // A day of prayers runs from one Fajr to the next.
  const startedDays = days.filter(day => day.times.fajr.epochMs <= now);
  const { date, times } = startedDays[startedDays.length - 1];
  const dayPart = getDayPart(times, now);
  return {
    previous: targets[nextIndex - 1],
    next: targets[nextIndex],
    deadline: findDeadline(times, now),
    currentPrayers: listCurrentPrayers(times, dayPart, now),
    dayPart,
    religiousDate: now < times.maghrib.epochMs ? date : addDays(date, 1),
    sky: getSky(times, now),
  };
}
