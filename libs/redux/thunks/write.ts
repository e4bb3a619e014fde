import { sessionChanged } from '../session-slice';
import type { AppThunk, RootState, ThunkContext } from '../types';
import {
  userDataLoaded,
  type TableName,
  type UserData,
} from '../user-data-slice';
import type { Storage } from '../../database';

export async function readTables(
  storage: Storage,
  tableNames: readonly TableName[],
): Promise<Partial<UserData>> {
  return Object.fromEntries(
    await Promise.all(
      tableNames.map(async name => [name, await storage[name].listAll()]),
    ),
  );
}

/**
 * Runs `write` after all earlier writes and puts what it returns in the store.
 * On failure it reports the error, leaves the store unchanged and resolves to false.
 */
export function writeUserData(
  write: (
    context: ThunkContext,
    state: RootState,
  ) => Promise<Partial<UserData>>,
): AppThunk<boolean> {
  return (dispatch, getState, context) =>
    context.writeMutex.runExclusive(async () => {
      // A screen that closes during an erase must not write its data back.
      if (getState().session.storageStatus !== 'ready') {
        return false;
      }
      try {
        dispatch(userDataLoaded(await write(context, getState())));
        return true;
      } catch {
        dispatch(sessionChanged({ errorKey: 'errors.saveFailed' }));
        return false;
      }
    });
}

/** Like `writeUserData`, for a write to one table, which is then read back. */
export function writeTable<Name extends TableName>(
  tableName: Name,
  write: (
    repository: Storage[Name],
    state: RootState,
    now: number,
  ) => Promise<void>,
): AppThunk<boolean> {
  return writeUserData(async ({ storage, services }, state) => {
    await write(storage[tableName], state, services.clock.getNow());
    return readTables(storage, [tableName]);
  });
}
