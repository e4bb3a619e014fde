import type { Settings } from '../../database';
import { selectActiveLocation } from '../selectors';
import type { AppThunk } from '../types';
import { writeUserData } from './write';

/** `changes` can be a function of the current settings, for a change that builds on earlier ones. */
export function updateSettings(
  changes: Partial<Settings> | ((current: Settings) => Partial<Settings>),
): AppThunk<boolean> {
  return writeUserData(async ({ storage }, { userData }) => {
    const settings = {
      ...userData.settings,
      ...(typeof changes === 'function' ? changes(userData.settings) : changes),
    };
    await storage.settings.save(settings);
    return { settings };
  });
}

export function dismissMethodPrompt(): AppThunk<boolean> {
  return (dispatch, getState) => {
    const countryCode = selectActiveLocation(getState())?.countryCode ?? '';
    return dispatch(
      updateSettings(current => ({
        methodPromptCountryCodes: [
          ...current.methodPromptCountryCodes,
          countryCode,
        ],
      })),
    );
  };
}
