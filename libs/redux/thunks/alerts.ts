import type { PrayerAlert } from '../../core/notification-plan';
import { syncNotifications } from '../../notifications';
import { sessionChanged } from '../session-slice';
import type { AppThunk } from '../types';
import { writeTable } from './write';

export function savePrayerAlert(alert: PrayerAlert): AppThunk<boolean> {
  return writeTable('prayerAlerts', repository => repository.save(alert));
}

export function rescheduleNotifications(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    try {
      await syncNotifications(services);
    } catch {
      dispatch(sessionChanged({ errorKey: 'alerts.syncFailed' }));
    }
  };
}

/** The new status also makes the store reschedule every notification. */
export function refreshNotifierStatus(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(
      sessionChanged({
        notifierStatus: { ...(await services.notifier.getStatus()) },
      }),
    );
  };
}

export function requestNotificationPermission(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    await services.notifier.requestPermission();
    await dispatch(refreshNotifierStatus());
  };
}
