import { screen } from '@testing-library/react-native';
import { pressControls, renderApp } from '../../../test/render-app';

const listPendingIds = ({ phone }) =>
  phone.getState().pendingNotifications.map(({ id }) => id);

test('a prayer’s tile opens its alert settings', async () => {
  const services = await renderApp();
  await pressControls('Isha, ', 'Isha alert');
  expect(listPendingIds(services)).toContain('prayer:2027-01-14:isha');
});

test('denied notifications disable the toggles', async () => {
  await renderApp({ notifications: 'denied' });
  await pressControls('Prayer alerts');
  expect(screen.getByRole('switch', { name: 'Fajr alert' })).toBeDisabled();
});

test('returning from the system settings restores the alerts', async () => {
  const services = await renderApp({ notifications: 'denied' });
  await pressControls('Prayer alerts', 'Open settings');
  expect(listPendingIds(services)).toHaveLength(21);
});

test('a missing exact-alarm permission is explained', async () => {
  await renderApp({ isExactAlarmMissing: true });
  expect(screen.getByText(/several minutes late/)).toBeOnTheScreen();
});

test('muting drops today’s alerts', async () => {
  const services = await renderApp();
  await pressControls('Prayer alerts', 'Mute for today');
  expect(listPendingIds(services)[0]).toBe('prayer:2027-01-15:fajr');
});

test('a test alert survives a sync', async () => {
  const services = await renderApp();
  await pressControls('Prayer alerts', 'Send a test alert', 'Asr alert');
  expect(listPendingIds(services)[0]).toBe('test');
});
