import { getEventDate, getStartDate, type EventListing } from '../calendar';
import { addDays, getWeekday } from '../dates';
import { convertToHijri } from '../hijri';
import type { WeeklyRecitation } from '../occasions';
import { getTimesForDate, type TimesContext } from '../prayer-schedule';
import { convertLocalTimeToEpochMs, getLocalDate } from '../time-zone';

export const LEAD_DAY_OPTIONS = [0, 1, 2, 3];

export interface Reminder {
  id: string;
  /** The id of an `EventListing`. Exactly one of `eventId` and `textId` is set. */
  eventId: string | null;
  textId: string | null;
  leadDays: number;
  /** "HH:mm" in the location's zone, or null for Maghrib. */
  time: string | null;
  enabled: boolean;
  osIds: string[];
  createdAt: number;
}

export type ReminderSubject =
  | { kind: 'event'; title: string; listing: EventListing }
  | {
      kind: 'text';
      title: string;
      textId: string;
      recitation: WeeklyRecitation;
    };

export interface ReminderOccurrence {
  fireAt: number;
  /** The event's date, or the date on which the recitation begins. */
  date: string;
}

export interface ReminderContext {
  now: number;
  timesContext: TimesContext;
  hijriOffset: number;
}

const SCHEDULED_YEAR_COUNT = 3;
const SCHEDULED_WEEK_COUNT = 12;

export function parseMinuteOfDay(time: string): number {
  const [hour, minute] = time.split(':').map(Number);
  return hour * 60 + minute;
}

function listSubjectDates(
  subject: ReminderSubject,
  today: string,
  hijriOffset: number,
): string[] {
  if (subject.kind === 'event') {
    const { year } = convertToHijri(today, hijriOffset);
    return Array.from({ length: SCHEDULED_YEAR_COUNT }, (_, index) =>
      getEventDate(subject.listing, year + index, hijriOffset),
    );
  }
  // Starts from the latest past occurrence, whose Maghrib can fall after 00:00.
  const latestDate = addDays(
    today,
    -((getWeekday(today) - subject.recitation.weekday + 7) % 7),
  );
  return Array.from({ length: SCHEDULED_WEEK_COUNT }, (_, index) =>
    addDays(latestDate, 7 * index),
  );
}

/** Lists future occurrences, the nearest first. There is always at least one. */
export function listReminderOccurrences(
  { leadDays, time }: Pick<Reminder, 'leadDays' | 'time'>,
  subject: ReminderSubject,
  { now, timesContext, hijriOffset }: ReminderContext,
): ReminderOccurrence[] {
  return listSubjectDates(
    subject,
    getLocalDate(timesContext.timeZone, now),
    hijriOffset,
  )
    .map(date => {
      const startDate =
        subject.kind === 'event'
          ? getStartDate({ listing: subject.listing, date })
          : date;
      const fireDate = addDays(startDate, -leadDays);
      const fireAt =
        time === null
          ? getTimesForDate(timesContext, fireDate).maghrib.epochMs
          : convertLocalTimeToEpochMs(
              timesContext.timeZone,
              fireDate,
              parseMinuteOfDay(time),
            );
      return { fireAt, date };
    })
    .filter(occurrence => occurrence.fireAt > now);
}
