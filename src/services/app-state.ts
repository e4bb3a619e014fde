import { AppState } from 'react-native';
import type { AppStateSource } from '../../libs/platform';

let openPromptCount = 0;

/** Android reports `background` while a permission dialog is open; iOS reports `inactive`. */
function isActive(): boolean {
  return openPromptCount > 0 || AppState.currentState !== 'background';
}

/** Runs `showPrompt`, and treats the app as active until it settles. */
export async function runPermissionPrompt<Result>(
  showPrompt: () => Promise<Result>,
): Promise<Result> {
  openPromptCount += 1;
  try {
    return await showPrompt();
  } finally {
    openPromptCount -= 1;
  }
}

export const appState: AppStateSource = {
  isActive,
  subscribe(listener) {
    let wasActive = isActive();
    const subscription = AppState.addEventListener('change', () => {
      if (isActive() !== wasActive) {
        wasActive = !wasActive;
        listener(wasActive);
      }
    });
    return () => subscription.remove();
  },
};
