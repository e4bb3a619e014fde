import type { Locale } from '../localization';
import type { Services } from '../platform';

export const TEST_ALERT_ID = 'test';

const TEST_ALERT_DELAY_MS = 5_000;

/** Uses the chime, so that nobody nearby takes a test for the adhan. */
export async function scheduleTestAlert(
  services: Services,
  { t }: Locale,
): Promise<'scheduled' | 'denied'> {
  return services.notifier.scheduleNotification({
    id: TEST_ALERT_ID,
    fireAt: services.clock.getNow() + TEST_ALERT_DELAY_MS,
    title: t('notification.testTitle'),
    body: t('notification.testBody'),
    sound: 'chime',
    channelName: t('alerts.sounds.beep'),
    target: { kind: 'home' },
  });
}
