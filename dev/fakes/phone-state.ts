import type { PlannedNotification } from '../../libs/core/notification-plan';
import type {
  HapticEffect,
  LocationFailure,
  NotifierStatus,
} from '../../libs/platform';

export const PLACES = {
  karbala: { latitude: 32.616, longitude: 44.024, timeZone: 'Asia/Baghdad' },
  najaf: { latitude: 32.0259, longitude: 44.3462, timeZone: 'Asia/Baghdad' },
  london: { latitude: 51.5074, longitude: -0.1278, timeZone: 'Europe/London' },
  paris: { latitude: 48.8566, longitude: 2.3522, timeZone: 'Europe/Paris' },
  tehran: { latitude: 35.6892, longitude: 51.389, timeZone: 'Asia/Tehran' },
  tromso: { latitude: 69.6492, longitude: 18.9553, timeZone: 'Europe/Oslo' },
  seattle: {
    latitude: 47.6062,
    longitude: -122.3321,
    timeZone: 'America/Los_Angeles',
  },
  darEsSalaam: {
    latitude: -6.7924,
    longitude: 39.2083,
    timeZone: 'Africa/Dar_es_Salaam',
  },
  kaaba: { latitude: 21.4226, longitude: 39.826, timeZone: 'Asia/Riyadh' },
};

export type PlaceName = keyof typeof PLACES;

/** Everything about the simulated phone that the panel, a URL parameter or a test can set or read. */
export interface PhoneState {
  /** The clock runs on from this ISO time. Empty uses the real time. */
  now: string;
  /** Where the phone is. It also sets the phone's zone. */
  place: PlaceName;
  location: 'found' | LocationFailure;
  notifications: NotifierStatus['permission'];
  isExactAlarmMissing: boolean;
  isBatteryOptimized: boolean;
  hasCompass: boolean;
  /** Magnetic degrees. */
  heading: number;
  accuracy: 'high' | 'low';
  isActive: boolean;
  deviceLanguage: string;
  fontScale: number;
  hasVoices: boolean;
  isAudioBroken: boolean;
  isDiskFull: boolean;
  isDatabaseUnreadable: boolean;
  pendingNotifications: PlannedNotification[];
  hapticEffects: HapticEffect[];
  sharedTexts: string[];
  keepAwakeLockCount: number;
  compassListenerCount: number;
}

export const DEFAULT_PHONE_STATE: PhoneState = {
  now: '',
  place: 'karbala',
  location: 'found',
  notifications: 'undetermined',
  isExactAlarmMissing: false,
  isBatteryOptimized: false,
  hasCompass: true,
  heading: 180,
  accuracy: 'high',
  isActive: true,
  deviceLanguage: 'en',
  fontScale: 1,
  hasVoices: true,
  isAudioBroken: false,
  isDiskFull: false,
  isDatabaseUnreadable: false,
  pendingNotifications: [],
  hapticEffects: [],
  sharedTexts: [],
  keepAwakeLockCount: 0,
  compassListenerCount: 0,
};

export interface Phone {
  getState(): PhoneState;
  getNow(): number;
  update(changes: Partial<PhoneState>): void;
  subscribe(listener: (changes: Partial<PhoneState>) => void): () => void;
}

export function createPhone(initialState: Partial<PhoneState>): Phone {
  const listeners = new Set<(changes: Partial<PhoneState>) => void>();
  let state = { ...DEFAULT_PHONE_STATE, ...initialState };
  const calculateClockOffset = (): number =>
    state.now ? Date.parse(state.now) - Date.now() : 0;
  let clockOffsetMs = calculateClockOffset();
  return {
    getState: () => state,
    getNow: () => Date.now() + clockOffsetMs,
    update: changes => {
      state = { ...state, ...changes };
      if ('now' in changes) {
        clockOffsetMs = calculateClockOffset();
      }
      [...listeners].forEach(listener => listener(changes));
    },
    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** The user leaves for the system's settings, makes `changes` and returns. */
export function simulateSettingsVisit(
  phone: Phone,
  changes: Partial<PhoneState>,
): void {
  phone.update({ isActive: false });
  phone.update({ ...changes, isActive: true });
}
