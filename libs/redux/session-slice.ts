import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { TranslationKey } from '../localization';
import type { LocationFailure, NotifierStatus } from '../platform';

/** State that lasts until the process ends. */
export interface Session {
  storageStatus: 'loading' | 'ready' | 'failed';
  notifierStatus: NotifierStatus;
  isLocating: boolean;
  locationFailure?: LocationFailure;
  /** A failure that has yet to be shown. */
  errorKey?: TranslationKey;
}

const initialState: Session = {
  storageStatus: 'loading',
  notifierStatus: {
    permission: 'granted',
    isExactAlarmMissing: false,
    isBatteryOptimized: false,
  },
  isLocating: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionChanged: (state, { payload }: PayloadAction<Partial<Session>>) => ({
      ...state,
      ...payload,
    }),
    sessionReset: () => initialState,
  },
});

export const { sessionChanged, sessionReset } = sessionSlice.actions;
