import {
  listEventListings,
  type CalendarEvent,
  type EventListing,
} from '../core/calendar';
import type { Language } from '../core/language';
import { findWeeklyRecitation } from '../core/occasions';
import type { Reminder, ReminderSubject } from '../core/reminders';
import { readContent } from './read-content';
import { findText } from './texts';
import type { EventStrings } from './types';

export function loadEventListings(): EventListing[] {
  return listEventListings(readContent<CalendarEvent[]>('events/events'));
}

export function getEventStrings(
  eventId: string,
  language: Language,
): EventStrings {
  return readContent<Record<string, EventStrings>>(`events/${language}`)[
    eventId
  ];
}

/** Returns undefined if the reminder's event or text no longer exists. */
export function findReminderSubject(
  { eventId, textId }: Pick<Reminder, 'eventId' | 'textId'>,
  language: Language,
): ReminderSubject | undefined {
  if (textId) {
    const text = findText(textId, language);
    const recitation = text && findWeeklyRecitation(text.occasions);
    return (
      recitation && { kind: 'text', title: text.title, textId, recitation }
    );
  }
  const listing = loadEventListings().find(({ id }) => id === eventId);
  return (
    listing && {
      kind: 'event',
      title: getEventStrings(listing.event.id, language).title,
      listing,
    }
  );
}

/** Pairs each reminder with its subject, and leaves out those whose subject no longer exists. */
export function listResolvedReminders(
  reminders: Reminder[],
  language: Language,
): { reminder: Reminder; subject: ReminderSubject }[] {
  return reminders.flatMap(reminder => {
    const subject = findReminderSubject(reminder, language);
    return subject ? [{ reminder, subject }] : [];
  });
}
