import fc from 'fast-check';
import { PLACES } from '../../dev/fakes/phone-state';
import { seedActivity } from '../../dev/fakes/sample-data';
import {
  createTestServices,
  startStore,
  waitForSync,
} from '../../test/create-test-services';
import { findNearestCity } from '../core/cities';
import { addDays } from '../core/dates';
import { LANGUAGES } from '../core/language';
import { ALERT_SOUNDS, buildNotificationPlan } from '../core/notification-plan';
import { METHOD_IDS, PRAYERS } from '../core/prayer-times';
import { createStorage } from '../database';
import {
  chooseCity,
  deleteReminder,
  savePrayerAlert,
  saveReminder,
  updateSettings,
} from '../redux';
import { readPlanInput, syncNotifications } from '.';

const listPending = services => services.phone.getState().pendingNotifications;
const sortById = notifications =>
  [...notifications].sort((first, second) => first.id.localeCompare(second.id));

async function expectPendingToEqualPlan(services) {
  expect(sortById(listPending(services))).toEqual(
    sortById(buildNotificationPlan(await readPlanInput(services))),
  );
}

async function changeMethod(services, methodId) {
  const { settings } = createStorage(services);
  await settings.save({ ...(await settings.load()), methodId });
}

test('concurrent calls leave the latest plan', async () => {
  const services = await createTestServices();
  await Promise.all([
    syncNotifications(services),
    changeMethod(services, 'tehran').then(() => syncNotifications(services)),
  ]);
  await expectPendingToEqualPlan(services);
});

test('a failure part-way leaves no alert at an outdated time', async () => {
  const services = await createTestServices();
  await syncNotifications(services);
  await changeMethod(services, 'tehran');
  jest
    .spyOn(services.notifier, 'scheduleNotification')
    .mockRejectedValueOnce(new Error('alarm service failed'));
  await expect(syncNotifications(services)).rejects.toThrow(
    'alarm service failed',
  );
  expect(new Set(listPending(services).map(({ prayer }) => prayer))).toEqual(
    new Set(['dhuhr']),
  );
});

test('an alert that is due but late is left to arrive', async () => {
  const services = await createTestServices();
  await syncNotifications(services);
  services.phone.update({ now: '2027-01-14T17:38+03:00' });
  await syncNotifications(services);
  expect(listPending(services)[0].id).toBe('prayer:2027-01-14:maghrib');
});

test('nothing is scheduled before First run is complete', async () => {
  const services = await createTestServices({
    settings: { hasCompletedFirstRun: false },
  });
  await syncNotifications(services);
  expect(listPending(services)).toEqual([]);
});

test('the scheduled prayer alerts are recorded', async () => {
  const services = await createTestServices();
  await syncNotifications(services);
  expect(
    await createStorage(services).scheduledNotifications.listAll(),
  ).toHaveLength(21);
});

test('a reminder records its notification ids', async () => {
  const services = await createTestServices();
  await seedActivity(services);
  await syncNotifications(services);
  expect((await createStorage(services).reminders.listAll())[0].osIds[0]).toBe(
    'reminder:first:2027-06-15',
  );
});

test('any sequence of changes leaves the pending list equal to the plan', async () => {
  const settingsChange = fc.record(
    {
      language: fc.constantFrom(...LANGUAGES),
      methodId: fc.constantFrom(...METHOD_IDS),
      corrections: fc.record(
        { fajr: fc.integer({ min: -30, max: 30 }) },
        { noNullPrototype: true },
      ),
      hijriOffset: fc.integer({ min: -2, max: 2 }),
      hourCycle: fc.constantFrom(12, 24),
      digits: fc.constantFrom('latin', 'local'),
      adhanVoiceId: fc.constantFrom('najaf', 'karbala'),
      mutedDate: fc.constantFrom(null, '2027-01-14'),
    },
    { requiredKeys: [] },
  );
  const alert = fc.record({
    prayer: fc.constantFrom(...PRAYERS),
    enabled: fc.boolean(),
    sound: fc.constantFrom(...ALERT_SOUNDS),
    offsetMin: fc.integer({ min: -30, max: 30 }),
  });
  const reminderId = fc.constantFrom('ashura', 'qadr-23', 'mahdi-birth');
  const action = fc.oneof(
    settingsChange.map(changes => updateSettings(changes)),
    alert.map(value => savePrayerAlert(value)),
    fc
      .constantFrom(...Object.values(PLACES))
      .map(place => chooseCity(findNearestCity(place))),
    reminderId.map(id =>
      saveReminder({
        id,
        eventId: id,
        textId: null,
        leadDays: 1,
        time: '20:00',
        enabled: true,
        osIds: [],
        createdAt: 1,
      }),
    ),
    reminderId.map(id => deleteReminder(id)),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(action, { minLength: 1, maxLength: 8 }),
      async actions => {
        const services = await createTestServices();
        const store = await startStore(services);
        await Promise.all(actions.map(thunk => store.dispatch(thunk)));
        await waitForSync();
        await expectPendingToEqualPlan(services);
      },
    ),
    { seed: 64, numRuns: 60 },
  );
});

test.each(['karbala', 'london', 'tromso'])(
  'a year in %s delivers each alert once without the app being opened',
  async city => {
    const services = await createTestServices({
      city,
      now: '2026-12-31T12:00Z',
    });
    await createStorage(services).prayerAlerts.save(
      ...PRAYERS.map(prayer => ({
        prayer,
        enabled: true,
        sound: 'adhan',
        offsetMin: 0,
      })),
    );
    services.notifier.setDeliveryHandler(() => syncNotifications(services));
    await syncNotifications(services);

    const deliveredIds = [];
    while (services.clock.getNow() < Date.parse('2028-01-02')) {
      services.phone.update({
        now: new Date(listPending(services)[0].fireAt).toISOString(),
      });
      deliveredIds.push(
        ...(await services.notifier.deliverDueNotifications()).map(
          ({ id }) => id,
        ),
      );
    }

    const expectedIds = Array.from({ length: 365 }, (_, index) =>
      PRAYERS.map(prayer => `prayer:${addDays('2027-01-01', index)}:${prayer}`),
    ).flat();
    expect(
      deliveredIds.filter(id => id.startsWith('prayer:2027')).sort(),
    ).toEqual(expectedIds.sort());
  },
  300_000,
);
