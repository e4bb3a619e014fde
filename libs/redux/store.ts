import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { shallowEqual } from 'react-redux';
import { createDefaultSettings, createStorage } from '../database';
import type { Services } from '../platform';
import { sessionSlice } from './session-slice';
import { rescheduleNotifications } from './thunks/alerts';
import type { AppDispatch, RootState, ThunkContext } from './types';
import { createEmptyUserData, userDataSlice } from './user-data-slice';

export type AppStore = Store<RootState> & { dispatch: AppDispatch };

const PLAN_SETTING_NAMES = [
  'hasCompletedFirstRun',
  'language',
  'digits',
  'hourCycle',
  'activeLocationId',
  'methodId',
  'corrections',
  'hijriOffset',
  'adhanVoiceId',
  'mutedDate',
] as const;

/** The state on which pending notifications depend. The notifier's status is replaced on each app open. */
function listPlanDependencies({ session, userData }: RootState): unknown[] {
  return [
    session.notifierStatus,
    userData.locations,
    userData.prayerAlerts,
    userData.reminders,
    userData.recordings,
    ...PLAN_SETTING_NAMES.map(name => userData.settings[name]),
  ];
}

export function createAppStore(services: Services): AppStore {
  const context: ThunkContext = {
    services,
    storage: createStorage(services),
    writeMutex: new Mutex(),
    unstoredAdhanRecordIds: new Set(),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  listeners.startListening({
    predicate: (_action, state, previousState) =>
      state.session.storageStatus === 'ready' &&
      !shallowEqual(
        listPlanDependencies(state),
        listPlanDependencies(previousState),
      ),
    effect: (_action, { dispatch }) => dispatch(rescheduleNotifications()),
  });
  return configureStore({
    reducer: { session: sessionSlice.reducer, userData: userDataSlice.reducer },
    preloadedState: {
      userData: createEmptyUserData(createDefaultSettings(services.device)),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({ thunk: { extraArgument: context } }).prepend(
        listeners.middleware,
      ),
  });
}
