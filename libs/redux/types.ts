import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { Storage } from '../database';
import type { Services } from '../platform';
import type { Session } from './session-slice';
import type { UserData } from './user-data-slice';

export interface RootState {
  session: Session;
  userData: UserData;
}

export interface ThunkContext {
  services: Services;
  storage: Storage;
  /** Serializes writes, so that each reads the result of the one before. */
  writeMutex: Mutex;
  /** The ids of adhan records that could not be stored, as on a full disk. */
  unstoredAdhanRecordIds: Set<string>;
}

export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkContext,
  UnknownAction
>;
export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
