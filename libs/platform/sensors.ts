import type { Unsubscribe } from './device';

export type LocationFailure = 'denied' | 'blocked' | 'servicesOff' | 'timeout';

export type PositionResult =
  | { status: 'found'; latitude: number; longitude: number; elevationM: number }
  | { status: LocationFailure };

export interface LocationSource {
  /** Never rejects. Shows the permission prompt only if `canPrompt` is true. */
  getCurrentPosition(options: { canPrompt: boolean }): Promise<PositionResult>;
  /** Opens the system page on which the user can resolve `failure`. */
  openLocationSettings(failure: 'blocked' | 'servicesOff'): Promise<void>;
}

export interface HeadingSample {
  /** Degrees clockwise from magnetic north. */
  magneticHeading: number;
  accuracy: 'high' | 'low';
}

export interface HeadingSource {
  /** Runs the sensor until unsubscribed. Emits nothing on a phone without a compass. */
  subscribe(listener: (sample: HeadingSample) => void): Unsubscribe;
}
