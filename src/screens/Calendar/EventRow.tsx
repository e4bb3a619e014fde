import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../../../libs/components';
import { getEventStrings } from '../../../libs/content';
import type { EventOccurrence } from '../../../libs/core/calendar';
import { convertToHijri } from '../../../libs/core/hijri';
import { listDateCaveats, useLocale } from '../../../libs/localization';
import { useSetting } from '../../../libs/redux';
import { NumberBox } from '../shared/NumberBox';
import { EVENT_KINDS, getEventKind } from './event-kinds';
import { countDaysBetween } from '../../../libs/core/dates';

interface EventRowProps {
  occurrence: EventOccurrence;
  today: string;
  action?: ReactNode;
  onPress(): void;
}

export function EventRow({
  occurrence,
  today,
  action,
  onPress,
}: EventRowProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { listing, date } = occurrence;
  const kind = getEventKind(listing.event);
  const nearDayNames = [t('common.today'), t('common.tomorrow')];
  const dayName =
    nearDayNames[countDaysBetween(today, date)] ??
    locale.formatDate(date, 'weekdayDayMonth');
  return (
    <ListRow
      leading={
        <NumberBox
          value={convertToHijri(date, useSetting('hijriOffset')).day}
          tone={EVENT_KINDS[kind].tone}
        />
      }
      title={getEventStrings(listing.event.id, locale.language).title}
      subtitle={locale.joinParts([
        t(`calendar.kinds.${kind}`),
        !listing.event.isNight && dayName,
        ...listDateCaveats(occurrence, locale),
      ])}
      action={action}
      onPress={onPress}
    />
  );
}
