import { useMemo, useState, type ReactElement } from 'react';
import {
  AppText,
  Column,
  ListCard,
  Screen,
  StackHeader,
} from '../../../libs/components';
import { listHijriMonthDates } from '../../../libs/core/calendar';
import type { HijriMonth } from '../../../libs/core/hijri';
import { convertToHijri } from '../../../libs/core/hijri';
import { getTimesForDate } from '../../../libs/core/prayer-schedule';
import { useLocale } from '../../../libs/localization';
import {
  useActiveLocation,
  useSetting,
  useTimesContext,
} from '../../../libs/redux';
import { MonthPager } from '../Calendar/MonthPager';
import { useToday } from '../shared/use-schedule';
import { TimetableHeader, TimetableRow } from './TimetableRow';

export function TimetableScreen(): ReactElement {
  const { t, getPlaceName, joinParts } = useLocale();
  const context = useTimesContext();
  const location = useActiveLocation();
  const hijriOffset = useSetting('hijriOffset');
  const today = useToday();
  const [month, setMonth] = useState<HijriMonth>(() =>
    convertToHijri(today, hijriOffset),
  );
  const days = useMemo(
    () =>
      listHijriMonthDates(month, hijriOffset).map(date => ({
        date,
        times: getTimesForDate(context, date),
      })),
    [context, hijriOffset, month],
  );
  const hasAdjustedTime = days.some(({ times }) =>
    Object.values(times).some(time => time.isAdjusted),
  );

  const header = (
    <>
      <StackHeader title={t('timetable.title')} />
      <Column gap={8} style={{ paddingHorizontal: 16 }}>
        <MonthPager
          month={month}
          buttonBackground="surface"
          onChange={setMonth}
        />
        <TimetableHeader />
      </Column>
    </>
  );
  return (
    <Screen header={header}>
      <ListCard>
        {days.map((day, index) => (
          <TimetableRow
            key={day.date}
            day={day}
            hijriDay={index + 1}
            isToday={day.date === today}
          />
        ))}
      </ListCard>
      <AppText variant="caption" color="textSecondary" align="center">
        {joinParts([
          getPlaceName(location),
          t(`method.names.${context.methodId}`),
        ])}
      </AppText>
      {hasAdjustedTime && (
        <AppText variant="caption" color="textSecondary" align="center">
          {t('timetable.adjustedNote')}
        </AppText>
      )}
    </Screen>
  );
}
