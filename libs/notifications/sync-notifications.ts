import { Mutex } from 'async-mutex';
import { HOUR_MS } from '../core/dates';
import {
  buildNotificationPlan,
  type PlannedNotification,
} from '../core/notification-plan';
import { createStorage, isErasePending, migrateDatabase } from '../database';
import type { Notifier, Services } from '../platform';
import { readPlanInput } from './plan-input';
import { TEST_ALERT_ID } from './test-alert';

/** An inexact Android alarm can be this late. Until then, a due notification is left to arrive. */
const DELIVERY_GRACE_MS = HOUR_MS;

/** Held by a sync, and by whatever migrates or erases the database under it. */
export const syncMutex = new Mutex();

async function cancelStaleNotifications(
  notifier: Notifier,
  plan: PlannedNotification[],
  now: number,
): Promise<void> {
  const plannedTimes = new Map(plan.map(({ id, fireAt }) => [id, fireAt]));
  const stale = (await notifier.listPendingNotifications()).filter(
    ({ id, fireAt }) => {
      const isAwaitingDelivery =
        fireAt <= now && now - fireAt < DELIVERY_GRACE_MS;
      return (
        id !== TEST_ALERT_ID &&
        !isAwaitingDelivery &&
        plannedTimes.get(id) !== fireAt
      );
    },
  );
  await notifier.cancelNotifications(stale.map(({ id }) => id));
}

async function applyPlan(services: Services): Promise<void> {
  const { notifier } = services;
  const input = await readPlanInput(services);
  const { permission } = await notifier.getStatus();
  const plan =
    input && permission === 'granted' ? buildNotificationPlan(input) : [];

  // Cancelling comes first, so that a failure below leaves nothing at a wrong time.
  await cancelStaleNotifications(
    notifier,
    plan,
    input?.now ?? services.clock.getNow(),
  );
  // Unchanged notifications are scheduled again: Android drops an app's alarms on a force stop but still lists them.
  for (const notification of plan) {
    await notifier.scheduleNotification(notification);
  }

  const storage = createStorage(services);
  await storage.scheduledNotifications.replaceAll(
    plan.flatMap(({ id, prayer, fireAt }) =>
      prayer ? [{ osId: id, prayer, fireAt }] : [],
    ),
  );
  await storage.reminders.replaceOsIds(plan);
}

/** Makes the pending notifications equal to the plan. Calls run one at a time. */
export function syncNotifications(services: Services): Promise<void> {
  return syncMutex.runExclusive(async () => {
    if (!(await isErasePending(services))) {
      // After an update, a background delivery can be the first code to open the database.
      await migrateDatabase(services.database);
      await applyPlan(services);
    }
  });
}
