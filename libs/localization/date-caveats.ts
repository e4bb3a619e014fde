import { getStartDate, type EventOccurrence } from '../core/calendar';
import type { Locale } from './locale';

/** What must be said wherever an event's date is: that it is a night, another narration, or subject to sighting. */
export function listDateCaveats(
  occurrence: EventOccurrence,
  { t, formatDate }: Locale,
): string[] {
  const { event, isOtherNarration } = occurrence.listing;
  return [
    event.isNight &&
      t('calendar.fromEvening', {
        date: formatDate(getStartDate(occurrence), 'weekdayDayMonth'),
      }),
    isOtherNarration && t('calendar.otherNarration'),
    event.needsMoonSighting && t('calendar.moonSighting'),
  ].filter(caveat => typeof caveat === 'string');
}
