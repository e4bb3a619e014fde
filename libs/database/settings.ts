import { HIJRI_OFFSETS } from '../core/calendar';
import {
  findSupportedLanguage,
  LANGUAGES,
  type Language,
} from '../core/language';
import {
  MAX_CORRECTION_MINUTES,
  METHOD_IDS,
  type Corrections,
  type MethodId,
} from '../core/prayer-times';
import type { Device, Services } from '../platform';

export const SETTINGS_KEY = 'misbah.settings';
export const MIN_TEXT_SCALE = 0.8;
export const MAX_TEXT_SCALE = 2;

export const THEMES = ['system', 'light', 'dark'] as const;
export const TRANSLATION_MODES = ['interleaved', 'below', 'hidden'] as const;

const SETTINGS_VERSION = 1;

export interface Settings {
  hasCompletedFirstRun: boolean;
  language: Language;
  locationMode: 'auto' | 'manual';
  activeLocationId: string | null;
  methodId: MethodId;
  corrections: Corrections;
  /** The countries for which the choice of method has been offered. */
  methodPromptCountryCodes: string[];
  hijriOffset: number;
  /** "<Hijri year>-<month>" of the latest month whose start was confirmed or dismissed. */
  confirmedMonth: string | null;
  /** A bundled voice or an imported recording. Null selects the first that exists. */
  adhanVoiceId: string | null;
  mutedDate: string | null;
  units: 'km' | 'mi';
  theme: (typeof THEMES)[number];
  /** Null follows the language. */
  digits: 'latin' | 'local' | null;
  hourCycle: 12 | 24;
  textScale: number;
  translationMode: (typeof TRANSLATION_MODES)[number];
  showsTransliteration: boolean;
}

export interface SettingsRepository {
  load(): Promise<Settings>;
  save(settings: Settings): Promise<void>;
}

type Validator = (value: unknown) => boolean;

const isOneOf =
  (allowed: readonly unknown[]): Validator =>
  value =>
    allowed.includes(value);
const isBoolean = isOneOf([true, false]);
const isStringOrNull: Validator = value =>
  value === null || typeof value === 'string';
const isCorrection: Validator = value =>
  Number.isInteger(value) && Math.abs(Number(value)) <= MAX_CORRECTION_MINUTES;

const VALIDATORS: Record<keyof Settings, Validator> = {
  hasCompletedFirstRun: isBoolean,
  language: isOneOf(LANGUAGES),
  locationMode: isOneOf(['auto', 'manual']),
  activeLocationId: isStringOrNull,
  methodId: isOneOf(METHOD_IDS),
  corrections: value =>
    value instanceof Object && Object.values(value).every(isCorrection),
  methodPromptCountryCodes: Array.isArray,
  hijriOffset: isOneOf(HIJRI_OFFSETS),
  confirmedMonth: isStringOrNull,
  adhanVoiceId: isStringOrNull,
  mutedDate: isStringOrNull,
  units: isOneOf(['km', 'mi']),
  theme: isOneOf(THEMES),
  digits: isOneOf(['latin', 'local', null]),
  hourCycle: isOneOf([12, 24]),
  textScale: value =>
    typeof value === 'number' &&
    value >= MIN_TEXT_SCALE &&
    value <= MAX_TEXT_SCALE,
  translationMode: isOneOf(TRANSLATION_MODES),
  showsTransliteration: isBoolean,
};

export function createDefaultSettings(device: Device): Settings {
  return {
    hasCompletedFirstRun: false,
    language: findSupportedLanguage(device.getLanguageTags()),
    locationMode: 'manual',
    activeLocationId: null,
    methodId: 'jafari',
    corrections: {},
    methodPromptCountryCodes: [],
    hijriOffset: 0,
    confirmedMonth: null,
    adhanVoiceId: null,
    mutedDate: null,
    units: device.usesMetricSystem() ? 'km' : 'mi',
    theme: 'system',
    digits: null,
    hourCycle: device.uses24HourClock() ? 24 : 12,
    textScale: 1,
    translationMode: 'interleaved',
    showsTransliteration: false,
  };
}

/** Returns the stored fields that are valid, so that an invalid one falls back alone. */
function parseSettings(json: string | null): Partial<Settings> {
  let stored: Record<string, unknown>;
  try {
    stored = JSON.parse(json ?? '{}').settings ?? {};
  } catch {
    return {};
  }
  const validFields = Object.entries(VALIDATORS).filter(([field, isValid]) =>
    isValid(stored[field]),
  );
  return Object.fromEntries(
    validFields.map(([field]) => [field, stored[field]]),
  );
}

export function createSettingsRepository({
  settingsStorage,
  device,
}: Pick<Services, 'settingsStorage' | 'device'>): SettingsRepository {
  return {
    load: async () => ({
      ...createDefaultSettings(device),
      ...parseSettings(await settingsStorage.getItem(SETTINGS_KEY)),
    }),
    save: settings =>
      settingsStorage.setItem(
        SETTINGS_KEY,
        JSON.stringify({ version: SETTINGS_VERSION, settings }),
      ),
  };
}
