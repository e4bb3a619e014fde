import { act, screen } from '@testing-library/react-native';
import {
  flushUpdates,
  pressControls,
  renderApp,
} from '../../../test/render-app';

const listReminders = ({ phone }) =>
  phone.getState().pendingNotifications.filter(({ reminderId }) => reminderId);

async function saveFirstReminder(options) {
  const services = await renderApp(options);
  await pressControls('Calendar', 'Remind me: Birth of Imam al-Mahdi', 'Save');
  return services;
}

test('"Today" returns to the current month', async () => {
  await renderApp();
  await pressControls('Calendar', 'Next month', 'Today');
  expect(screen.getByText('Sha‘ban 1448')).toBeOnTheScreen();
});

test('a night event says when it begins', async () => {
  await renderApp();
  await pressControls('Calendar', 'Next month');
  expect(
    screen.getByText(/From the evening of Thursday 25 February/),
  ).toBeOnTheScreen();
});

test('another community’s date is marked', async () => {
  await renderApp({ now: '2026-07-25T09:00Z' });
  await pressControls('Calendar');
  expect(
    screen.getByLabelText(/^Martyrdom of Imam Hasan.*Another narration/),
  ).toBeOnTheScreen();
});

test('a tap on a reminder opens its day', async () => {
  const { notifier } = await renderApp();
  act(() =>
    notifier.tapNotification({
      id: 'reminder',
      target: { kind: 'day', date: '2027-06-15' },
    }),
  );
  await flushUpdates();
  expect(screen.getByText('10 Muharram 1449')).toBeOnTheScreen();
});

test('turning a reminder off cancels its notifications', async () => {
  const services = await saveFirstReminder();
  await pressControls('Reminders', 'Birth of Imam al-Mahdi');
  expect(listReminders(services)).toEqual([]);
});

test('deleting a reminder can be undone', async () => {
  const services = await saveFirstReminder();
  const remindersBefore = listReminders(services);
  await pressControls('Reminders', 'Delete Birth', 'Undo');
  expect([listReminders(services), remindersBefore.length]).toEqual([
    remindersBefore,
    3,
  ]);
});

test('saving with notifications denied explains it', async () => {
  await saveFirstReminder({ notifications: 'denied' });
  expect(
    screen.getByText('Reminder saved, but notifications are off for Misbah.'),
  ).toBeOnTheScreen();
});

test('the Reader sets a weekly reminder that opens its text', async () => {
  const services = await renderApp();
  await pressControls('Dua Kumayl', 'Remind me every week');
  expect(screen.getByText('Thursday at Maghrib')).toBeOnTheScreen();
  await pressControls('Save');
  expect(listReminders(services)[0].target).toEqual({
    kind: 'text',
    textId: 'dua-kumayl',
  });
});
