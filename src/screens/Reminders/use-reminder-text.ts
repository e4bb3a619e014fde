import { useCurrentMinute } from '../../../libs/components';
import {
  listReminderOccurrences,
  parseMinuteOfDay,
  type Reminder,
  type ReminderSubject,
} from '../../../libs/core/reminders';
import { getLocalDate } from '../../../libs/core/time-zone';
import { useLocale, type Locale } from '../../../libs/localization';
import { useSetting, useTimesContext } from '../../../libs/redux';

export function describeLeadDays(leadDays: number, { t }: Locale): string {
  return leadDays === 0
    ? t('reminders.sameDay')
    : t('reminders.daysBefore', { count: leadDays });
}

/** A reminder's rule and its next date, in words. */
export function useReminderText(
  reminder: Reminder,
  subject: ReminderSubject,
): { rule: string; next: string } {
  const locale = useLocale();
  const { t, formatDate, joinParts } = locale;
  const context = {
    now: useCurrentMinute(),
    timesContext: useTimesContext(),
    hijriOffset: useSetting('hijriOffset'),
  };
  const [{ fireAt, date }] = listReminderOccurrences(
    reminder,
    subject,
    context,
  );
  const time =
    reminder.time && locale.formatMinuteOfDay(parseMinuteOfDay(reminder.time));
  const weekday = formatDate(date, 'weekday');
  const weeklyRule = time
    ? t('reminders.weeklyAt', { weekday, time })
    : t('reminders.weeklyAtMaghrib', { weekday });
  const needsMoonSighting =
    subject.kind === 'event' && subject.listing.event.needsMoonSighting;
  return {
    rule:
      subject.kind === 'text'
        ? weeklyRule
        : joinParts([
            describeLeadDays(reminder.leadDays, locale),
            time ?? t('reminders.atMaghrib'),
          ]),
    next: joinParts([
      t('reminders.next', {
        date: formatDate(
          getLocalDate(context.timesContext.timeZone, fireAt),
          'full',
        ),
      }),
      needsMoonSighting && t('calendar.moonSighting'),
    ]),
  };
}
