import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  convertLocalTimeToEpochMs,
  getCanonicalTimeZone,
  getLocalDate,
  getLocalMinuteOfDay,
  getUtcOffsetMinutes,
  isKnownTimeZone,
  listTimeZones,
} from '.';
import { addDays } from '../dates';

const START_MS = Date.UTC(2020, 0, 1);
const END_MS = Date.UTC(2061, 0, 1);

describe('getUtcOffsetMinutes', () => {
  test('matches moment-timezone on both sides of every transition of every name', () => {
    const mismatches = moment.tz.names().flatMap(name => {
      const transitions = moment.tz
        .zone(name)!
        .untils.filter(epochMs => epochMs > START_MS && epochMs < END_MS);
      return [
        START_MS,
        END_MS,
        ...transitions,
        ...transitions.map(epochMs => epochMs - 1),
      ]
        .filter(
          epochMs =>
            getUtcOffsetMinutes(name, epochMs) !==
            moment.tz(epochMs, name).utcOffset(),
        )
        .map(epochMs => ({ name, epochMs }));
    });
    expect(mismatches).toEqual([]);
  });

  test('uses the first bundled offset before 2020', () => {
    expect(getUtcOffsetMinutes('Asia/Baghdad', 0)).toBe(180);
  });

  test('throws for an unknown zone', () => {
    expect(() => getUtcOffsetMinutes('Asia/Nowhere', START_MS)).toThrow(
      RangeError,
    );
  });
});

describe('local time', () => {
  const epochMs = Date.parse('2024-03-20T22:30:59Z');

  test('getLocalDate returns the date in the zone', () => {
    expect(getLocalDate('Asia/Baghdad', epochMs)).toBe('2024-03-21');
  });

  test('getLocalMinuteOfDay discards seconds', () => {
    expect(getLocalMinuteOfDay('Asia/Baghdad', epochMs)).toBe(90);
  });
});

describe('convertLocalTimeToEpochMs', () => {
  test.each([
    [
      'a time in a gap moves forward',
      'Europe/London',
      '2027-03-28',
      90,
      '2027-03-28T01:30Z',
    ],
    [
      'a time in an overlap is the first occurrence',
      'Europe/London',
      '2027-10-31',
      90,
      '2027-10-31T00:30Z',
    ],
    [
      'a skipped midnight is 01:00',
      'Asia/Beirut',
      '2024-03-31',
      0,
      '2024-03-30T22:00Z',
    ],
    [
      'a time after a transition has the new offset',
      'Europe/London',
      '2027-03-28',
      720,
      '2027-03-28T11:00Z',
    ],
  ])('%s', (_, timeZone, date, minuteOfDay, expected) => {
    expect(convertLocalTimeToEpochMs(timeZone, date, minuteOfDay)).toBe(
      Date.parse(expected),
    );
  });

  test('matches moment-timezone', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...listTimeZones()),
        fc.nat(14_900),
        fc.nat(1439),
        (timeZone, dayCount, minuteOfDay) => {
          const date = addDays('2020-01-01', dayCount);
          const localTime = moment
            .utc(date)
            .add(minuteOfDay, 'minutes')
            .format('YYYY-MM-DD HH:mm');
          expect(convertLocalTimeToEpochMs(timeZone, date, minuteOfDay)).toBe(
            moment.tz(localTime, timeZone).valueOf(),
          );
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('names', () => {
  test.each([
    ['Asia/Calcutta', 'Asia/Kolkata'],
    ['Europe/Kiev', 'Europe/Kyiv'],
    ['Europe/Oslo', 'Europe/Oslo'],
  ])('the canonical name of %s is %s', (name, expected) => {
    expect(getCanonicalTimeZone(name)).toBe(expected);
  });

  test.each(['Asia/Calcutta', 'Iran', 'GMT', 'Etc/GMT+3'])(
    '%s is known but not listed',
    name => {
      expect([isKnownTimeZone(name), listTimeZones().includes(name)]).toEqual([
        true,
        false,
      ]);
    },
  );

  test.each(['', 'Asia/Nowhere', 'constructor'])('"%s" is unknown', name => {
    expect(isKnownTimeZone(name)).toBe(false);
  });
});
