import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/create-test-services';
import {
  mountApp,
  pressControls,
  renderApp,
  reopenApp,
  updatePhone,
} from '../../../test/render-app';

test('the next prayer is marked by a label', async () => {
  await renderApp();
  expect(screen.getByLabelText(/^Maghrib · Next, 17:37/)).toBeOnTheScreen();
});

test('body text follows the OS font scale', async () => {
  await renderApp({ fontScale: 2 });
  expect(screen.getByText(/^Dhuhr and Asr end/)).toHaveStyle({ fontSize: 26 });
});

test('the current deadline is named', async () => {
  await renderApp();
  expect(screen.getByText('Dhuhr and Asr end at 17:19')).toBeOnTheScreen();
});

test('a phone in another zone sees the location’s date and zone', async () => {
  await renderApp({ place: 'london', now: '2024-03-20T22:30Z' });
  expect(screen.getByText('Thursday 21 March 2024')).toBeOnTheScreen();
  expect(screen.getByText(/Asia\/Baghdad/)).toBeOnTheScreen();
});

test('the day switch has a way back to today', async () => {
  await renderApp();
  await pressControls('Next day');
  expect(screen.getByText('6 Sha‘ban 1448')).toBeOnTheScreen();
  await pressControls('Back to today');
  expect(screen.getByText('5 Sha‘ban 1448')).toBeOnTheScreen();
});

test('the date moves on at midnight', async () => {
  const services = await renderApp({ now: '2027-01-14T23:59:59+03:00' });
  await updatePhone(services, { now: '2027-01-15T00:00:00+03:00' });
  expect(await screen.findByText('Friday 15 January 2027')).toBeOnTheScreen();
});

test('resuming on a later day shows that day', async () => {
  const services = await renderApp();
  await pressControls('Previous day');
  await reopenApp(services, { now: '2027-01-20T09:00+03:00' });
  expect(screen.getByText('Wednesday 20 January 2027')).toBeOnTheScreen();
});

test('after Maghrib it is the eve of the next Hijri day', async () => {
  await renderApp({ now: '2027-01-14T20:00+03:00' });
  expect(screen.getByText('Eve of 6 Sha‘ban')).toBeOnTheScreen();
});

test('Persian shows the Solar Hijri date', async () => {
  await renderApp({ settings: { language: 'fa' } });
  expect(screen.getByText(/۲۴ دی ۱۴۰۵/)).toBeOnTheScreen();
});

test('an Isha past its deadline says when to pray', async () => {
  await renderApp({ city: 'london', now: '2027-06-21T15:00Z' });
  expect(
    screen.getByLabelText(/^Isha, 00:05, Pray before 23:11/),
  ).toBeOnTheScreen();
});

test('an adjusted time explains itself on tap', async () => {
  await renderApp({ city: 'london', now: '2027-06-21T15:00Z' });
  await pressControls('Fajr, 01:03, adjusted');
  expect(
    screen.getByText(/based on the middle of the night/),
  ).toBeOnTheScreen();
});

test.each([
  ['2027-02-05', false],
  ['2027-02-06', true],
])('on %s the iftar card shows: %s', async (date, isExpected) => {
  await renderApp({ now: `${date}T09:00+03:00` });
  expect(screen.queryByText('Iftar') !== null).toBe(isExpected);
});

test('choosing the day on which Ramadan begins sets the offset', async () => {
  await renderApp({ now: '2027-02-08T09:00+03:00' });
  await pressControls('Tue 9 Feb');
  expect(screen.getByText('29 Sha‘ban 1448')).toBeOnTheScreen();
});

test('Eid is expected, subject to moon sighting', async () => {
  await renderApp({ now: '2027-03-09T09:00+03:00' });
  expect(
    screen.getByLabelText(/^Eid al-Fitr.*expected, subject to moon sighting/),
  ).toBeOnTheScreen();
});

test('on the calculated 1 Shawwal the fasting card says that Eid is only expected', async () => {
  await renderApp({ now: '2027-03-10T09:00+03:00' });
  expect(
    screen.getByText('Eid al-Fitr · expected, subject to moon sighting'),
  ).toBeOnTheScreen();
});

test('Home does not wait for the GPS', async () => {
  const services = await createTestServices({
    settings: { locationMode: 'auto' },
  });
  services.locationSource.getCurrentPosition = () =>
    new Promise(() => undefined);
  await mountApp(services);
  expect(screen.getByText('Next prayer')).toBeOnTheScreen();
});

test('the timetable has imsak in every month', async () => {
  await renderApp();
  await pressControls('Monthly timetable');
  expect(screen.getAllByText(/^05:[34]\d$/).length).toBeGreaterThanOrEqual(29);
});
