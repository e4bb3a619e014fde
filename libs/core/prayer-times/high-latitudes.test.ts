import { calculatePrayerTimes, TIME_NAMES, type PrayerTime } from '.';
import { DAY_MS, HOUR_MS } from '../dates';

const LONDON = {
  latitude: 51.5074,
  longitude: -0.1278,
  timeZone: 'Europe/London',
};
const REYKJAVIK = {
  latitude: 64.1466,
  longitude: -21.9426,
  timeZone: 'Atlantic/Reykjavik',
};
const TROMSO = {
  latitude: 69.6492,
  longitude: 18.9553,
  timeZone: 'Europe/Oslo',
};

function calculateTimes(location: typeof LONDON, date: string) {
  return calculatePrayerTimes({ ...location, date, methodId: 'jafari' });
}

/** The tolerance is half a second. */
function buildMidpointMatcher(
  adjustment: string,
  start: PrayerTime,
  end: PrayerTime,
) {
  const midpointMs = (start.exactEpochMs + end.exactEpochMs) / 2;
  return {
    isAdjusted: true,
    adjustment,
    exactEpochMs: expect.closeTo(midpointMs, -3),
  };
}

test('Fajr is the middle of the previous night when its angle is not reached', () => {
  const { sunset } = calculateTimes(LONDON, '2027-06-20');
  const { fajr, sunrise } = calculateTimes(LONDON, '2027-06-21');
  expect(fajr).toMatchObject(
    buildMidpointMatcher('middleOfNight', sunset, sunrise),
  );
});

test('Isha is the middle of the next night when its angle is not reached', () => {
  const { sunset, isha } = calculateTimes(REYKJAVIK, '2023-06-25');
  const { sunrise } = calculateTimes(REYKJAVIK, '2023-06-26');
  expect(isha).toMatchObject(
    buildMidpointMatcher('middleOfNight', sunset, sunrise),
  );
});

test('Isha is not adjusted when its angle is reached after midnight', () => {
  expect(calculateTimes(LONDON, '2027-06-21').isha.isAdjusted).toBe(false);
});

test.each([
  ['is not reached', '2023-06-25'],
  ['is reached after midnight', '2023-05-27'],
])(
  'Maghrib is halfway from sunset to midnight when its angle %s',
  (_, date) => {
    const { sunset, maghrib, midnight } = calculateTimes(REYKJAVIK, date);
    expect(maghrib).toMatchObject(
      buildMidpointMatcher('halfwayToMidnight', sunset, midnight),
    );
  },
);

test('Asr is halfway from Dhuhr to sunset when there is no noon shadow', () => {
  const { dhuhr, asr, sunset } = calculateTimes(
    { ...TROMSO, latitude: 66.8 },
    '2026-12-21',
  );
  expect(asr).toMatchObject(
    buildMidpointMatcher('halfwayToSunset', dhuhr, sunset),
  );
});

test.each(['2026-12-21', '2026-06-21'])(
  'Tromsø on %s takes all times but Dhuhr from the nearest latitude',
  date => {
    const times = calculateTimes(TROMSO, date);
    expect(
      TIME_NAMES.filter(name => times[name].adjustment !== 'nearestLatitude'),
    ).toEqual(['dhuhr']);
  },
);

test('the nearest latitude in the polar night has a day of one hour', () => {
  const { sunrise, sunset } = calculateTimes(TROMSO, '2026-12-21');
  expect((sunset.exactEpochMs - sunrise.exactEpochMs) / HOUR_MS).toBeCloseTo(
    1,
    2,
  );
});

test('the nearest latitude in the polar day has a night of one hour', () => {
  const { sunrise, sunset } = calculateTimes(TROMSO, '2026-06-21');
  expect(
    (sunrise.exactEpochMs + DAY_MS - sunset.exactEpochMs) / HOUR_MS,
  ).toBeCloseTo(1, 1);
});
