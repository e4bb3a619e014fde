import type { ReactElement } from 'react';
import {
  AppText,
  Card,
  Chips,
  IconButton,
  Row,
} from '../../../libs/components';
import { findMonthToConfirm, HIJRI_OFFSETS } from '../../../libs/core/calendar';
import { convertFromHijri } from '../../../libs/core/hijri';
import { useLocale } from '../../../libs/localization';
import {
  updateSettings,
  useAppDispatch,
  useSetting,
} from '../../../libs/redux';

/** A higher offset starts the month sooner, so this order is chronological. */
const OFFSETS_BY_START_DATE = [...HIJRI_OFFSETS].reverse();

/** Sets the Hijri offset from the day on which the month is announced to begin. */
export function MonthStartCard({
  today,
}: {
  today: string;
}): ReactElement | null {
  const dispatch = useAppDispatch();
  const { t, formatDate, formatHijriDate } = useLocale();
  const hijriOffset = useSetting('hijriOffset');
  const confirmedMonth = useSetting('confirmedMonth');
  const month = findMonthToConfirm(today);
  const monthKey = `${month?.year}-${month?.month}`;
  if (!month || monthKey === confirmedMonth) {
    return null;
  }
  const title = t('home.monthStartTitle', {
    month: formatHijriDate({ month: month.month }),
  });
  const formatStartDate = (offset: number): string => {
    const date = convertFromHijri({ ...month, day: 1 }, offset);
    return `${formatDate(date, 'shortWeekday')} ${formatDate(date, 'shortDayMonth')}`;
  };
  return (
    <Card style={{ gap: 6, paddingTop: 8 }}>
      <Row gap={0} style={{ marginEnd: -8 }}>
        <AppText role="heading" variant="label" style={{ flex: 1 }}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          color="textSecondary"
          label={t('common.dismiss')}
          onPress={() => dispatch(updateSettings({ confirmedMonth: monthKey }))}
        />
      </Row>
      <AppText variant="caption" color="textSecondary">
        {t('home.monthStartBody')}
      </AppText>
      <Chips
        label={title}
        values={OFFSETS_BY_START_DATE}
        selectedValue={hijriOffset}
        getLabel={formatStartDate}
        onSelect={offset => dispatch(updateSettings({ hijriOffset: offset }))}
      />
    </Card>
  );
}
