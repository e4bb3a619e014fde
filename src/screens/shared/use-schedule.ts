import { useMemo } from 'react';
import { useCurrentMinute } from '../../../libs/components';
import {
  getScheduleStatus,
  getTimesForDate,
  type ScheduleStatus,
} from '../../../libs/core/prayer-schedule';
import type { PrayerTimes } from '../../../libs/core/prayer-times';
import { getLocalDate } from '../../../libs/core/time-zone';
import { useTimesContext } from '../../../libs/redux';

/** Today's date at the active location. */
export function useToday(): string {
  return getLocalDate(useTimesContext().timeZone, useCurrentMinute());
}

export function usePrayerTimes(date: string): PrayerTimes {
  const context = useTimesContext();
  return useMemo(() => getTimesForDate(context, date), [context, date]);
}

export function useScheduleStatus(): ScheduleStatus {
  const context = useTimesContext();
  const now = useCurrentMinute();
  return useMemo(() => getScheduleStatus(context, now), [context, now]);
}
