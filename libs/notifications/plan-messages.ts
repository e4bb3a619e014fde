import type { PlanMessages } from '../core/notification-plan';
import type { SavedLocation } from '../database';
import { listDateCaveats, type Locale } from '../localization';
import type { Voice } from '../platform';

export function createPlanMessages(
  locale: Locale,
  location: SavedLocation,
  voices: Voice[],
): PlanMessages {
  const { t } = locale;
  const place = locale.getPlaceName(location);
  return {
    describePrayer(prayer, epochMs, offsetMin) {
      const values = {
        prayer: t(`times.${prayer}`),
        time: locale.formatTime(epochMs, location.timeZone),
        place,
      };
      const title =
        offsetMin === 0
          ? t('notification.onTime', values)
          : t(offsetMin < 0 ? 'notification.early' : 'notification.late', {
              ...values,
              count: Math.abs(offsetMin),
            });
      return { title, body: t('notification.prayerBody', values) };
    },
    describeIshaDeadline: deadlineEpochMs => ({
      title: t('notification.ishaDeadline', {
        time: locale.formatTime(deadlineEpochMs, location.timeZone),
      }),
      body: place,
    }),
    describeReminder(subject, date) {
      if (subject.kind === 'text') {
        return { title: subject.title, body: t('notification.textBody') };
      }
      const { title, listing } = subject;
      const dayName =
        !listing.event.isNight && locale.formatDate(date, 'weekdayDayMonth');
      return {
        title,
        body: locale.joinParts([
          dayName,
          ...listDateCaveats({ listing, date }, locale),
        ]),
      };
    },
    getChannelName(sound) {
      const voice = voices.find(({ clipName }) => clipName === sound);
      return (
        voice?.labels[locale.language] ??
        t(sound === 'silent' ? 'alerts.sounds.silent' : 'alerts.sounds.beep')
      );
    },
    openAppRequest: t('notification.openAppRequest'),
  };
}
