import {
  findMonthToConfirm,
  getEventDate,
  isFastingSeason,
  listEventListings,
  listHijriMonthDates,
  listNextOccurrences,
  splitIntoWeeks,
} from '.';

const ASHURA = { id: 'ashura', type: 'martyrdom', hijriMonth: 1, hijriDay: 10 };

test.each([
  [0, '2024-07-17'],
  [1, '2024-07-16'],
  [-2, '2024-07-19'],
])('at offset %i, Ashura 1446 is on %s', (offset, expectedDate) => {
  expect(getEventDate(ASHURA, 1446, offset)).toBe(expectedDate);
});

test('day 30 falls on day 29 in a short month', () => {
  expect(getEventDate({ hijriMonth: 2, hijriDay: 30 }, 1448, 0)).toBe(
    getEventDate({ hijriMonth: 2, hijriDay: 29 }, 1448, 0),
  );
});

test('another narration is a listing with an id of its own', () => {
  const listings = listEventListings([
    { ...ASHURA, otherDates: [{ hijriMonth: 2, hijriDay: 7 }] },
  ]);
  expect(
    listings.map(({ id, isOtherNarration }) => [id, isOtherNarration]),
  ).toEqual([
    ['ashura', false],
    ['ashura@2-7', true],
  ]);
});

test('the next event can be in the next Hijri year', () => {
  expect(
    listNextOccurrences(listEventListings([ASHURA]), '2027-01-10', 0).map(
      ({ date }) => date,
    ),
  ).toEqual(['2027-06-15']);
});

test('a night that begins this evening is listed with today’s event', () => {
  const night = {
    id: 'night',
    type: 'other',
    hijriMonth: 1,
    hijriDay: 11,
    isNight: true,
  };
  expect(
    listNextOccurrences(listEventListings([ASHURA, night]), '2027-06-15', 0),
  ).toHaveLength(2);
});

test('a month that starts on Sunday has six empty cells in a week that starts on Monday', () => {
  expect(
    splitIntoWeeks(
      listHijriMonthDates({ year: 1448, month: 8 }, 0),
      1,
    )[0].indexOf('2027-01-10'),
  ).toBe(6);
});

test.each([
  [8, 27, false],
  [8, 28, true],
  [9, 30, true],
  [10, 1, true],
  [10, 2, false],
])('month %i, day %i is in the fasting season: %s', (month, day, expected) => {
  expect(isFastingSeason({ year: 1448, month, day })).toBe(expected);
});

test.each([
  ['2027-02-04', undefined],
  ['2027-02-05', 9],
  ['2027-02-11', 9],
  ['2027-02-12', undefined],
  ['2027-01-10', undefined],
])('on %s the month to confirm is %s', (date, expectedMonth) => {
  expect(findMonthToConfirm(date)?.month).toBe(expectedMonth);
});
