import type { SeriesId } from '../../libs/content/types';
import { WEEKDAYS } from '../../libs/core/occasions';

/**
 * Display order by id prefix: the most recited first. It also breaks ties in
 * "Today" and "Tonight". A text that is not listed comes last.
 */
const ORDERED_PREFIXES = [
  'dua-kumayl',
  'dua-iftitah',
  'dua-tawassul',
  'dua-nudba',
  'dua-jawshan-kabir',
  'dua-faraj',
  'dua-allahumma-kun-li-waliyyik',
  'taqib-fajr',
  'taqib-dhuhr',
  'taqib-asr',
  'taqib-maghrib',
  'taqib-isha',
  'taqib-common',
  'dua-ahd',
  'dua-sabah',
  'hadith-kisa',
  'dua-abu-hamza-thumali',
  'dua-baha',
  'dua-mujir',
  'dua-ya-aliyyu-ya-azim',
  'dua-ya-man-arjuhu',
  'salawat-shabaniyya',
  'munajat-shabaniyya',
  'munajat-imam-ali-kufa',
  'dua-arafah-imam-husayn',
  'dua-simat',
  'dua-mashlul',
  'dua-alqama',
  'ziyarat-ashura',
  'ziyarat-warith',
  'ziyarat-amin-allah',
  'ziyarat-al-yasin',
  'ziyarat-arbaeen',
  'ziyarat-jamia-kabira',
  'ziyarat-abbas',
  ...WEEKDAYS.map(weekday => `weekday-dua-${weekday}`),
  ...WEEKDAYS.map(weekday => `weekday-ziyarat-${weekday}`),
  'sahifa-',
  'ramadan-day-',
  'munajat-',
];

const SERIES_PATTERNS: [SeriesId, RegExp][] = [
  ['taqibat', /^taqib-/],
  ['ramadanDays', /^ramadan-day-/],
  ['weekdayZiyarat', /^weekday-ziyarat-/],
  ['weekdayDuas', /^weekday-dua-/],
  ['munajat', /^munajat-\d/],
];

function getOrderIndex(textId: string): number {
  const index = ORDERED_PREFIXES.findIndex(prefix => textId.startsWith(prefix));
  return index < 0 ? ORDERED_PREFIXES.length : index;
}

export function sortTextIds(textIds: string[]): string[] {
  return [...textIds].sort(
    (first, second) => getOrderIndex(first) - getOrderIndex(second),
  );
}

export function findSeriesId(textId: string): SeriesId | undefined {
  return SERIES_PATTERNS.find(([, pattern]) => pattern.test(textId))?.[0];
}

export function findSeriesNumber(textId: string): number | undefined {
  const digits = textId.match(/-(\d+)$/)?.[1];
  return digits ? Number(digits) : undefined;
}
