import { PLACES } from '../../../dev/fakes/phone-state';
import {
  createTestServices,
  startStore,
  waitForSync,
} from '../../../test/create-test-services';
import { findNearestCity } from '../../core/cities';
import {
  chooseCity,
  enableAutomaticLocation,
  handleAppOpen,
  selectActiveLocation,
} from '..';

async function startInLondon() {
  const services = await createTestServices({ place: 'london' });
  const store = await startStore(services);
  await store.dispatch(enableAutomaticLocation());
  return {
    services,
    store,
    getLocation: () => selectActiveLocation(store.getState()),
  };
}

function moveNorth(services, degrees) {
  const position = {
    status: 'found',
    latitude: PLACES.london.latitude + degrees,
    longitude: PLACES.london.longitude,
    elevationM: 0,
  };
  jest
    .spyOn(services.locationSource, 'getCurrentPosition')
    .mockResolvedValue(position);
}

test('automatic mode takes the phone’s position and zone and the nearest city’s name', async () => {
  expect((await startInLondon()).getLocation()).toMatchObject({
    ...PLACES.london,
    name: 'London',
  });
});

test.each([
  [22, 0.2, 0],
  [28, 0.25, 0.25],
])(
  'after a move of %i km, the latitude follows only beyond 25 km',
  async (_km, degrees, expectedChange) => {
    const { services, store, getLocation } = await startInLondon();
    moveNorth(services, degrees);
    await store.dispatch(handleAppOpen());
    expect(getLocation().latitude).toBeCloseTo(
      PLACES.london.latitude + expectedChange,
    );
  },
);

test('a change of zone alone updates the location', async () => {
  const { services, store, getLocation } = await startInLondon();
  jest.spyOn(services.device, 'getTimeZone').mockReturnValue('Europe/Paris');
  await store.dispatch(handleAppOpen());
  expect(getLocation().timeZone).toBe('Europe/Paris');
});

test('a flight to Najaf reschedules the alerts', async () => {
  const { services, store } = await startInLondon();
  services.phone.update({ place: 'najaf' });
  await store.dispatch(handleAppOpen());
  await waitForSync();
  expect(
    services.phone
      .getState()
      .pendingNotifications.filter(({ body }) => !body.includes('Najaf')),
  ).toEqual([]);
});

test.each([
  ['london', undefined],
  ['najaf', 'timeout'],
])(
  'a timeout with the phone in %s reports %s',
  async (place, expectedFailure) => {
    const { services, store } = await startInLondon();
    services.phone.update({ place, location: 'timeout' });
    await store.dispatch(handleAppOpen());
    expect(store.getState().session.locationFailure).toBe(expectedFailure);
  },
);

test('manual mode never reads the position', async () => {
  const services = await createTestServices();
  const getCurrentPosition = jest.spyOn(
    services.locationSource,
    'getCurrentPosition',
  );
  await startStore(services);
  expect(getCurrentPosition).not.toHaveBeenCalled();
});

test('a city that is chosen while a fix is pending stands', async () => {
  const services = await createTestServices();
  const store = await startStore(services);
  let resolveFix;
  jest
    .spyOn(services.locationSource, 'getCurrentPosition')
    .mockReturnValue(new Promise(resolve => (resolveFix = resolve)));
  const locating = store.dispatch(enableAutomaticLocation());
  await store.dispatch(chooseCity(findNearestCity(PLACES.paris)));
  resolveFix({ status: 'found', ...PLACES.london, elevationM: 0 });
  await locating;
  expect(selectActiveLocation(store.getState()).name).toBe('Paris');
});
