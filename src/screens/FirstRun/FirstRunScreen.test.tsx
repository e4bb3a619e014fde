import { act, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/create-test-services';
import {
  mountApp,
  pressControls,
  renderApp,
  typeText,
} from '../../../test/render-app';

const NEW_USER = { city: null, notifications: 'undetermined', place: 'london' };

test('the phone’s language is preselected', async () => {
  await renderApp({ ...NEW_USER, deviceLanguage: 'tr-TR' });
  expect(screen.getByRole('radio', { name: 'Türkçe' })).toBeChecked();
});

test('allowing location and notifications leads to Home with alerts pending', async () => {
  const { phone } = await renderApp(NEW_USER);
  await pressControls('Continue', 'Use my location', 'Allow notifications');
  expect(screen.getByLabelText('Change location: London')).toBeOnTheScreen();
  expect(phone.getState().pendingNotifications).toHaveLength(21);
});

test.each([
  ['denied', /no permission/],
  ['blocked', /turned off for Misbah/],
  ['servicesOff', /services are off/],
  ['timeout', /could not be found/],
])(
  'a location result of %s explains itself above the city search',
  async (location, expectedMessage) => {
    await renderApp({ ...NEW_USER, location });
    await pressControls('Continue', 'Use my location');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  },
);

test('allowing location in the system settings continues on return', async () => {
  await renderApp({ ...NEW_USER, location: 'blocked' });
  await pressControls('Continue', 'Use my location', 'Open settings');
  expect(screen.getByText('Never miss a prayer')).toBeOnTheScreen();
});

test('a city in Iran offers the methods with the current one selected', async () => {
  await renderApp(NEW_USER);
  await pressControls('Continue', 'Choose a city');
  await typeText('Search for a city', 'Qum');
  await pressControls('Qom');
  expect(
    screen.getByRole('radio', { checked: true, name: /Ja‘fari \(Qom\)/ }),
  ).toBeOnTheScreen();
});

test('coordinates in Persian digits set the location', async () => {
  await renderApp(NEW_USER);
  await pressControls('Continue', 'Choose a city', 'Enter coordinates');
  await typeText('Latitude', '۴۸٫۸۵۶');
  await typeText('Longitude', '2,352');
  await pressControls('Save', 'Not now');
  expect(screen.getByLabelText('Change location: Paris')).toBeOnTheScreen();
});

test('the back button returns to the previous step', async () => {
  const services = await createTestServices(NEW_USER);
  const interceptBackButton = jest.spyOn(
    services.device,
    'interceptBackButton',
  );
  await mountApp(services);
  await pressControls('Continue');
  act(interceptBackButton.mock.lastCall[0]);
  expect(screen.getByText('Choose your language')).toBeOnTheScreen();
});
