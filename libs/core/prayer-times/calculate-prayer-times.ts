import { MINUTE_MS } from '../dates';
import { convertLocalTimeToEpochMs } from '../time-zone';
import { applyCorrections } from './corrections';
import { METHODS } from './methods';
import { findSolarDay } from './solar-day';
import { calculateSolarEvents } from './solar-events';
import type {
  Adjustment,
  PrayerTime,
  PrayerTimes,
  PrayerTimesRequest,
} from './types';

const MINUTES_PER_DAY = 24 * 60;

function validateCoordinate(
  name: string,
  degrees: number,
  limit: number,
): void {
  if (!Number.isFinite(degrees) || Math.abs(degrees) > limit) {
    throw new RangeError(
      `${name} must be between -${limit} and ${limit}, received ${degrees}`,
    );
  }
}

function buildTime(
  epochMs: number,
  exactEpochMs: number,
  adjustment?: Adjustment,
): PrayerTime {
  return {
    epochMs,
    exactEpochMs,
    isAdjusted: adjustment !== undefined,
    adjustment,
  };
}

/** A prayer's start is rounded up, because a prayer before its time is invalid. */
function buildStartTime(
  exactEpochMs: number,
  adjustment?: Adjustment,
): PrayerTime {
  return buildTime(
    Math.ceil(exactEpochMs / MINUTE_MS) * MINUTE_MS,
    exactEpochMs,
    adjustment,
  );
}

function buildDeadlineTime(
  exactEpochMs: number,
  adjustment?: Adjustment,
): PrayerTime {
  return buildTime(
    Math.floor(exactEpochMs / MINUTE_MS) * MINUTE_MS,
    exactEpochMs,
    adjustment,
  );
}

/**
 * Returns the times of the solar day whose Dhuhr falls on `request.date`; other times may fall on
 * an adjacent date. Throws a RangeError for an invalid coordinate, date or time zone.
 */
export function calculatePrayerTimes(request: PrayerTimesRequest): PrayerTimes {
  const {
    latitude,
    longitude,
    timeZone,
    date,
    methodId,
    corrections = {},
  } = request;
  validateCoordinate('latitude', latitude, 90);
  validateCoordinate('longitude', longitude, 180);

  const dateStartMs = convertLocalTimeToEpochMs(timeZone, date, 0);
  const dateEndMs = convertLocalTimeToEpochMs(timeZone, date, MINUTES_PER_DAY);
  const day = findSolarDay(longitude, dateEndMs - MINUTE_MS);
  const events = calculateSolarEvents(day, latitude, METHODS[methodId]);
  const exactMs = applyCorrections(events, corrections, dateStartMs);

  const polarAdjustment = events.isAtNearestLatitude
    ? 'nearestLatitude'
    : undefined;
  return {
    imsak: buildDeadlineTime(
      exactMs.imsak,
      polarAdjustment ?? events.fajr.adjustment,
    ),
    fajr: buildStartTime(
      exactMs.fajr,
      polarAdjustment ?? events.fajr.adjustment,
    ),
    sunrise: buildDeadlineTime(exactMs.sunrise, polarAdjustment),
    dhuhr: buildStartTime(exactMs.dhuhr),
    asr: buildStartTime(exactMs.asr, polarAdjustment ?? events.asr.adjustment),
    sunset: buildDeadlineTime(exactMs.sunset, polarAdjustment),
    maghrib: buildStartTime(
      exactMs.maghrib,
      polarAdjustment ?? events.maghrib.adjustment,
    ),
    isha: buildStartTime(
      exactMs.isha,
      polarAdjustment ?? events.isha.adjustment,
    ),
    midnight: buildDeadlineTime(exactMs.midnight, polarAdjustment),
  };
}
