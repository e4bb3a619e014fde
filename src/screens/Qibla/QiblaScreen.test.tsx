import { screen } from '@testing-library/react-native';
import { PLACES } from '../../../dev/fakes/phone-state';
import { calculateDeclination } from '../../../libs/core/qibla';
import {
  pressControls,
  renderApp,
  updatePhone,
} from '../../../test/render-app';

async function openQibla(options) {
  const services = await renderApp(options);
  await pressControls('Qibla');
  return services;
}

async function countVibrations(trueHeadings) {
  const services = await openQibla({ city: 'darEsSalaam' });
  const declination = calculateDeclination(
    PLACES.darEsSalaam,
    services.clock.getNow(),
  );
  for (const trueHeading of trueHeadings) {
    await updatePhone(services, { heading: (trueHeading - declination) % 360 });
  }
  return services.phone.getState().hapticEffects.length;
}

test.each([
  [3, 'Aligned'],
  [18, 'Turn left 15°'],
])('in Seattle, magnetic %i° reads "%s"', async (heading, expectedText) => {
  await openQibla({ city: 'seattle', heading });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('jitter around north vibrates once', async () => {
  expect(await countVibrations([359, 0, 2, 6, 1])).toBe(1);
});

test('leaving the Qibla and returning vibrates again', async () => {
  expect(await countVibrations([1, 9, 1])).toBe(2);
});

test('low accuracy asks for calibration in place of "Aligned"', async () => {
  await openQibla({ city: 'seattle', heading: 3, accuracy: 'low' });
  expect(screen.getByText('Calibrate the compass')).toBeOnTheScreen();
  expect(screen.queryByText('Aligned')).toBeNull();
});

test('without a sensor the bearing is given as text', async () => {
  await openQibla({ city: 'london', hasCompass: false });
  expect(await screen.findByText('119° from north')).toBeOnTheScreen();
});

test('the distance follows the units setting', async () => {
  await openQibla({ city: 'london', settings: { units: 'mi' } });
  expect(screen.getByText('2,979 mi')).toBeOnTheScreen();
});

test('at the Ka‘bah it says so', async () => {
  await openQibla({ city: 'kaaba' });
  expect(screen.getByText('You are at the Ka‘bah')).toBeOnTheScreen();
});

test.each([
  ['on another tab', () => pressControls('More')],
  ['in the background', services => updatePhone(services, { isActive: false })],
])('the sensor stops %s', async (_name, leave) => {
  const services = await openQibla();
  expect(services.phone.getState().compassListenerCount).toBe(1);
  await leave(services);
  expect(services.phone.getState().compassListenerCount).toBe(0);
});
