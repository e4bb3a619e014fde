import {
  convertFromEpochDay,
  convertToEpochDay,
  DAY_MS,
  MINUTE_MS,
} from '../dates';
import { getUtcOffsetMinutes } from './zones';

/** Returns the local time as milliseconds from 1970-01-01 00:00 local time. */
function convertToLocalMs(timeZone: string, epochMs: number): number {
  return epochMs + getUtcOffsetMinutes(timeZone, epochMs) * MINUTE_MS;
}

export function getLocalDate(timeZone: string, epochMs: number): string {
  return convertFromEpochDay(
    Math.floor(convertToLocalMs(timeZone, epochMs) / DAY_MS),
  );
}

/** Returns the local clock time as an integer from 0 to 1439. */
export function getLocalMinuteOfDay(timeZone: string, epochMs: number): number {
  const localMs = convertToLocalMs(timeZone, epochMs);
  return Math.floor(
    (localMs - Math.floor(localMs / DAY_MS) * DAY_MS) / MINUTE_MS,
  );
}

/**
 * As in RFC 5545, section 3.3.5, a time in a DST overlap resolves to its first occurrence, and a
 * time in a DST gap moves forward by the length of the gap.
 */
export function convertLocalTimeToEpochMs(
  timeZone: string,
  date: string,
  minuteOfDay: number,
): number {
  const localMs = convertToEpochDay(date) * DAY_MS + minuteOfDay * MINUTE_MS;
  const beforeTransitionMs =
    localMs - getUtcOffsetMinutes(timeZone, localMs - DAY_MS) * MINUTE_MS;
  if (convertToLocalMs(timeZone, beforeTransitionMs) === localMs) {
    return beforeTransitionMs;
  }
  const afterTransitionMs =
    localMs - getUtcOffsetMinutes(timeZone, localMs + DAY_MS) * MINUTE_MS;
  const isInGap = convertToLocalMs(timeZone, afterTransitionMs) !== localMs;
  return isInGap ? beforeTransitionMs : afterTransitionMs;
}
