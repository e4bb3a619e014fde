import {
  calculatePrayerTimes,
  CORRECTABLE_TIMES,
  type Corrections,
  type TimeName,
} from '.';
import { MINUTE_MS } from '../dates';

function calculateTimes(corrections: Corrections) {
  return calculatePrayerTimes({
    latitude: 32.616,
    longitude: 44.024,
    timeZone: 'Asia/Baghdad',
    date: '2024-03-21',
    methodId: 'jafari',
    corrections,
  });
}

function getShiftMinutes(name: TimeName, corrections: Corrections): number {
  return (
    (calculateTimes(corrections)[name].epochMs -
      calculateTimes({})[name].epochMs) /
    MINUTE_MS
  );
}

test.each(CORRECTABLE_TIMES)('a correction shifts %s', name => {
  expect(getShiftMinutes(name, { [name]: 7 })).toBe(7);
});

test('a correction is limited to 30 minutes', () => {
  expect(getShiftMinutes('asr', { asr: -45 })).toBe(-30);
});

test('a corrected time is not marked as adjusted', () => {
  expect(calculateTimes({ fajr: 5 }).fajr.isAdjusted).toBe(false);
});

test('Dhuhr does not move before solar noon', () => {
  expect(getShiftMinutes('dhuhr', { dhuhr: -10 })).toBe(0);
});

test('Maghrib does not move before the true sunset', () => {
  const { maghrib } = calculateTimes({ sunset: -30, maghrib: -30 });
  expect(maghrib.exactEpochMs).toBeGreaterThan(
    calculateTimes({}).sunset.exactEpochMs,
  );
});

test('Maghrib stays after a corrected sunset', () => {
  const { sunset, maghrib } = calculateTimes({ sunset: 30 });
  expect(maghrib.epochMs).toBeGreaterThan(sunset.epochMs);
});

test('imsak follows the corrected Fajr', () => {
  expect(getShiftMinutes('imsak', { fajr: -12 })).toBe(-12);
});

test('midnight follows the corrected sunset and Fajr', () => {
  expect(getShiftMinutes('midnight', { sunset: 4, fajr: 10 })).toBe(7);
});
