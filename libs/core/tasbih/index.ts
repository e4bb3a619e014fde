export const TASBIH_MODES = ['fatima', 'salawat', 'free'] as const;
export const MAX_TASBIH_TARGET = 100_000;

export type TasbihMode = (typeof TASBIH_MODES)[number];

export interface TasbihCounter {
  mode: TasbihMode;
  count: number;
  target: number;
}

export interface TasbihProgress {
  stageIndex: number;
  stageCount: number;
  stageTarget: number;
  /** True if the latest tap ended a stage. */
  isAtStageEnd: boolean;
  isComplete: boolean;
}

/** Allahu akbar, al-hamdu lillah, subhan Allah. */
const FATIMA_STAGE_TARGETS = [34, 33, 33];

export function createTasbihCounter(mode: TasbihMode): TasbihCounter {
  return { mode, count: 0, target: 100 };
}

export function getTasbihProgress({
  mode,
  count,
  target,
}: TasbihCounter): TasbihProgress {
  const stageTargets = mode === 'fatima' ? FATIMA_STAGE_TARGETS : [target];
  let stageIndex = 0;
  let stageCount = count;
  while (
    stageIndex < stageTargets.length - 1 &&
    stageCount >= stageTargets[stageIndex]
  ) {
    stageCount -= stageTargets[stageIndex];
    stageIndex += 1;
  }
  return {
    stageIndex,
    stageCount,
    stageTarget: stageTargets[stageIndex],
    isAtStageEnd: count === target || (stageIndex > 0 && stageCount === 0),
    isComplete: count >= target,
  };
}

/** The Tasbih of Lady Fatima stops at its hundred; the other modes count past their target. */
export function addToCount(
  counter: TasbihCounter,
  delta: number,
): TasbihCounter {
  const maximum = counter.mode === 'fatima' ? counter.target : Infinity;
  return {
    ...counter,
    count: Math.max(0, Math.min(maximum, counter.count + delta)),
  };
}
