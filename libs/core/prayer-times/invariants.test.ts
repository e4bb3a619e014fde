import fc from 'fast-check';
import {
  calculatePrayerTimes,
  CORRECTABLE_TIMES,
  METHOD_IDS,
  PRAYERS,
  TIME_NAMES,
  type PrayerTimes,
  type PrayerTimesRequest,
} from '.';
import { addDays, countDaysBetween, MINUTE_MS } from '../dates';
import { getLocalDate, listTimeZones } from '../time-zone';

const buildDegrees = (limit: number) =>
  fc.oneof(
    {
      weight: 19,
      arbitrary: fc
        .noBias(fc.integer({ min: -limit * 1000, max: limit * 1000 }))
        .map(value => value / 1000),
    },
    { weight: 1, arbitrary: fc.constantFrom(-limit, 0, limit) },
  );

// The zone is independent of the longitude, because a user can enter any combination.
const requestFields = {
  latitude: buildDegrees(90),
  longitude: buildDegrees(180),
  timeZone: fc.constantFrom(...listTimeZones()),
  date: fc
    .noBias(fc.nat(countDaysBetween('2020-01-01', '2060-12-31')))
    .map(dayCount => addDays('2020-01-01', dayCount)),
  methodId: fc.constantFrom(...METHOD_IDS),
};
const requests = fc.record(requestFields);
const correctedRequests = fc.record({
  ...requestFields,
  corrections: fc.dictionary(
    fc.constantFrom(...CORRECTABLE_TIMES),
    fc.integer({ min: -30, max: 30 }),
  ),
});

function assertInvariant(
  arbitrary: fc.Arbitrary<PrayerTimesRequest>,
  predicate: (times: PrayerTimes, request: PrayerTimesRequest) => boolean,
): void {
  fc.assert(
    fc.property(arbitrary, request =>
      predicate(calculatePrayerTimes(request), request),
    ),
    { seed: 1, numRuns: 5000 },
  );
}

function isStrictlyOrdered(times: PrayerTimes): boolean {
  const instants = TIME_NAMES.filter(name => name !== 'isha').map(
    name => times[name].epochMs,
  );
  return (
    instants.slice(1).every((epochMs, index) => instants[index] < epochMs) &&
    times.maghrib.epochMs < times.isha.epochMs
  );
}

test('every time is a whole minute', () => {
  assertInvariant(requests, times =>
    TIME_NAMES.every(name => Number.isInteger(times[name].epochMs / MINUTE_MS)),
  );
});

test('the times are strictly ordered', () => {
  assertInvariant(requests, isStrictlyOrdered);
});

test('corrected times are strictly ordered', () => {
  assertInvariant(correctedRequests, isStrictlyOrdered);
});

test('Dhuhr falls on the requested local date', () => {
  assertInvariant(
    requests,
    ({ dhuhr }, { timeZone, date }) =>
      getLocalDate(timeZone, dhuhr.epochMs) === date,
  );
});

test('Dhuhr falls on the requested date when solar noon is near local midnight', () => {
  const location = { latitude: 0, longitude: 180, timeZone: 'Europe/London' };
  const dates = Array.from({ length: 365 }, (_, index) =>
    addDays('2027-01-01', index),
  );
  const dhuhrDates = dates.map(date =>
    getLocalDate(
      location.timeZone,
      calculatePrayerTimes({ ...location, date, methodId: 'jafari' }).dhuhr
        .epochMs,
    ),
  );
  expect(dhuhrDates).toEqual(dates);
});

test('prayers are rounded up and the other times down', () => {
  assertInvariant(requests, times =>
    TIME_NAMES.every(name => {
      const round = PRAYERS.some(prayer => prayer === name)
        ? Math.ceil
        : Math.floor;
      return (
        times[name].epochMs ===
        round(times[name].exactEpochMs / MINUTE_MS) * MINUTE_MS
      );
    }),
  );
});

test('imsak is 10 to 20 minutes before Fajr', () => {
  assertInvariant(correctedRequests, ({ imsak, fajr }) => {
    const leadMinutes = (fajr.epochMs - imsak.epochMs) / MINUTE_MS;
    return leadMinutes >= 10 && leadMinutes <= 20;
  });
});
