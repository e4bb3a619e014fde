import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from '../../libs/platform';

const FEEDBACK_TYPES = {
  tap: 'impactLight',
  stageComplete: 'notificationSuccess',
  aligned: 'impactMedium',
} as const;

export const haptics: Haptics = {
  playEffect(effect) {
    // Without this option Android does not vibrate in silent mode, which is usual during prayer.
    trigger(FEEDBACK_TYPES[effect], { ignoreAndroidSystemSettings: true });
  },
};
