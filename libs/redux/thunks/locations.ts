import { findNearestCity, type City } from '../../core/cities';
import { calculateDistanceKm, type Position } from '../../core/geo';
import { isKnownTimeZone } from '../../core/time-zone';
import {
  DEVICE_LOCATION_ID,
  type SavedLocation,
  type Settings,
} from '../../database';
import type { Device, PositionResult } from '../../platform';
import { selectActiveLocation } from '../selectors';
import { sessionChanged } from '../session-slice';
import type { AppThunk } from '../types';
import { readTables, writeTable, writeUserData } from './write';

const TRAVEL_DISTANCE_KM = 25;

function activateLocation(
  location: Omit<SavedLocation, 'updatedAt'>,
  locationMode: Settings['locationMode'],
): AppThunk<boolean> {
  return writeUserData(async ({ storage, services }, { userData }) => {
    const settings = {
      ...userData.settings,
      locationMode,
      activeLocationId: location.id,
    };
    await storage.locations.save({
      ...location,
      updatedAt: services.clock.getNow(),
    });
    await storage.settings.save(settings);
    return { settings, ...(await readTables(storage, ['locations'])) };
  });
}

function buildDeviceLocation(
  position: Position & { elevationM: number },
  device: Device,
): Omit<SavedLocation, 'updatedAt'> {
  const city = findNearestCity(position);
  const timeZone = device.getTimeZone();
  return {
    ...city,
    id: DEVICE_LOCATION_ID,
    latitude: position.latitude,
    longitude: position.longitude,
    elevationM: position.elevationM,
    // Some phones report a bare offset such as "GMT+03:00".
    timeZone: isKnownTimeZone(timeZone) ? timeZone : city.timeZone,
  };
}

function readPosition(options: {
  canPrompt: boolean;
}): AppThunk<PositionResult> {
  return async (dispatch, _getState, { services }) => {
    dispatch(sessionChanged({ isLocating: true }));
    const result = await services.locationSource.getCurrentPosition(options);
    dispatch(
      sessionChanged({
        isLocating: false,
        locationFailure: result.status === 'found' ? undefined : result.status,
      }),
    );
    return result;
  };
}

/** Saves `city` and switches to manual mode. */
export function chooseCity(city: City): AppThunk<boolean> {
  return activateLocation({ ...city, elevationM: 0 }, 'manual');
}

/** Switches to automatic mode, asking for the permission if needed. Resolves to false if no position was found. */
export function enableAutomaticLocation(): AppThunk<boolean> {
  return async (dispatch, getState, { services }) => {
    const locationBefore = selectActiveLocation(getState());
    const result = await dispatch(readPosition({ canPrompt: true }));
    // The user can choose a city while the fix is pending, and that choice stands.
    if (
      result.status !== 'found' ||
      selectActiveLocation(getState())?.id !== locationBefore?.id
    ) {
      return false;
    }
    return dispatch(
      activateLocation(buildDeviceLocation(result, services.device), 'auto'),
    );
  };
}

/** Opens the system's settings, and tries automatic mode again when the user returns. */
export function retryAfterLocationSettings(
  failure: 'blocked' | 'servicesOff',
): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const unsubscribe = services.appState.subscribe(isActive => {
      if (isActive) {
        unsubscribe();
        dispatch(enableAutomaticLocation());
      }
    });
    await services.locationSource.openLocationSettings(failure);
  };
}

/** In automatic mode, follows a move of more than 25 km or a change of zone. */
export function refreshDeviceLocation(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const isAutomatic = (): boolean =>
      getState().userData.settings.locationMode === 'auto';
    if (!isAutomatic() || getState().session.isLocating) {
      return;
    }
    const result = await dispatch(readPosition({ canPrompt: false }));
    const saved = selectActiveLocation(getState());
    if (!saved || !isAutomatic()) {
      return;
    }
    const timeZone = services.device.getTimeZone();
    const hasZoneChanged =
      isKnownTimeZone(timeZone) && timeZone !== saved.timeZone;
    if (result.status !== 'found') {
      // Indoor timeouts are routine. One matters only if the new zone shows that the user has travelled.
      if (result.status === 'timeout' && !hasZoneChanged) {
        dispatch(sessionChanged({ locationFailure: undefined }));
      }
      return;
    }
    if (
      hasZoneChanged ||
      calculateDistanceKm(saved, result) > TRAVEL_DISTANCE_KM
    ) {
      await dispatch(
        activateLocation(buildDeviceLocation(result, services.device), 'auto'),
      );
    }
  };
}

export function removeLocation(locationId: string): AppThunk<boolean> {
  return writeTable('locations', repository => repository.remove(locationId));
}

export function restoreLocation(location: SavedLocation): AppThunk<boolean> {
  return writeTable('locations', repository => repository.save(location));
}
