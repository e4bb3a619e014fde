import type { ChapterStructure } from '../../../libs/content';
import type { QuizResult } from '../../../libs/database';
import type { Locale } from '../../../libs/localization';

/** A negative year is before the Hijra. */
export function formatHistoricalDate(
  { hijriYear, hijriMonth, hijriDay }: ChapterStructure['timeline'][number],
  { t, formatHijriDate }: Locale,
): string {
  const date = formatHijriDate({
    year: Math.abs(hijriYear),
    month: hijriMonth,
    day: hijriDay,
  });
  return t(hijriYear < 0 ? 'common.yearBeforeHijra' : 'common.yearAfterHijra', {
    date,
  });
}

export function formatBestScore(
  { best, total }: QuizResult,
  { t }: Locale,
): string {
  return t('history.best', { score: `${best}/${total}` });
}
