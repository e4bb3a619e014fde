import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Card,
  IconButton,
  ListCard,
  Screen,
  SectionTitle,
  TabHeader,
} from '../../../libs/components';
import { loadEventListings } from '../../../libs/content';
import { listMonthOccurrences } from '../../../libs/core/calendar';
import type { HijriMonth } from '../../../libs/core/hijri';
import { addHijriMonths, convertToHijri } from '../../../libs/core/hijri';
import { useLocale } from '../../../libs/localization';
import { useSetting } from '../../../libs/redux';
import type { TabScreenProps } from '../../navigation/routes';
import { useToday } from '../shared/use-schedule';
import { DaySheet } from './DaySheet';
import { EventRow } from './EventRow';
import { Legend } from './Legend';
import { MonthGrid } from './MonthGrid';
import { MonthPager } from './MonthPager';
import { RemindButton } from './RemindButton';
import { SwipeArea } from './SwipeArea';

export function CalendarScreen({
  route,
  navigation,
}: TabScreenProps<'Calendar'>): ReactElement {
  const { t } = useLocale();
  const today = useToday();
  const hijriOffset = useSetting('hijriOffset');
  const openDate = route.params?.date;
  // Undefined follows today.
  const [pagedMonth, setPagedMonth] = useState<HijriMonth>();
  const { year, month } =
    openDate || !pagedMonth
      ? convertToHijri(openDate ?? today, hijriOffset)
      : pagedMonth;
  const occurrences = useMemo(
    () =>
      listMonthOccurrences(loadEventListings(), { year, month }, hijriOffset),
    [hijriOffset, month, year],
  );

  const openDay = (date: string): void => navigation.setParams({ date });
  const closeDay = (): void => {
    setPagedMonth({ year, month });
    navigation.setParams({ date: undefined });
  };

  const actions = (
    <>
      <Button
        isCompact
        variant="surface"
        label={t('common.today')}
        onPress={() => setPagedMonth(undefined)}
      />
      <IconButton
        icon="bell-outline"
        background="surface"
        label={t('reminders.title')}
        onPress={() => navigation.navigate('Reminders')}
      />
    </>
  );
  return (
    <Screen header={<TabHeader title={t('tabs.calendar')} actions={actions} />}>
      <Card style={{ paddingHorizontal: 6, paddingTop: 8, gap: 8 }}>
        <MonthPager month={{ year, month }} onChange={setPagedMonth} />
        <SwipeArea
          onSwipe={step => setPagedMonth(addHijriMonths({ year, month }, step))}
        >
          <MonthGrid
            month={{ year, month }}
            today={today}
            occurrences={occurrences}
            onPress={openDay}
          />
        </SwipeArea>
        <Legend />
      </Card>
      <SectionTitle title={t('calendar.thisMonth')} />
      <ListCard>
        {occurrences.map(occurrence => (
          <EventRow
            key={occurrence.listing.id}
            occurrence={occurrence}
            today={today}
            action={<RemindButton isIconOnly listing={occurrence.listing} />}
            onPress={() => openDay(occurrence.date)}
          />
        ))}
      </ListCard>
      {openDate ? (
        <DaySheet
          date={openDate}
          occurrences={occurrences.filter(({ date }) => date === openDate)}
          onClose={closeDay}
        />
      ) : null}
    </Screen>
  );
}
