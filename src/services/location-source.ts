import { Linking, Platform } from 'react-native';
import Geolocation, { type GeoError } from 'react-native-geolocation-service';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
} from 'react-native-permissions';
import type {
  LocationFailure,
  LocationSource,
  PositionResult,
} from '../../libs/platform';
import { runPermissionPrompt } from './app-state';

const TIMEOUT_MS = 15_000;
const MAXIMUM_AGE_MS = 10 * 60_000;
const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

/** On Android, approximate location alone is sufficient. */
const LOCATION_PERMISSIONS =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];

async function findPermissionFailure(
  canPrompt: boolean,
): Promise<LocationFailure | undefined> {
  let statuses = Object.values(await checkMultiple(LOCATION_PERMISSIONS));
  if (canPrompt && statuses.every(status => status === 'denied')) {
    statuses = Object.values(
      await runPermissionPrompt(() => requestMultiple(LOCATION_PERMISSIONS)),
    );
  }
  if (statuses.includes('granted')) {
    return undefined;
  }
  if (statuses.includes('denied')) {
    return 'denied';
  }
  // iOS reports `blocked` when Location Services are off. The status is determined, so this shows no prompt.
  if (
    Platform.OS === 'ios' &&
    (await Geolocation.requestAuthorization('whenInUse')) === 'disabled'
  ) {
    return 'servicesOff';
  }
  return 'blocked';
}

function toLocationFailure({ code }: GeoError): LocationFailure {
  if (code === PERMISSION_DENIED) {
    return 'denied';
  }
  // On Android this code means that no provider is enabled; on iOS, that there is no fix yet.
  return code === POSITION_UNAVAILABLE && Platform.OS === 'android'
    ? 'servicesOff'
    : 'timeout';
}

function readPosition(
  androidAccuracy: 'high' | 'balanced',
): Promise<PositionResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: 'found',
          latitude: coords.latitude,
          longitude: coords.longitude,
          elevationM: coords.altitude ?? 0,
        }),
      error => resolve({ status: toLocationFailure(error) }),
      {
        accuracy: { android: androidAccuracy, ios: 'hundredMeters' },
        forceLocationManager: true,
        maximumAge: MAXIMUM_AGE_MS,
        timeout: TIMEOUT_MS,
      },
    );
  });
}

export const locationSource: LocationSource = {
  async getCurrentPosition({ canPrompt }) {
    try {
      const failure = await findPermissionFailure(canPrompt);
      if (failure) {
        return { status: failure };
      }
      const result = await readPosition('high');
      // Android uses one provider per request: GPS works offline, the network provider indoors.
      const shouldRetry =
        result.status === 'timeout' && Platform.OS === 'android';
      return shouldRetry ? await readPosition('balanced') : result;
    } catch (error) {
      // The permission request rejects without a foreground activity. `timeout` offers a retry.
      console.warn(error);
      return { status: 'timeout' };
    }
  },

  openLocationSettings: failure =>
    failure === 'servicesOff' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings('application'),
};
