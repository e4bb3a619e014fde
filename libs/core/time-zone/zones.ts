import {
  findOffsetMinutes,
  unpackOffsetPeriods,
  type OffsetPeriod,
} from './offset-periods';
import pack from './zone-pack.json';

/** Excludes names such as Etc/GMT+3 and EST5EDT. */
const GEOGRAPHIC_NAME = /^(?!Etc\/).+\//;

const rulesIndexByZone = new Map<string, number>(Object.entries(pack.zones));
const zoneByLink = new Map<string, string>(Object.entries(pack.links));
const periodsByName = new Map<string, OffsetPeriod[]>();

/** Resolves a legacy name (Asia/Calcutta to Asia/Kolkata) and returns any other name unchanged. */
export function getCanonicalTimeZone(name: string): string {
  return zoneByLink.get(name) ?? name;
}

export function isKnownTimeZone(name: string): boolean {
  return rulesIndexByZone.has(getCanonicalTimeZone(name));
}

/** Returns the canonical geographic names and UTC, in alphabetical order. */
export function listTimeZones(): string[] {
  return Object.keys(pack.zones).filter(
    name => name === 'UTC' || GEOGRAPHIC_NAME.test(name),
  );
}

function getOffsetPeriods(timeZone: string): OffsetPeriod[] {
  let periods = periodsByName.get(timeZone);
  if (!periods) {
    const rulesIndex = rulesIndexByZone.get(getCanonicalTimeZone(timeZone));
    if (rulesIndex === undefined) {
      throw new RangeError(
        `timeZone must be a known IANA name, received "${timeZone}"`,
      );
    }
    periods = unpackOffsetPeriods(pack.rules[rulesIndex]!);
    periodsByName.set(timeZone, periods);
  }
  return periods;
}

/**
 * The result is positive east of Greenwich. Outside 2020–2060 the nearest bundled offset applies.
 * Throws a RangeError for an unknown `timeZone`.
 */
export function getUtcOffsetMinutes(timeZone: string, epochMs: number): number {
  return findOffsetMinutes(getOffsetPeriods(timeZone), epochMs);
}
