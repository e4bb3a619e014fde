import fc from 'fast-check';
import {
  addHijriMonths,
  convertFromHijri,
  convertToHijri,
  getHijriMonthLength,
} from '.';
import { addDays, countDaysBetween } from '../dates';

const icuFormat = new Intl.DateTimeFormat('en-u-ca-islamic-civil', {
  timeZone: 'UTC',
});

function convertWithIcu(date: string) {
  const parts = icuFormat.formatToParts(new Date(date));
  const getPart = (type: string) =>
    Number(parts.find(part => part.type === type)?.value);
  return {
    year: getPart('year'),
    month: getPart('month'),
    day: getPart('day'),
  };
}

test('every date from 2020 to 2060 matches ICU islamic-civil', () => {
  const length = countDaysBetween('2020-01-01', '2061-01-01');
  const dates = Array.from({ length }, (_, index) =>
    addDays('2020-01-01', index),
  );
  expect(dates.map(date => convertToHijri(date, 0))).toEqual(
    dates.map(convertWithIcu),
  );
});

test.each([
  [0, 10],
  [1, 11],
  [-2, 8],
])('2027-06-15 with offset %d is %d Muharram 1449', (offsetDays, day) => {
  expect(convertToHijri('2027-06-15', offsetDays)).toEqual({
    year: 1449,
    month: 1,
    day,
  });
});

test('convertFromHijri inverts convertToHijri for every offset', () => {
  fc.assert(
    fc.property(
      fc.nat(15_000),
      fc.integer({ min: -2, max: 2 }),
      (dayCount, offsetDays) => {
        const date = addDays('2020-01-01', dayCount);
        expect(
          convertFromHijri(convertToHijri(date, offsetDays), offsetDays),
        ).toBe(date);
      },
    ),
    { seed: 1, numRuns: 1000 },
  );
});

test.each([
  [1446, 1, 30],
  [1446, 2, 29],
  [1446, 12, 29],
  [1447, 12, 30],
])('year %d, month %d has %d days', (year, month, expected) => {
  expect(getHijriMonthLength(year, month)).toBe(expected);
});

test.each([
  [12, { year: 1450, month: 1 }],
  [-1, { year: 1448, month: 12 }],
])('addHijriMonths carries %d months into the year', (monthCount, expected) => {
  expect(addHijriMonths({ year: 1449, month: 1 }, monthCount)).toEqual(
    expected,
  );
});
