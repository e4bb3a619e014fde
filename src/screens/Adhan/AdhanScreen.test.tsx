import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/create-test-services';
import {
  flushUpdates,
  mountApp,
  pressControls,
  renderApp,
  reopenApp,
  restartApp,
  updatePhone,
} from '../../../test/render-app';

const MAGHRIB_TAP = {
  id: 'prayer:2027-01-14:maghrib',
  target: { kind: 'adhan', prayer: 'maghrib', date: '2027-01-14' },
};
const JUST_AFTER_MAGHRIB = '2027-01-14T17:40+03:00';
const LATE_EVENING = '2027-01-14T22:00+03:00';

const listTriggers = ({ audioPlayer }) =>
  audioPlayer.play.mock.calls.map(([request]) => request.trigger);

async function tapAlert(services) {
  act(() => services.notifier.tapNotification(MAGHRIB_TAP));
  await flushUpdates();
}

test('a tap from a cold start plays the chosen voice, hours late too', async () => {
  const services = await createTestServices({
    now: LATE_EVENING,
    settings: { adhanVoiceId: 'karbala' },
  });
  services.notifier.tapNotification(MAGHRIB_TAP);
  await mountApp(services);
  expect(
    services.audioPlayer.play.mock.calls.map(([request]) => request),
  ).toEqual([{ source: { uri: 'tone-1' }, title: 'Maghrib', trigger: 'user' }]);
});

test('a tap from a cold start within the window plays once', async () => {
  const services = await createTestServices({ now: JUST_AFTER_MAGHRIB });
  services.notifier.tapNotification(MAGHRIB_TAP);
  await mountApp(services);
  expect(listTriggers(services)).toEqual(['user']);
});

test('a tap that is delivered twice plays once', async () => {
  const services = await renderApp({ now: LATE_EVENING });
  await tapAlert(services);
  await pressControls('Stop');
  await tapAlert(services);
  expect(listTriggers(services)).toEqual(['user']);
});

test('a tap before the prayer time waits and then plays', async () => {
  const services = await renderApp({ now: '2027-01-14T17:27+03:00' });
  await tapAlert(services);
  expect([screen.getByText('0:10:00'), listTriggers(services)]).toEqual([
    expect.anything(),
    [],
  ]);
  await updatePhone(services, { now: '2027-01-14T17:37+03:00' });
  await screen.findByText('It is time for');
  await flushUpdates();
  expect(listTriggers(services)).toEqual(['user']);
});

test('a countdown that ended hours ago in the background plays nothing', async () => {
  const services = await renderApp({ now: '2027-01-14T17:27+03:00' });
  await tapAlert(services);
  await reopenApp(services, { now: LATE_EVENING });
  expect([
    listTriggers(services),
    screen.queryByLabelText('Stop') === null,
  ]).toEqual([[], true]);
});

test('the screen may sleep once the adhan has finished', async () => {
  const { audioPlayer, phone } = await renderApp({ now: JUST_AFTER_MAGHRIB });
  expect(phone.getState().keepAwakeLockCount).toBe(1);
  act(() =>
    audioPlayer.play.mock.lastCall[1]({
      state: 'finished',
      positionSec: 4,
      durationSec: 4,
    }),
  );
  expect(phone.getState().keepAwakeLockCount).toBe(0);
});

test('yesterday’s alert plays nothing', async () => {
  const services = await renderApp({ now: '2027-01-15T09:00+03:00' });
  await tapAlert(services);
  expect(listTriggers(services)).toEqual([]);
});

test('the adhan starts by itself while the app is open', async () => {
  const services = await renderApp({ now: '2027-01-14T17:36+03:00' });
  await updatePhone(services, { now: '2027-01-14T17:37+03:00' });
  await screen.findByText('It is time for');
  expect(listTriggers(services)).toEqual(['automatic']);
});

test('a restart within the window does not play it again', async () => {
  const services = await renderApp({ now: JUST_AFTER_MAGHRIB });
  await restartApp(services);
  expect(listTriggers(services)).toEqual(['automatic']);
});

test('opening the app after the window plays nothing', async () => {
  const services = await renderApp();
  await reopenApp(services, { now: '2027-01-14T17:48+03:00' });
  expect(listTriggers(services)).toEqual([]);
});

test('on a full disk, a stopped adhan does not start again within the window', async () => {
  const services = await renderApp();
  await reopenApp(services, { now: JUST_AFTER_MAGHRIB, isDiskFull: true });
  await pressControls('Stop');
  await reopenApp(services, { now: '2027-01-14T17:41+03:00' });
  expect(listTriggers(services)).toEqual(['automatic']);
});

test('a muted day plays nothing', async () => {
  expect(
    listTriggers(
      await renderApp({
        now: JUST_AFTER_MAGHRIB,
        settings: { mutedDate: '2027-01-14' },
      }),
    ),
  ).toEqual([]);
});

test('Stop ends the playback', async () => {
  const { audioPlayer } = await renderApp({ now: JUST_AFTER_MAGHRIB });
  await pressControls('Stop');
  expect(audioPlayer.stopPlayback).toHaveBeenCalled();
});

test('an audio error shows a message and the Stop button', async () => {
  const { audioPlayer } = await renderApp({ now: JUST_AFTER_MAGHRIB });
  act(() =>
    audioPlayer.play.mock.lastCall[1]({
      state: 'failed',
      positionSec: 0,
      durationSec: 0,
    }),
  );
  expect(
    screen.getByText('The recording could not be played.'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Stop')).toBeOnTheScreen();
});

test('without a recording the chime sounds and one can be added', async () => {
  const { audioPlayer, chime } = await renderApp({
    now: JUST_AFTER_MAGHRIB,
    hasVoices: false,
  });
  expect(audioPlayer.play.mock.lastCall[0].source).toBe(chime);
  expect(screen.getByLabelText('Add a recording')).toBeOnTheScreen();
});
