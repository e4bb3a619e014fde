import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { KeepAwake } from '../../libs/platform';

let lockCount = 0;

export const keepAwake: KeepAwake = {
  acquireLock() {
    lockCount += 1;
    const tag = `lock-${lockCount}`;
    // Both calls reject on Android when the activity has been destroyed.
    activateKeepAwakeAsync(tag).catch(console.warn);
    return () => {
      deactivateKeepAwake(tag).catch(console.warn);
    };
  },
};
