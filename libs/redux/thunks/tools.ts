import {
  adjustCounts,
  type MissedWorship,
  type WorshipKind,
} from '../../core/missed-worship';
import {
  addToCount,
  getTasbihProgress,
  type TasbihCounter,
  type TasbihMode,
} from '../../core/tasbih';
import { selectMissedWorship, selectTasbihCounter } from '../selectors';
import type { AppThunk } from '../types';
import { readTables, writeTable, writeUserData } from './write';

/** Adds `delta` to the stored count. The haptic follows the write, so a tap that was felt was counted. */
export function countTasbih(
  mode: TasbihMode,
  delta: 1 | -1,
): AppThunk<boolean> {
  return writeUserData(async ({ storage, services }, state) => {
    const counter = addToCount(selectTasbihCounter(state, mode), delta);
    await storage.tasbihCounters.save(counter);
    services.haptics.playEffect(
      delta > 0 && getTasbihProgress(counter).isAtStageEnd
        ? 'stageComplete'
        : 'tap',
    );
    return readTables(storage, ['tasbihCounters']);
  });
}

export function saveTasbihCounter(counter: TasbihCounter): AppThunk<boolean> {
  return writeTable('tasbihCounters', repository => repository.save(counter));
}

export function adjustMissedWorship(
  kinds: readonly WorshipKind[],
  delta: { missed?: number; madeUp?: number },
): AppThunk<boolean> {
  return writeTable('missedWorship', (repository, state) =>
    repository.save(
      ...selectMissedWorship(state)
        .filter(({ kind }) => kinds.includes(kind))
        .map(entry => adjustCounts(entry, delta)),
    ),
  );
}

export function restoreMissedWorship(
  entries: MissedWorship[],
): AppThunk<boolean> {
  return writeTable('missedWorship', repository => repository.save(...entries));
}
