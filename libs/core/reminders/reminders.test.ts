import { KARBALA, LONDON } from '../../../test/times-contexts';
import { findReminderSubject } from '../../content';
import { listReminderOccurrences } from '.';

function listFireTimes(
  reminder,
  { now = '2027-01-10T12:00Z', timesContext = KARBALA, hijriOffset = 0 } = {},
) {
  const subject = findReminderSubject(reminder, 'en');
  return listReminderOccurrences(reminder, subject, {
    now: Date.parse(now),
    timesContext,
    hijriOffset,
  }).map(({ fireAt }) => fireAt);
}

const ASHURA_EVE = { eventId: 'ashura', leadDays: 1, time: '20:00' };

test('a reminder one day before Ashura fires on the evening before', () => {
  expect(listFireTimes(ASHURA_EVE)[0]).toBe(
    Date.parse('2027-06-14T20:00+03:00'),
  );
});

test('a reminder recurs in the next Hijri year', () => {
  expect(listFireTimes(ASHURA_EVE, { now: '2027-06-14T20:00+03:00' })[0]).toBe(
    Date.parse('2028-06-02T20:00+03:00'),
  );
});

test('an offset of +1 brings a reminder one day sooner', () => {
  expect(listFireTimes(ASHURA_EVE, { hijriOffset: 1 })[0]).toBe(
    Date.parse('2027-06-13T20:00+03:00'),
  );
});

test('a reminder’s time is local to the location', () => {
  expect(listFireTimes(ASHURA_EVE, { timesContext: LONDON })[0]).toBe(
    Date.parse('2027-06-14T20:00+01:00'),
  );
});

test('a Night of Qadr counts from the evening of the 18th', () => {
  expect(
    listFireTimes({ eventId: 'qadr-19', leadDays: 0, time: '20:00' })[0],
  ).toBe(Date.parse('2027-02-25T20:00+03:00'));
});

test('Kumayl’s weekly reminder fires at Maghrib on Thursday', () => {
  expect(
    listFireTimes({ textId: 'dua-kumayl', leadDays: 0, time: null })[0],
  ).toBe(Date.parse('2027-01-14T17:37+03:00'));
});
