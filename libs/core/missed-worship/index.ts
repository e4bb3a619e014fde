import { PRAYERS } from '../prayer-times';

export const WORSHIP_KINDS = [...PRAYERS, 'fast'] as const;
export const DURATION_UNITS = ['days', 'months', 'years'] as const;

export type WorshipKind = (typeof WORSHIP_KINDS)[number];
export type DurationUnit = (typeof DURATION_UNITS)[number];

export interface MissedWorship {
  kind: WorshipKind;
  missedCount: number;
  madeUpCount: number;
}

/** A hundred years in each unit. */
export const MAX_DURATION: Record<DurationUnit, number> = {
  days: 36_500,
  months: 1_200,
  years: 100,
};

const PRAYER_DAYS: Record<DurationUnit, number> = {
  days: 1,
  months: 30,
  years: 365,
};
/** A year has one Ramadan. */
const FAST_DAYS: Record<DurationUnit, number> = {
  days: 1,
  months: 30,
  years: 30,
};

export function countMissedDays(
  kind: WorshipKind,
  amount: number,
  unit: DurationUnit,
): number {
  return amount * (kind === 'fast' ? FAST_DAYS : PRAYER_DAYS)[unit];
}

export function getRemainingCount({
  missedCount,
  madeUpCount,
}: MissedWorship): number {
  return missedCount - madeUpCount;
}

/** Keeps `madeUpCount` between zero and `missedCount`. */
export function adjustCounts(
  entry: MissedWorship,
  delta: { missed?: number; madeUp?: number },
): MissedWorship {
  const missedCount = Math.max(0, entry.missedCount + (delta.missed ?? 0));
  const madeUpCount = Math.max(
    0,
    Math.min(missedCount, entry.madeUpCount + (delta.madeUp ?? 0)),
  );
  return { ...entry, missedCount, madeUpCount };
}
