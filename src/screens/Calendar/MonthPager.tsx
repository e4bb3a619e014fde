import type { ReactElement } from 'react';
import { Pager } from '../../../libs/components';
import { listHijriMonthDates } from '../../../libs/core/calendar';
import type { HijriMonth } from '../../../libs/core/hijri';
import { parseDate } from '../../../libs/core/dates';
import { addHijriMonths } from '../../../libs/core/hijri';
import { useLocale } from '../../../libs/localization';
import { useSetting } from '../../../libs/redux';
import type { ColorName } from '../../../libs/styles';

interface MonthPagerProps {
  month: HijriMonth;
  buttonBackground?: ColorName;
  onChange(month: HijriMonth): void;
}

/** A Hijri month with the Gregorian months that it spans. */
export function MonthPager({
  month,
  buttonBackground,
  onChange,
}: MonthPagerProps): ReactElement {
  const { t, formatDate, formatHijriDate } = useLocale();
  const dates = listHijriMonthDates(month, useSetting('hijriOffset'));
  const [firstDate, lastDate] = [dates[0], dates[dates.length - 1]];
  const [first, last] = [parseDate(firstDate), parseDate(lastDate)];
  const start =
    first.month === last.month
      ? ''
      : `${formatDate(firstDate, first.year === last.year ? 'month' : 'monthYear')} – `;
  return (
    <Pager
      title={formatHijriDate({ year: month.year, month: month.month })}
      subtitles={[start + formatDate(lastDate, 'monthYear')]}
      previousLabel={t('common.previousMonth')}
      nextLabel={t('common.nextMonth')}
      buttonBackground={buttonBackground}
      onStep={step => onChange(addHijriMonths(month, step))}
    />
  );
}
