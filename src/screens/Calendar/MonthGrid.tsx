import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Column,
  Icon,
  Row,
  Touchable,
} from '../../../libs/components';
import { getEventStrings } from '../../../libs/content';
import {
  listHijriMonthDates,
  splitIntoWeeks,
  type EventOccurrence,
} from '../../../libs/core/calendar';
import type { HijriMonth } from '../../../libs/core/hijri';
import { parseDate } from '../../../libs/core/dates';
import { useLocale } from '../../../libs/localization';
import { useSetting } from '../../../libs/redux';
import { RADIUS, useTheme } from '../../../libs/styles';
import { EVENT_KIND_NAMES, EVENT_KINDS, getEventKind } from './event-kinds';

const MAX_CELL_FONT_SCALE = 1.15;

interface DayCellProps {
  date: string;
  hijriMonth: number;
  hijriDay: number;
  isToday: boolean;
  occurrences: EventOccurrence[];
  onPress(): void;
}

function DayCell({
  date,
  hijriMonth,
  hijriDay,
  isToday,
  occurrences,
  onPress,
}: DayCellProps): ReactElement {
  const { t, language, formatDate, formatDigits, formatHijriDate } =
    useLocale();
  const { colors } = useTheme();
  const kinds = EVENT_KIND_NAMES.filter(kind =>
    occurrences.some(({ listing }) => getEventKind(listing.event) === kind),
  );
  const tone = kinds.length > 0 ? EVENT_KINDS[kinds[0]].tone : undefined;
  const restingBackground = tone && colors[`${tone}Tint`];
  const { day } = parseDate(date);
  const label = [
    formatHijriDate({ month: hijriMonth, day: hijriDay }),
    formatDate(date, 'weekdayDayMonth'),
    isToday && t('common.today'),
    ...occurrences.map(
      ({ listing }) => getEventStrings(listing.event.id, language).title,
    ),
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(', ')}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.cellContent,
          { backgroundColor: isToday ? colors.accent : restingBackground },
        ]}
      >
        <AppText
          variant="heading"
          scale={0.95}
          maxFontScale={MAX_CELL_FONT_SCALE}
          color={isToday ? 'onAccent' : 'text'}
        >
          {formatDigits(hijriDay)}
        </AppText>
        <AppText
          variant="tiny"
          scale={0.95}
          maxFontScale={1}
          numberOfLines={1}
          color={isToday ? 'onAccent' : 'textSecondary'}
        >
          {day === 1 ? formatDate(date, 'shortDayMonth') : formatDigits(day)}
        </AppText>
        <Row gap={1} style={styles.symbols}>
          {tone && (
            <View
              style={[
                styles.dot,
                { backgroundColor: colors[isToday ? 'onAccent' : tone] },
              ]}
            />
          )}
          {kinds.slice(0, 2).map(kind => (
            <Icon
              key={kind}
              name={EVENT_KINDS[kind].icon}
              size={10}
              color={isToday ? 'onAccent' : EVENT_KINDS[kind].tone}
            />
          ))}
        </Row>
      </View>
    </Touchable>
  );
}

interface MonthGridProps {
  month: HijriMonth;
  today: string;
  occurrences: EventOccurrence[];
  onPress(date: string): void;
}

export function MonthGrid({
  month,
  today,
  occurrences,
  onPress,
}: MonthGridProps): ReactElement {
  const { firstWeekday, formatDate } = useLocale();
  const dates = listHijriMonthDates(month, useSetting('hijriOffset'));
  const weeks = splitIntoWeeks(dates, firstWeekday);
  // The second week of a month is always whole.
  const weekdayNames = weeks[1].map(
    date => date && formatDate(date, 'shortWeekday'),
  );
  return (
    <Column>
      <Row aria-hidden gap={0} style={styles.weekdays}>
        {weekdayNames.map(name => (
          <AppText
            key={name}
            variant="tiny"
            maxFontScale={1}
            numberOfLines={1}
            color="textSecondary"
            align="center"
            style={styles.cell}
          >
            {name}
          </AppText>
        ))}
      </Row>
      {weeks.map((week, weekIndex) => (
        <Row key={weekIndex} gap={0}>
          {week.map((date, dayIndex) =>
            date ? (
              <DayCell
                key={dayIndex}
                date={date}
                hijriMonth={month.month}
                hijriDay={dates.indexOf(date) + 1}
                isToday={date === today}
                occurrences={occurrences.filter(
                  occurrence => occurrence.date === date,
                )}
                onPress={() => onPress(date)}
              />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  weekdays: { paddingBottom: 6 },
  cell: { flex: 1, minWidth: 0 },
  cellContent: {
    alignItems: 'center',
    margin: 1.5,
    paddingVertical: 3,
    borderRadius: RADIUS.iconBox,
    overflow: 'hidden',
  },
  symbols: { height: 12 },
  dot: { width: 4, height: 4, borderRadius: 2, marginEnd: 2 },
});
