import type { ComponentType } from 'react';
import type { Language } from '../core/language';

export type Unsubscribe = () => void;

export interface Clock {
  /** Epoch milliseconds. */
  getNow(): number;
}

export interface AppStateSource {
  isActive(): boolean;
  /** Reports moves between foreground and background, but not a system dialog over the app. */
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export interface Device {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** The current IANA zone name. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
  usesMetricSystem(): boolean;
  getFontScale(): number;
  /** Makes system bars, the keyboard and native pickers follow the app's theme. */
  setColorScheme(theme: 'system' | 'light' | 'dark'): void;
  hideSplashScreen(): void;
  /** Runs `onPress` in place of the default action of Android's back button, until unsubscribed. */
  interceptBackButton(onPress: () => void): Unsubscribe;
  shareText(text: string): Promise<void>;
}

export type HapticEffect = 'tap' | 'stageComplete' | 'aligned';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. Locks can overlap. */
  acquireLock(): Unsubscribe;
}

export interface TimePickerProps {
  /** "HH:mm". */
  value: string;
  /** `value` in the user's format, for a platform whose picker opens from a button. */
  displayValue: string;
  label: string;
  language: Language;
  is24Hour: boolean;
  onChange(value: string): void;
}

export type TimePicker = ComponentType<TimePickerProps>;
