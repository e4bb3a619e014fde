import { normalizeDegrees } from '../geo';

const ALIGNED_DEGREES = 3;
const REARM_DEGREES = 6;

export interface Alignment {
  /** Whole degrees to turn; positive is to the right. */
  turnDegrees: number;
  isAligned: boolean;
  /** True from a vibration until the phone has clearly left the Qibla, so that jitter does not repeat it. */
  hasVibrated: boolean;
}

/** The shortest rotation from `from` to `to`, from −180 up to 180 degrees; positive is clockwise. */
export function calculateTurn(from: number, to: number): number {
  return normalizeDegrees(to - from + 180) - 180;
}

export function calculateAlignment(sample: {
  trueHeading: number;
  bearing: number;
  isAccurate: boolean;
  hasVibrated: boolean;
}): Alignment {
  const turnDegrees = Math.round(
    calculateTurn(sample.trueHeading, sample.bearing),
  );
  const difference = Math.abs(turnDegrees);
  const isAligned = sample.isAccurate && difference <= ALIGNED_DEGREES;
  return {
    turnDegrees,
    isAligned,
    hasVibrated:
      isAligned || (sample.hasVibrated && difference <= REARM_DEGREES),
  };
}
