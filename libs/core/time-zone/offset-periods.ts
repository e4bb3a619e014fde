import { MINUTE_MS } from '../dates';

/** An interval with a constant UTC offset. It lasts until the next period starts. */
export interface OffsetPeriod {
  startEpochMs: number;
  offsetMinutes: number;
}

const RADIX = 36;

/**
 * Encodes each period as "delta:offset". `delta` is the base-36 number of minutes from the start of
 * the previous period, or from the Unix epoch for the first period.
 */
export function packOffsetPeriods(periods: readonly OffsetPeriod[]): string {
  return periods
    .map(({ startEpochMs, offsetMinutes }, index) => {
      const deltaMinutes =
        (startEpochMs - (periods[index - 1]?.startEpochMs ?? 0)) / MINUTE_MS;
      return `${deltaMinutes.toString(RADIX)}:${offsetMinutes}`;
    })
    .join(' ');
}

export function unpackOffsetPeriods(packedPeriods: string): OffsetPeriod[] {
  let startEpochMs = 0;
  return packedPeriods.split(' ').map(packedPeriod => {
    const [delta = '', offset] = packedPeriod.split(':');
    startEpochMs += parseInt(delta, RADIX) * MINUTE_MS;
    return { startEpochMs, offsetMinutes: Number(offset) };
  });
}

/** Binary search. An `epochMs` before the first period takes the offset of the first period. */
export function findOffsetMinutes(
  periods: readonly OffsetPeriod[],
  epochMs: number,
): number {
  let lowIndex = 0;
  let highIndex = periods.length - 1;
  while (lowIndex < highIndex) {
    const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
    if (periods[middleIndex]!.startEpochMs <= epochMs) {
      lowIndex = middleIndex;
    } else {
      highIndex = middleIndex - 1;
    }
  }
  return periods[lowIndex]!.offsetMinutes;
}
