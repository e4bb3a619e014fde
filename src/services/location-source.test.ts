import { Linking, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
} from 'react-native-permissions';
import { locationSource } from './location-source';

jest.mock('react-native-geolocation-service', () => ({
  getCurrentPosition: jest.fn(),
  requestAuthorization: jest.fn(),
}));
jest.mock('react-native-permissions', () => ({
  PERMISSIONS: {
    IOS: { LOCATION_WHEN_IN_USE: 'whenInUse' },
    ANDROID: { ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse' },
  },
  checkMultiple: jest.fn(),
  requestMultiple: jest.fn(),
  openSettings: jest.fn(),
}));

const { getCurrentPosition, openLocationSettings } = locationSource;
const geolocation = jest.mocked(Geolocation);
const isAndroid = Platform.OS === 'android';
const describeAndroid = isAndroid ? describe : describe.skip;
const describeIos = isAndroid ? describe.skip : describe;

const setCheckedStatuses = (...statuses: string[]) =>
  jest.mocked(checkMultiple).mockResolvedValue({ ...statuses } as never);
const setRequestedStatuses = (...statuses: string[]) =>
  jest.mocked(requestMultiple).mockResolvedValue({ ...statuses } as never);
const setErrorCode = (code: number) =>
  geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError?.({ code, message: '' }),
  );
const getStatus = async (canPrompt = true) =>
  (await getCurrentPosition({ canPrompt })).status;

beforeEach(() => {
  jest.clearAllMocks();
  setCheckedStatuses('granted');
  geolocation.requestAuthorization.mockResolvedValue('denied');
  geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({
      coords: { latitude: 0, longitude: 44, altitude: null },
    } as never),
  );
});

test('returns the position, with elevation 0 when it is unknown', async () => {
  expect(await getCurrentPosition({ canPrompt: false })).toEqual({
    status: 'found',
    latitude: 0,
    longitude: 44,
    elevationM: 0,
  });
});

test('requests a fix with a finite timeout and age, without Play services', async () => {
  await getStatus();
  expect(geolocation.getCurrentPosition.mock.calls[0][2]).toEqual({
    accuracy: { android: 'high', ios: 'hundredMeters' },
    forceLocationManager: true,
    maximumAge: 600_000,
    timeout: 15_000,
  });
});

test('does not prompt unless canPrompt is true', async () => {
  setCheckedStatuses('denied');
  expect(await getStatus(false)).toBe('denied');
  expect(requestMultiple).not.toHaveBeenCalled();
});

test.each([
  ['granted', 'found'],
  ['denied', 'denied'],
  ['blocked', 'blocked'],
])('maps the prompt result %s to %s', async (promptResult, expectedStatus) => {
  setCheckedStatuses('denied');
  setRequestedStatuses(promptResult);
  expect(await getStatus()).toBe(expectedStatus);
  expect(requestMultiple).toHaveBeenCalledWith(
    isAndroid ? ['fine', 'coarse'] : ['whenInUse'],
  );
});

test.each([
  [1, 'denied'],
  [2, isAndroid ? 'servicesOff' : 'timeout'],
  [3, 'timeout'],
  [-1, 'timeout'],
])('maps error code %i to %s', async (code, expectedStatus) => {
  setErrorCode(code);
  expect(await getStatus()).toBe(expectedStatus);
});

test('resolves when the permission request rejects', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  setCheckedStatuses('denied');
  jest
    .mocked(requestMultiple)
    .mockRejectedValue(new Error('E_INVALID_ACTIVITY'));
  expect(await getStatus()).toBe('timeout');
});

test("opens the app's settings for a blocked permission", async () => {
  await openLocationSettings('blocked');
  expect(openSettings).toHaveBeenCalledWith('application');
});

describeAndroid('on Android', () => {
  test('accepts approximate location without a prompt', async () => {
    setCheckedStatuses('denied', 'granted');
    expect(await getStatus()).toBe('found');
    expect(requestMultiple).not.toHaveBeenCalled();
  });

  test('tries the network provider after a GPS timeout', async () => {
    setErrorCode(3);
    await getStatus();
    expect(
      geolocation.getCurrentPosition.mock.calls.map(
        call => call[2]?.accuracy?.android,
      ),
    ).toEqual(['high', 'balanced']);
  });

  test('opens the system location settings when services are off', async () => {
    const sendIntent = jest.spyOn(Linking, 'sendIntent').mockResolvedValue();
    await openLocationSettings('servicesOff');
    expect(sendIntent).toHaveBeenCalledWith(
      'android.settings.LOCATION_SOURCE_SETTINGS',
    );
  });
});

describeIos('on iOS', () => {
  test('distinguishes disabled Location Services from a blocked permission', async () => {
    setCheckedStatuses('blocked');
    geolocation.requestAuthorization.mockResolvedValue('disabled');
    expect(await getStatus()).toBe('servicesOff');
  });
});
