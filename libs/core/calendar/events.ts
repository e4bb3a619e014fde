import { addDays } from '../dates';
import {
  convertFromHijri,
  convertToHijri,
  getHijriMonthLength,
  type HijriMonth,
} from '../hijri';

export interface HijriDayOfYear {
  hijriMonth: number;
  hijriDay: number;
}

export interface CalendarEvent extends HijriDayOfYear {
  id: string;
  type: 'birth' | 'martyrdom' | 'other';
  hijriYear?: number;
  isMourning?: boolean;
  isNight?: boolean;
  needsMoonSighting?: boolean;
  otherDates?: HijriDayOfYear[];
  textIds?: string[];
}

/** An event on one of the dates on which it is kept. Reminders store `id`. */
export interface EventListing extends HijriDayOfYear {
  id: string;
  event: CalendarEvent;
  isOtherNarration: boolean;
}

export interface EventOccurrence {
  listing: EventListing;
  date: string;
}

export function listEventListings(events: CalendarEvent[]): EventListing[] {
  return events.flatMap(event => [
    {
      id: event.id,
      event,
      hijriMonth: event.hijriMonth,
      hijriDay: event.hijriDay,
      isOtherNarration: false,
    },
    ...(event.otherDates ?? []).map(otherDate => ({
      id: `${event.id}@${otherDate.hijriMonth}-${otherDate.hijriDay}`,
      event,
      ...otherDate,
      isOtherNarration: true,
    })),
  ]);
}

/** Day 30 falls on day 29 in a short month. */
export function getEventDate(
  { hijriMonth, hijriDay }: HijriDayOfYear,
  hijriYear: number,
  hijriOffset: number,
): string {
  const day = Math.min(hijriDay, getHijriMonthLength(hijriYear, hijriMonth));
  return convertFromHijri(
    { year: hijriYear, month: hijriMonth, day },
    hijriOffset,
  );
}

/** A night event begins on the evening before its date. */
export function getStartDate({ listing, date }: EventOccurrence): string {
  return listing.event.isNight ? addDays(date, -1) : date;
}

function compareOccurrences(
  first: EventOccurrence,
  second: EventOccurrence,
): number {
  if (first.date !== second.date) {
    return first.date < second.date ? -1 : 1;
  }
  return (
    Number(first.listing.isOtherNarration) -
    Number(second.listing.isOtherNarration)
  );
}

export function listMonthOccurrences(
  listings: EventListing[],
  { year, month }: HijriMonth,
  hijriOffset: number,
): EventOccurrence[] {
  return listings
    .filter(listing => listing.hijriMonth === month)
    .map(listing => ({
      listing,
      date: getEventDate(listing, year, hijriOffset),
    }))
    .sort(compareOccurrences);
}

/** Lists the occurrences on the first date from `today` that has any. */
export function listNextOccurrences(
  listings: EventListing[],
  today: string,
  hijriOffset: number,
): EventOccurrence[] {
  const { year } = convertToHijri(today, hijriOffset);
  const upcoming = [year, year + 1]
    .flatMap(hijriYear =>
      listings.map(listing => ({
        listing,
        date: getEventDate(listing, hijriYear, hijriOffset),
      })),
    )
    .filter(occurrence => occurrence.date >= today)
    .sort(compareOccurrences);
  const tomorrow = addDays(today, 1);
  // A night that begins this evening is today's event too.
  return upcoming.filter(
    ({ listing, date }) =>
      date === upcoming[0].date || (listing.event.isNight && date === tomorrow),
  );
}
