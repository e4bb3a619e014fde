import { calculatePrayerTimes, TIME_NAMES, type PrayerTimesRequest } from '.';
import { addDays, MINUTE_MS } from '../dates';
import { convertLocalTimeToEpochMs } from '../time-zone';

const KARBALA = {
  latitude: 32.616,
  longitude: 44.024,
  timeZone: 'Asia/Baghdad',
};
const LOCATIONS = {
  Karbala: KARBALA,
  London: { latitude: 51.5074, longitude: -0.1278, timeZone: 'Europe/London' },
  Paris: { latitude: 48.8566, longitude: 2.3522, timeZone: 'Europe/Paris' },
  Chatham: {
    latitude: -43.815,
    longitude: -176.709,
    timeZone: 'Pacific/Chatham',
  },
  Reykjavik: {
    latitude: 64.1466,
    longitude: -21.9426,
    timeZone: 'Atlantic/Reykjavik',
  },
  Tromsø: { latitude: 69.6492, longitude: 18.9553, timeZone: 'Europe/Oslo' },
  Tehran: {
    latitude: 35.6892,
    longitude: 51.389,
    timeZone: 'Asia/Tehran',
    methodId: 'tehran',
  },
} as const;
const REQUEST: PrayerTimesRequest = {
  ...KARBALA,
  date: '2024-03-21',
  methodId: 'jafari',
};

// Reference values of the product specification, with a tolerance of one minute.
// The last column is the number of days from the requested date.
test.each([
  ['Karbala', '2024-03-21', 'fajr', '04:54', 0],
  ['Karbala', '2024-03-21', 'sunrise', '06:06', 0],
  ['Karbala', '2024-03-21', 'dhuhr', '12:11', 0],
  ['Karbala', '2024-03-21', 'asr', '15:39', 0],
  ['Karbala', '2024-03-21', 'sunset', '18:16', 0],
  ['Karbala', '2024-03-21', 'maghrib', '18:32', 0],
  ['Karbala', '2024-03-21', 'isha', '19:20', 0],
  ['Karbala', '2024-03-21', 'midnight', '23:34', 0],
  ['Karbala', '2024-03-22', 'fajr', '04:53', 0],
  ['London', '2027-03-27', 'dhuhr', '12:06', 0],
  ['London', '2027-03-28', 'dhuhr', '13:06', 0],
  ['London', '2027-06-21', 'fajr', '01:03', 0],
  ['London', '2027-06-21', 'midnight', '23:11', 0],
  ['London', '2027-06-21', 'isha', '00:05', 1],
  ['Paris', '2027-06-21', 'isha', '00:08', 1],
  ['Chatham', '2024-01-06', 'fajr', '04:00', 0],
  ['Chatham', '2024-01-06', 'dhuhr', '13:38', 0],
  ['Chatham', '2024-01-06', 'maghrib', '21:39', 0],
  ['Reykjavik', '2023-06-25', 'sunset', '00:03', 1],
  ['Tromsø', '2026-12-21', 'dhuhr', '11:43', 0],
  ['Tehran', '2024-03-23', 'fajr', '04:40', 0],
  ['Tehran', '2024-03-23', 'maghrib', '18:37', 0],
] as const)(
  '%s on %s: %s is at %s',
  (city, date, name, localTime, dayOffset) => {
    const request: PrayerTimesRequest = {
      methodId: 'jafari',
      date,
      ...LOCATIONS[city],
    };
    const [hour, minute] = localTime.split(':').map(Number);
    const expectedMs = convertLocalTimeToEpochMs(
      request.timeZone,
      addDays(date, dayOffset),
      hour * 60 + minute,
    );
    const errorMs = calculatePrayerTimes(request)[name].epochMs - expectedMs;
    expect(Math.abs(errorMs)).toBeLessThanOrEqual(MINUTE_MS);
  },
);

test('no time is adjusted at a middle latitude', () => {
  const times = calculatePrayerTimes(REQUEST);
  expect(TIME_NAMES.filter(name => times[name].isAdjusted)).toEqual([]);
});

test('midnight is halfway from sunset to the next Fajr', () => {
  const { sunset, midnight } = calculatePrayerTimes(REQUEST);
  const { fajr } = calculatePrayerTimes({ ...REQUEST, date: '2024-03-22' });
  expect(midnight.exactEpochMs).toBeCloseTo(
    (sunset.exactEpochMs + fajr.exactEpochMs) / 2,
    -3,
  );
});

describe('imsak', () => {
  const london = { ...REQUEST, ...LOCATIONS.London };

  test('is the 18° dawn when that is 10 to 20 minutes before Fajr', () => {
    const dawn = calculatePrayerTimes({ ...london, methodId: 'fajr18' }).fajr;
    expect(calculatePrayerTimes(london).imsak.exactEpochMs).toBeCloseTo(
      dawn.exactEpochMs,
      -1,
    );
  });

  test('is 10 minutes before Fajr when the 18° dawn is later', () => {
    const { imsak, fajr } = calculatePrayerTimes({
      ...REQUEST,
      methodId: 'fajr18',
    });
    expect(fajr.exactEpochMs - imsak.exactEpochMs).toBe(10 * MINUTE_MS);
  });

  test.each([
    ['is earlier', '2027-05-15'],
    ['does not occur', '2027-06-21'],
  ])('is 20 minutes before Fajr when the 18° dawn %s', (_, date) => {
    const { imsak, fajr } = calculatePrayerTimes({ ...london, date });
    expect(fajr.epochMs - imsak.epochMs).toBe(20 * MINUTE_MS);
  });
});

test.each([
  { latitude: 90.1 },
  { latitude: NaN },
  { longitude: -181 },
  { date: '2024-02-30' },
  { timeZone: 'Asia/Nowhere' },
])('rejects %p', invalidFields => {
  expect(() => calculatePrayerTimes({ ...REQUEST, ...invalidFields })).toThrow(
    RangeError,
  );
});
