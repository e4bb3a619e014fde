import { useState, type ReactElement } from 'react';
import { Screen } from '../../../libs/components';
import type { TimeName } from '../../../libs/core/prayer-times';
import { selectIsMethodPromptDue, useAppSelector } from '../../../libs/redux';
import { NotifierBanner } from '../Alerts/NotifierBanner';
import { Suggestions } from '../Library/Suggestions';
import { LocationBanner } from '../Location/LocationBanner';
import { MethodPromptSheet } from '../Method/MethodPromptSheet';
import {
  usePrayerTimes,
  useScheduleStatus,
  useToday,
} from '../shared/use-schedule';
import { CountdownCard } from './CountdownCard';
import { DaySwitch } from './DaySwitch';
import { FastingCard } from './FastingCard';
import { HomeHeader } from './HomeHeader';
import { MonthStartCard } from './MonthStartCard';
import { NextEventCard } from './NextEventCard';
import { TimeGrid } from './TimeGrid';
import { TimeSheet } from './TimeSheet';
import { ZoneNote } from './ZoneNote';
import { addDays } from '../../../libs/core/dates';

export function HomeScreen(): ReactElement {
  const today = useToday();
  const status = useScheduleStatus();
  const isMethodPromptDue = useAppSelector(selectIsMethodPromptDue);
  // The chosen day is kept with the day on which it was chosen, so that a new day opens on itself.
  const [selection, setSelection] = useState({ today, dayOffset: 0 });
  const dayOffset = selection.today === today ? selection.dayOffset : 0;
  const date = addDays(today, dayOffset);
  const times = usePrayerTimes(date);
  const [openTimeName, setOpenTimeName] = useState<TimeName>();

  return (
    <Screen header={<HomeHeader />}>
      <CountdownCard status={status} />
      <LocationBanner />
      <DaySwitch
        date={date}
        dayOffset={dayOffset}
        isEve={dayOffset === 0 && status.religiousDate > today}
        onChange={newOffset => setSelection({ today, dayOffset: newOffset })}
      />
      <FastingCard date={date} times={times} />
      <TimeGrid
        date={date}
        times={times}
        nextPrayer={status.next.date === date ? status.next.prayer : undefined}
        onPress={setOpenTimeName}
      />
      <ZoneNote />
      <MonthStartCard today={today} />
      <Suggestions />
      <NextEventCard today={today} />
      <NotifierBanner />
      {isMethodPromptDue ? (
        <MethodPromptSheet />
      ) : (
        openTimeName && (
          <TimeSheet
            name={openTimeName}
            date={date}
            onClose={() => setOpenTimeName(undefined)}
          />
        )
      )}
    </Screen>
  );
}
