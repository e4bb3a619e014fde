import { addDays, getWeekday } from '../dates';
import { convertToHijri } from '../hijri';
import type { DayPart, ScheduleStatus } from '../prayer-schedule';
import type { Prayer } from '../prayer-times';

export const WEEKDAYS = [
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
] as const;
export const PERIODS = [
  'day',
  'morning',
  'afternoon',
  'night',
  'predawn',
] as const;

export type Period = (typeof PERIODS)[number];

/** When a text is recited. It matches when all of its fields do. A night belongs to the following day. */
export interface Occasion {
  weekday?: (typeof WEEKDAYS)[number];
  hijriMonth?: number;
  hijriDays?: number[];
  period?: Period;
  afterPrayer?: Prayer | 'any';
}

export interface Suggestion<Text> {
  text: Text;
  slot: 'today' | 'tonight' | 'afterPrayer';
  occasion: Occasion;
}

type SuggestionStatus = Pick<
  ScheduleStatus,
  'dayPart' | 'religiousDate' | 'currentPrayers'
>;

/** The periods that are in progress or still to come before the next Fajr. */
const REMAINING_PERIODS: Record<DayPart, Period[]> = {
  morning: ['day', 'morning', 'afternoon', 'night', 'predawn'],
  afternoon: ['day', 'afternoon', 'night', 'predawn'],
  evening: ['night', 'predawn'],
  predawn: ['night', 'predawn'],
};

function isNightOccasion({ period }: Occasion): boolean {
  return period === 'night' || period === 'predawn';
}

function matchesDate(
  occasion: Occasion,
  date: string,
  hijriOffset: number,
): boolean {
  const { month, day } = convertToHijri(date, hijriOffset);
  return (
    (occasion.weekday === undefined ||
      occasion.weekday === WEEKDAYS[getWeekday(date)]) &&
    (occasion.hijriMonth === undefined || occasion.hijriMonth === month) &&
    (occasion.hijriDays === undefined || occasion.hijriDays.includes(day))
  );
}

function findSlot(
  occasion: Occasion,
  status: SuggestionStatus,
  hijriOffset: number,
): Suggestion<unknown>['slot'] | undefined {
  const { afterPrayer, period } = occasion;
  const isNightNow =
    status.dayPart === 'evening' || status.dayPart === 'predawn';
  const isComingNight = isNightOccasion(occasion) && !isNightNow;
  const date = addDays(status.religiousDate, isComingNight ? 1 : 0);
  if (
    !matchesDate(occasion, date, hijriOffset) ||
    (period && !REMAINING_PERIODS[status.dayPart].includes(period))
  ) {
    return undefined;
  }
  if (afterPrayer) {
    const isCurrent = status.currentPrayers.some(
      prayer => afterPrayer === 'any' || afterPrayer === prayer,
    );
    return isCurrent ? 'afterPrayer' : undefined;
  }
  return isNightNow || isComingNight ? 'tonight' : 'today';
}

/** Lower is more specific: a day of the year, then a month, a day of any month or a weekday, then every day, then the prayers in their order. */
function getRank(occasion: Occasion, currentPrayers: Prayer[]): number {
  if (occasion.hijriMonth && occasion.hijriDays) {
    return 0;
  }
  if (occasion.hijriMonth || occasion.hijriDays || occasion.weekday) {
    return 1;
  }
  if (occasion.afterPrayer === 'any') {
    return 3 + currentPrayers.length;
  }
  return occasion.afterPrayer
    ? 3 + currentPrayers.indexOf(occasion.afterPrayer)
    : 2;
}

/** Lists each text that fits now or later before Fajr once, the most specific first. Ties keep the order of `texts`. */
export function listSuggestions<Text extends { occasions: Occasion[] }>(
  texts: Text[],
  status: SuggestionStatus,
  hijriOffset: number,
): Suggestion<Text>[] {
  const compareRanks = (
    first: Suggestion<Text>,
    second: Suggestion<Text>,
  ): number =>
    getRank(first.occasion, status.currentPrayers) -
    getRank(second.occasion, status.currentPrayers);
  return texts
    .flatMap(text =>
      text.occasions
        .flatMap(occasion => {
          const slot = findSlot(occasion, status, hijriOffset);
          return slot ? [{ text, slot, occasion }] : [];
        })
        .sort(compareRanks)
        .slice(0, 1),
    )
    .sort(compareRanks);
}

export interface WeeklyRecitation {
  /** The civil weekday on which the recitation begins; 0 is Sunday. */
  weekday: number;
  isNight: boolean;
}

export function findWeeklyRecitation(
  occasions: Occasion[],
): WeeklyRecitation | undefined {
  const occasion = occasions.find(
    ({ weekday, hijriMonth }) => weekday && !hijriMonth,
  );
  if (!occasion?.weekday) {
    return undefined;
  }
  const isNight = isNightOccasion(occasion);
  return {
    weekday: (WEEKDAYS.indexOf(occasion.weekday) + (isNight ? 6 : 0)) % 7,
    isNight,
  };
}
