import type { ReactElement } from 'react';
import {
  AppText,
  Badge,
  Card,
  ListCard,
  Row,
  SectionTitle,
  Sheet,
} from '../../../libs/components';
import { getEventStrings, listTexts } from '../../../libs/content';
import type { EventOccurrence } from '../../../libs/core/calendar';
import { convertToHijri } from '../../../libs/core/hijri';
import { TIME_NAMES } from '../../../libs/core/prayer-times';
import { listDateCaveats, useLocale } from '../../../libs/localization';
import { useActiveLocation, useSetting } from '../../../libs/redux';
import { TextRow } from '../Library/TextRow';
import { Figures } from '../shared/Figures';
import { usePrayerTimes } from '../shared/use-schedule';
import { EVENT_KINDS, getEventKind } from './event-kinds';
import { RemindButton } from './RemindButton';

function EventCard({
  occurrence,
}: {
  occurrence: EventOccurrence;
}): ReactElement {
  const locale = useLocale();
  const { listing } = occurrence;
  const { title, description } = getEventStrings(
    listing.event.id,
    locale.language,
  );
  const kind = getEventKind(listing.event);
  return (
    <Card style={{ gap: 8 }}>
      <Row gap={6} style={{ flexWrap: 'wrap' }}>
        <Badge
          {...EVENT_KINDS[kind]}
          label={locale.t(`calendar.kinds.${kind}`)}
        />
        {listDateCaveats(occurrence, locale).map(caveat => (
          <Badge key={caveat} tone="highlight" label={caveat} />
        ))}
      </Row>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <AppText variant="reading" scale={0.92} color="textSecondary">
        {description}
      </AppText>
      <RemindButton listing={listing} />
    </Card>
  );
}

interface DaySheetProps {
  date: string;
  occurrences: EventOccurrence[];
  onClose(): void;
}

export function DaySheet({
  date,
  occurrences,
  onClose,
}: DaySheetProps): ReactElement {
  const { t, language, formatDate, formatHijriDate, formatTime } = useLocale();
  const { timeZone } = useActiveLocation();
  const times = usePrayerTimes(date);
  const relatedIds = occurrences.flatMap(
    ({ listing }) => listing.event.textIds ?? [],
  );
  const relatedTexts = listTexts(language).filter(({ id }) =>
    relatedIds.includes(id),
  );
  return (
    <Sheet
      title={formatHijriDate(convertToHijri(date, useSetting('hijriOffset')))}
      subtitle={formatDate(date, 'full')}
      onClose={onClose}
    >
      {occurrences.length === 0 && (
        <AppText color="textSecondary" style={{ paddingHorizontal: 4 }}>
          {t('calendar.noEvents')}
        </AppText>
      )}
      {occurrences.map(occurrence => (
        <EventCard key={occurrence.listing.id} occurrence={occurrence} />
      ))}
      {relatedTexts.length > 0 && (
        <ListCard>
          {relatedTexts.map(text => (
            <TextRow key={text.id} text={text} />
          ))}
        </ListCard>
      )}
      <SectionTitle title={t('calendar.prayerTimes')} />
      <Card>
        <Figures
          scale={0.78}
          figures={TIME_NAMES.map(name => ({
            label: t(`times.${name}`),
            value: formatTime(times[name].epochMs, timeZone),
          }))}
        />
      </Card>
    </Sheet>
  );
}
