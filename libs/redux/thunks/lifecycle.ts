import {
  createDefaultSettings,
  eraseUserData,
  isErasePending,
  migrateDatabase,
} from '../../database';
import { syncMutex } from '../../notifications';
import { sessionChanged, sessionReset } from '../session-slice';
import type { AppThunk } from '../types';
import {
  createEmptyUserData,
  TABLE_NAMES,
  userDataLoaded,
} from '../user-data-slice';
import { refreshNotifierStatus } from './alerts';
import { refreshDeviceLocation } from './locations';
import { readTables } from './write';

function openStorage({ shouldErase }: { shouldErase: boolean }): AppThunk {
  return async (dispatch, _getState, { services, storage, writeMutex }) => {
    const load = async (): Promise<void> => {
      if (shouldErase || (await isErasePending(services))) {
        await eraseUserData(services);
        dispatch(
          userDataLoaded(
            createEmptyUserData(createDefaultSettings(services.device)),
          ),
        );
      }
      // Settings come first, so that a database failure is shown in the user's language.
      dispatch(userDataLoaded({ settings: await storage.settings.load() }));
      await migrateDatabase(services.database);
      dispatch(userDataLoaded(await readTables(storage, TABLE_NAMES)));
    };
    dispatch(sessionReset());
    try {
      await writeMutex.runExclusive(() => syncMutex.runExclusive(load));
    } catch {
      dispatch(sessionChanged({ storageStatus: 'failed' }));
      return;
    }
    dispatch(sessionChanged({ storageStatus: 'ready' }));
    await dispatch(handleAppOpen());
  };
}

export function startApp(): AppThunk {
  return openStorage({ shouldErase: false });
}

export function deleteAllData(): AppThunk {
  return openStorage({ shouldErase: true });
}

/** Runs at start-up and on each return to the foreground. */
export function handleAppOpen(): AppThunk {
  return async dispatch => {
    await Promise.all([
      dispatch(refreshNotifierStatus()),
      dispatch(refreshDeviceLocation()),
    ]);
  };
}
