import type { ReactElement } from 'react';
import { Banner, ListCard, ListRow, Sheet } from '../../../libs/components';
import { isPastDeadline } from '../../../libs/core/prayer-schedule';
import type { TimeName } from '../../../libs/core/prayer-times';
import { useLocale } from '../../../libs/localization';
import { useActiveLocation } from '../../../libs/redux';
import { AlertForm } from '../Alerts/AlertForm';
import { TIME_ICONS } from '../shared/time-icons';
import { usePrayerTimes } from '../shared/use-schedule';

interface TimeSheetProps {
  name: TimeName;
  date: string;
  onClose(): void;
}

/** Explains one time and, for a prayer, holds its alert settings. */
export function TimeSheet({
  name,
  date,
  onClose,
}: TimeSheetProps): ReactElement {
  const { t, formatTime, formatDate } = useLocale();
  const { timeZone } = useActiveLocation();
  const times = usePrayerTimes(date);
  const { epochMs, adjustment } = times[name];
  const isMarker =
    name === 'imsak' ||
    name === 'sunrise' ||
    name === 'sunset' ||
    name === 'midnight';
  return (
    <Sheet
      title={`${t(`times.${name}`)}  ${formatTime(epochMs, timeZone)}`}
      subtitle={formatDate(date, 'weekdayDayMonth')}
      onClose={onClose}
    >
      {adjustment && (
        <Banner icon="latitude" message={t(`home.adjustments.${adjustment}`)} />
      )}
      {!isMarker && isPastDeadline(times, name) && (
        <Banner
          icon="clock-alert-outline"
          message={t('home.explanations.lateIsha', {
            time: formatTime(times.midnight.epochMs, timeZone),
          })}
        />
      )}
      {name === 'fajr' && (
        <ListCard>
          <ListRow
            icon={TIME_ICONS.imsak}
            title={`${t('times.imsak')}  ${formatTime(times.imsak.epochMs, timeZone)}`}
            subtitle={t('home.explanations.imsak')}
          />
        </ListCard>
      )}
      {isMarker ? (
        <Banner
          tone="accent"
          icon={TIME_ICONS[name]}
          message={t(`home.explanations.${name}`)}
        />
      ) : (
        <AlertForm prayer={name} />
      )}
    </Sheet>
  );
}
