import { adjustCounts, countMissedDays } from '.';

test.each([
  ['fajr', 'months', 60],
  ['fajr', 'years', 730],
  ['fast', 'years', 60],
])('for %s, two %s are %i days', (kind, unit, expectedCount) => {
  expect(countMissedDays(kind, 2, unit)).toBe(expectedCount);
});

test('no more can be made up than was missed', () => {
  expect(
    adjustCounts(
      { kind: 'fajr', missedCount: 2, madeUpCount: 2 },
      { madeUp: 1 },
    ).madeUpCount,
  ).toBe(2);
});

test('subtracting stops at zero', () => {
  expect(
    adjustCounts(
      { kind: 'fajr', missedCount: 2, madeUpCount: 1 },
      { missed: -5 },
    ),
  ).toMatchObject({ missedCount: 0, madeUpCount: 0 });
});
