import fc from 'fast-check';
import { KARBALA, LONDON, PARIS } from '../../../test/times-contexts';
import { listTimeZones } from '../time-zone';
import {
  getScheduleStatus,
  isAdhanAlertExpired,
  listPrayersInAutoplayWindow,
} from '.';

const getStatusAt = (context, isoTime) =>
  getScheduleStatus(context, Date.parse(isoTime));

describe('getScheduleStatus', () => {
  test('counts down to the next day’s Fajr after Isha', () => {
    expect(getStatusAt(KARBALA, '2024-03-21T22:00+03:00').next).toEqual({
      prayer: 'fajr',
      date: '2024-03-22',
      epochMs: Date.parse('2024-03-22T04:53+03:00'),
      isDeadline: false,
    });
  });

  test('counts down to yesterday’s Isha when it falls after 00:00', () => {
    expect(getStatusAt(PARIS, '2027-06-22T00:02+02:00').next).toMatchObject({
      prayer: 'isha',
      date: '2027-06-21',
      isDeadline: false,
    });
  });

  test('counts down to midnight when Isha’s angle comes after it', () => {
    expect(getStatusAt(LONDON, '2027-06-21T22:15+01:00').next).toMatchObject({
      prayer: 'isha',
      isDeadline: true,
      epochMs: Date.parse('2027-06-21T23:11+01:00'),
    });
  });

  test('skips an Isha that comes after its deadline', () => {
    expect(getStatusAt(LONDON, '2027-06-21T23:30+01:00').next).toMatchObject({
      prayer: 'fajr',
      date: '2027-06-22',
    });
  });

  test('measures real elapsed time across a clock change', () => {
    const now = Date.parse('2027-03-28T00:30Z');
    const hoursLeft =
      (getScheduleStatus(LONDON, now).next.epochMs - now) / 3_600_000;
    expect(hoursLeft).toBeCloseTo(3.5, 0);
  });

  test.each([
    ['06:00', 'sunrise'],
    ['09:00', undefined],
    ['13:00', 'sunset'],
    ['17:25', undefined],
    ['19:00', 'midnight'],
    ['23:50', undefined],
  ])('at %s the deadline is %s', (time, expectedName) => {
    expect(
      getStatusAt(KARBALA, `2027-01-14T${time}+03:00`).deadline?.name,
    ).toBe(expectedName);
  });

  test.each([
    ['2027-01-14T17:30', '2027-01-14'],
    ['2027-01-14T17:40', '2027-01-15'],
    ['2027-01-15T01:00', '2027-01-15'],
  ])('at %s the religious date is %s', (time, expectedDate) => {
    expect(getStatusAt(KARBALA, `${time}+03:00`).religiousDate).toBe(
      expectedDate,
    );
  });

  test('brackets the current time at any position, in any zone', () => {
    fc.assert(
      fc.property(
        fc.double({ min: -90, max: 90, noNaN: true }),
        fc.double({ min: -180, max: 180, noNaN: true }),
        fc.constantFrom(...listTimeZones()),
        fc.integer({
          min: Date.parse('2021-01-01'),
          max: Date.parse('2059-01-01'),
        }),
        (latitude, longitude, timeZone, now) => {
          const { previous, next } = getScheduleStatus(
            { latitude, longitude, timeZone, methodId: 'jafari' },
            now,
          );
          expect([previous.epochMs <= now, now < next.epochMs]).toEqual([
            true,
            true,
          ]);
        },
      ),
      { seed: 14, numRuns: 5_000 },
    );
  });
});

describe('listPrayersInAutoplayWindow', () => {
  test.each([
    ['12:12', 0],
    ['12:13', 1],
    ['12:23', 1],
    ['12:24', 0],
  ])('with Dhuhr at 12:13, at %s lists %i', (time, expectedCount) => {
    expect(
      listPrayersInAutoplayWindow(
        KARBALA,
        Date.parse(`2027-01-14T${time}+03:00`),
      ),
    ).toHaveLength(expectedCount);
  });

  test('keys a prayer after 00:00 by its own date', () => {
    expect(
      listPrayersInAutoplayWindow(PARIS, Date.parse('2027-06-22T00:10+02:00')),
    ).toEqual([{ prayer: 'isha', date: '2027-06-21' }]);
  });
});

describe('isAdhanAlertExpired', () => {
  const fajr = { prayer: 'fajr', date: '2027-01-14' };

  test('holds for the rest of the day', () => {
    expect(
      isAdhanAlertExpired(KARBALA, fajr, Date.parse('2027-01-14T23:59+03:00')),
    ).toBe(false);
  });

  test('expires on the next day', () => {
    expect(
      isAdhanAlertExpired(KARBALA, fajr, Date.parse('2027-01-15T00:00+03:00')),
    ).toBe(true);
  });

  test('holds for an alert that its offset delays past 00:00', () => {
    expect(
      isAdhanAlertExpired(
        PARIS,
        { prayer: 'isha', date: '2027-05-23' },
        Date.parse('2027-05-24T00:01+02:00'),
        30,
      ),
    ).toBe(false);
  });

  test('holds for an Isha that falls after 00:00', () => {
    expect(
      isAdhanAlertExpired(
        PARIS,
        { prayer: 'isha', date: '2027-06-21' },
        Date.parse('2027-06-22T00:20+02:00'),
      ),
    ).toBe(false);
  });
});
