import { createSelector } from '@reduxjs/toolkit';
import {
  getRemainingCount,
  WORSHIP_KINDS,
  type MissedWorship,
} from '../core/missed-worship';
import { withDefaultAlerts, type PrayerAlert } from '../core/notification-plan';
import { PRAYERS, type Prayer } from '../core/prayer-times';
import {
  createTasbihCounter,
  type TasbihCounter,
  type TasbihMode,
} from '../core/tasbih';
import {
  createTimesContext,
  findActiveLocation,
  type QuizResult,
  type SavedLocation,
} from '../database';
import type { RootState } from './types';

/** Countries whose published timetables use other angles than the default. */
const METHOD_PROMPT_COUNTRY_CODES = ['IR', 'IQ'];

export function selectActiveLocation({
  userData,
}: RootState): SavedLocation | undefined {
  return findActiveLocation(
    userData.locations,
    userData.settings.activeLocationId,
  );
}

export const selectTimesContext = createSelector(
  [
    selectActiveLocation,
    (state: RootState) => state.userData.settings.methodId,
    (state: RootState) => state.userData.settings.corrections,
  ],
  (location, methodId, corrections) =>
    location && createTimesContext(location, { methodId, corrections }),
);

export function selectIsSetUp(state: RootState): boolean {
  return (
    state.userData.settings.hasCompletedFirstRun &&
    selectActiveLocation(state) !== undefined
  );
}

export function selectIsMethodPromptDue(state: RootState): boolean {
  const countryCode = selectActiveLocation(state)?.countryCode ?? '';
  return (
    METHOD_PROMPT_COUNTRY_CODES.includes(countryCode) &&
    !state.userData.settings.methodPromptCountryCodes.includes(countryCode)
  );
}

export function selectCanNotify({ session }: RootState): boolean {
  return session.notifierStatus.permission === 'granted';
}

export const selectPrayerAlerts = createSelector(
  [(state: RootState) => state.userData.prayerAlerts],
  withDefaultAlerts,
);

export function selectPrayerAlert(
  state: RootState,
  prayer: Prayer,
): PrayerAlert {
  return selectPrayerAlerts(state)[PRAYERS.indexOf(prayer)];
}

export const selectMissedWorship = createSelector(
  [(state: RootState) => state.userData.missedWorship],
  (stored): MissedWorship[] =>
    WORSHIP_KINDS.map(
      kind =>
        stored.find(entry => entry.kind === kind) ?? {
          kind,
          missedCount: 0,
          madeUpCount: 0,
        },
    ),
);

export function selectRemainingWorshipCount({ userData }: RootState): number {
  return userData.missedWorship.reduce(
    (sum, entry) => sum + getRemainingCount(entry),
    0,
  );
}

export const selectTasbihCounter = createSelector(
  [
    (state: RootState) => state.userData.tasbihCounters,
    (_state: RootState, mode: TasbihMode) => mode,
  ],
  (stored, mode): TasbihCounter =>
    stored.find(counter => counter.mode === mode) ?? createTasbihCounter(mode),
);

export function selectQuizResult(
  { userData }: RootState,
  chapterId: string,
): QuizResult | undefined {
  return userData.quizResults.find(result => result.chapterId === chapterId);
}
