import { createTestServices } from '../../test/create-test-services';
import { loadEventListings } from '../content';
import { buildNotificationPlan } from '../core/notification-plan';
import { PRAYERS } from '../core/prayer-times';
import { createStorage } from '../database';
import { readPlanInput } from '.';

const createAlert = (prayer, overrides) => ({
  prayer,
  enabled: true,
  sound: 'adhan',
  offsetMin: 0,
  ...overrides,
});
const createReminder = (id, overrides) => ({
  id,
  eventId: 'ashura',
  textId: null,
  leadDays: 1,
  time: '20:00',
  enabled: true,
  osIds: [],
  createdAt: 1,
  ...overrides,
});
const ALL_ALERTS = PRAYERS.map(prayer => createAlert(prayer));

async function buildPlan({ alerts = [], reminders = [], ...options } = {}) {
  const services = await createTestServices(options);
  await createStorage(services).prayerAlerts.save(...alerts);
  await createStorage(services).reminders.save(...reminders);
  return buildNotificationPlan(await readPlanInput(services));
}

test('the default is a week of Fajr, Dhuhr and Maghrib', async () => {
  const plan = await buildPlan();
  expect(plan.map(({ prayer }) => prayer)).toEqual(
    Array(7).fill(['maghrib', 'fajr', 'dhuhr']).flat(),
  );
});

test('an alert names the prayer, its time and the place', async () => {
  expect((await buildPlan())[0]).toEqual({
    id: 'prayer:2027-01-14:maghrib',
    fireAt: Date.parse('2027-01-14T17:37+03:00'),
    title: 'It is time for Maghrib',
    body: 'Maghrib at 17:37 in Karbala',
    sound: 'adhan_najaf',
    channelName: 'Najaf (preview tone)',
    target: { kind: 'adhan', prayer: 'maghrib', date: '2027-01-14' },
    prayer: 'maghrib',
    isMutedInForeground: true,
  });
});

test.each([-5, 15])(
  'an alert at offset %i sounds in the foreground, where no adhan plays then',
  async offsetMin => {
    expect(
      (await buildPlan({ alerts: [createAlert('maghrib', { offsetMin })] }))[0]
        .isMutedInForeground,
    ).toBe(false);
  },
);

test('texts use the user’s language and digits', async () => {
  expect((await buildPlan({ settings: { language: 'fa' } }))[0].body).toContain(
    '۱۷:۳۷',
  );
});

test('five prayers take 35 notifications', async () => {
  expect(await buildPlan({ alerts: ALL_ALERTS })).toHaveLength(35);
});

test('only the last alert asks the user to open the app', async () => {
  const plan = await buildPlan();
  expect(plan.filter(({ body }) => body.includes('Open Misbah'))).toEqual([
    plan.at(-1),
  ]);
});

test('an early alert counts the minutes and uses the chime', async () => {
  expect(
    (
      await buildPlan({ alerts: [createAlert('maghrib', { offsetMin: -10 })] })
    )[0],
  ).toMatchObject({
    title: 'Maghrib in 10 minutes',
    sound: 'chime',
    fireAt: Date.parse('2027-01-14T17:27+03:00'),
  });
});

test('without a bundled clip the alert uses the chime', async () => {
  expect((await buildPlan({ hasVoices: false }))[0].sound).toBe('chime');
});

test('an Isha past its deadline is called 30 minutes before midnight', async () => {
  const plan = await buildPlan({
    city: 'london',
    now: '2027-06-21T12:00Z',
    alerts: [createAlert('isha', { offsetMin: 30 })],
  });
  expect(plan.find(({ prayer }) => prayer === 'isha')).toMatchObject({
    title: 'Pray Isha before 23:11',
    fireAt: Date.parse('2027-06-21T22:41+01:00'),
  });
});

test('muting drops that day’s alerts only', async () => {
  expect(
    (await buildPlan({ settings: { mutedDate: '2027-01-14' } }))[0].id,
  ).toBe('prayer:2027-01-15:fajr');
});

test('an Eid reminder says that its date is subject to moon sighting', async () => {
  const plan = await buildPlan({
    reminders: [createReminder('eid', { eventId: 'eid-al-fitr' })],
  });
  expect(plan.find(({ reminderId }) => reminderId).body).toContain(
    'expected, subject to moon sighting',
  );
});

test.each([
  ['is off', { enabled: false }],
  ['names a removed event', { eventId: 'removed' }],
])('a reminder that %s is not planned', async (_name, overrides) => {
  expect(
    (
      await buildPlan({ reminders: [createReminder('first', overrides)] })
    ).filter(({ reminderId }) => reminderId),
  ).toEqual([]);
});

describe('with 100 reminders', () => {
  const listings = loadEventListings();
  const reminders = Array.from({ length: 100 }, (_, index) =>
    createReminder(`r${index}`, {
      eventId: listings[index % listings.length].id,
    }),
  );

  test('the total is the cap of 64', async () => {
    expect(await buildPlan({ alerts: ALL_ALERTS, reminders })).toHaveLength(64);
  });

  test('the nearest are kept', async () => {
    const listReminderIds = plan =>
      plan.filter(({ reminderId }) => reminderId).map(({ id }) => id);
    const withoutAlerts = await buildPlan({
      alerts: PRAYERS.map(prayer => createAlert(prayer, { enabled: false })),
      reminders,
    });
    expect(
      listReminderIds(await buildPlan({ alerts: ALL_ALERTS, reminders })),
    ).toEqual(listReminderIds(withoutAlerts).slice(0, 29));
  });
});
