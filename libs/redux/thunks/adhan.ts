import { DAY_MS } from '../../core/dates';
import {
  isAdhanAlertExpired,
  listPrayersInAutoplayWindow,
  type PrayerOccurrence,
} from '../../core/prayer-schedule';
import {
  selectPrayerAlert,
  selectPrayerAlerts,
  selectTimesContext,
} from '../selectors';
import type { AppThunk } from '../types';

const RECORD_LIFETIME_MS = 3 * DAY_MS;

/** Stores the record, and resolves to false if it already existed. */
function claimRecord(
  kind: 'played' | 'tapped',
  { date, prayer }: PrayerOccurrence,
): AppThunk<boolean> {
  return (
    _dispatch,
    _getState,
    { services, storage, writeMutex, unstoredAdhanRecordIds },
  ) =>
    writeMutex.runExclusive(async () => {
      const id = `${kind}:${date}:${prayer}`;
      const now = services.clock.getNow();
      const records = await storage.adhanRecords.listAll();
      if (
        unstoredAdhanRecordIds.has(id) ||
        records.some(record => record.id === id)
      ) {
        return false;
      }
      const recentRecords = records.filter(
        ({ createdAt }) => now - createdAt < RECORD_LIFETIME_MS,
      );
      // A full disk must neither silence the adhan nor repeat it, so the claim is then kept in memory.
      await storage.adhanRecords
        .replaceAll([...recentRecords, { id, createdAt: now }])
        .catch(() => unstoredAdhanRecordIds.add(id));
      return true;
    });
}

export function markAdhanPlayed(
  occurrence: PrayerOccurrence,
): AppThunk<boolean> {
  return claimRecord('played', occurrence);
}

/** Resolves to the prayer whose adhan should start by itself now, and marks it as played. */
export function claimAutomaticAdhan(): AppThunk<PrayerOccurrence | undefined> {
  return async (dispatch, getState, { services }) => {
    // A tap plays in silent mode too, so one that has just opened the app goes first.
    await services.notifier.waitForLaunchTap();
    const state = getState();
    const timesContext = selectTimesContext(state);
    const adhanPrayers = selectPrayerAlerts(state)
      .filter(alert => alert.enabled && alert.sound === 'adhan')
      .map(alert => alert.prayer);
    const due =
      timesContext &&
      listPrayersInAutoplayWindow(timesContext, services.clock.getNow()).find(
        ({ prayer, date }) =>
          adhanPrayers.includes(prayer) &&
          date !== state.userData.settings.mutedDate,
      );
    return due && (await dispatch(markAdhanPlayed(due))) ? due : undefined;
  };
}

export function claimAdhanTap(
  occurrence: PrayerOccurrence,
): AppThunk<'play' | 'duplicate' | 'expired'> {
  return async (dispatch, getState, { services }) => {
    const timesContext = selectTimesContext(getState());
    const { offsetMin } = selectPrayerAlert(getState(), occurrence.prayer);
    if (
      !timesContext ||
      isAdhanAlertExpired(
        timesContext,
        occurrence,
        services.clock.getNow(),
        offsetMin,
      )
    ) {
      return 'expired';
    }
    return (await dispatch(claimRecord('tapped', occurrence)))
      ? 'play'
      : 'duplicate';
  };
}
