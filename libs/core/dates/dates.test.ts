import fc from 'fast-check';
import { addDays, buildDate, countDaysBetween, getWeekday, parseDate } from '.';

test.each([
  ['2024-02-28', 1, '2024-02-29'],
  ['2023-02-28', 1, '2023-03-01'],
  ['2027-01-01', -1, '2026-12-31'],
])('addDays(%s, %d) is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test('countDaysBetween inverts addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), dayCount => {
      expect(
        countDaysBetween('2024-03-21', addDays('2024-03-21', dayCount)),
      ).toBe(dayCount);
    }),
    { seed: 1 },
  );
});

test('getWeekday returns 0 for a Sunday', () => {
  expect(getWeekday('2027-03-28')).toBe(0);
});

test('parseDate returns a one-based month', () => {
  expect(parseDate('2024-03-21')).toEqual({ year: 2024, month: 3, day: 21 });
});

test.each([
  '',
  '2024-3-21',
  '2024-13-01',
  '2024-00-10',
  '2023-02-29',
  '2100-02-29',
  '2024-03-21T00:00',
])('parseDate rejects "%s"', date => {
  expect(() => parseDate(date)).toThrow(RangeError);
});

test('buildDate pads the month and the day', () => {
  expect(buildDate(2024, 3, 1)).toBe('2024-03-01');
});

test('buildDate carries an out-of-range month and day', () => {
  expect(buildDate(2024, 14, 0)).toBe('2025-01-31');
});
