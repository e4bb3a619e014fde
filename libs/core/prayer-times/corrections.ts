import { MINUTE_MS } from '../dates';
import {
  getMidpointMs,
  MIN_INTERVAL_MS,
  type SolarEvents,
} from './solar-events';
import {
  MAX_CORRECTION_MINUTES,
  type Corrections,
  type TimeName,
} from './types';

const MIN_IMSAK_LEAD_MS = 10 * MINUTE_MS;
const MAX_IMSAK_LEAD_MS = 20 * MINUTE_MS;

function addCorrection(epochMs: number, minutes = 0): number {
  const limitedMinutes = Math.max(
    -MAX_CORRECTION_MINUTES,
    Math.min(MAX_CORRECTION_MINUTES, minutes),
  );
  return Math.round(epochMs + limitedMinutes * MINUTE_MS);
}

function ensureAfter(previousMs: number, epochMs: number): number {
  return Math.max(epochMs, previousMs + MIN_INTERVAL_MS);
}

/** Imsak keeps the lead of the 18° dawn over Fajr, limited to 10–20 minutes. */
function calculateImsakMs(
  { astronomicalDawnMs, fajr }: SolarEvents,
  correctedFajrMs: number,
): number {
  const dawnLeadMs =
    astronomicalDawnMs === undefined
      ? Infinity
      : fajr.epochMs - astronomicalDawnMs;
  // Measured from the rounded Fajr, so that rounding cannot extend the lead to 21 minutes.
  const earliestMs =
    Math.ceil(correctedFajrMs / MINUTE_MS) * MINUTE_MS - MAX_IMSAK_LEAD_MS;
  return Math.round(
    Math.max(
      earliestMs,
      correctedFajrMs - Math.max(dawnLeadMs, MIN_IMSAK_LEAD_MS),
    ),
  );
}

/**
 * Returns the exact epoch milliseconds of each time. A correction takes effect only as far as the
 * times stay in order, Dhuhr stays at or after solar noon, and Maghrib stays after the true sunset.
 */
export function applyCorrections(
  events: SolarEvents,
  corrections: Corrections,
  dateStartMs: number,
): Record<TimeName, number> {
  const noonMs = Math.round(events.dhuhr.epochMs);
  // A date can lack a solar noon if the zone is about 12 hours from solar time.
  const dhuhr = Math.max(
    addCorrection(noonMs, corrections.dhuhr),
    noonMs,
    dateStartMs,
  );
  const sunrise = Math.min(
    addCorrection(events.sunrise.epochMs, corrections.sunrise),
    dhuhr - MIN_INTERVAL_MS,
  );
  const fajr = Math.min(
    addCorrection(events.fajr.epochMs, corrections.fajr),
    sunrise - MIN_INTERVAL_MS,
  );
  const asr = ensureAfter(
    dhuhr,
    addCorrection(events.asr.epochMs, corrections.asr),
  );
  const sunset = ensureAfter(
    asr,
    addCorrection(events.sunset.epochMs, corrections.sunset),
  );
  const latestSunsetMs = Math.max(sunset, Math.round(events.sunset.epochMs));
  const maghrib = ensureAfter(
    latestSunsetMs,
    addCorrection(events.maghrib.epochMs, corrections.maghrib),
  );
  const isha = ensureAfter(
    maghrib,
    addCorrection(events.isha.epochMs, corrections.isha),
  );
  const nextFajrMs = addCorrection(events.nextFajrMs, corrections.fajr);
  const midnight = ensureAfter(
    maghrib,
    Math.round(getMidpointMs(sunset, nextFajrMs)),
  );
  const imsak = calculateImsakMs(events, fajr);
  return { imsak, fajr, sunrise, dhuhr, asr, sunset, maghrib, isha, midnight };
}
