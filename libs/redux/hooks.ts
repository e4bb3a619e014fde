import { useDispatch, useSelector } from 'react-redux';
import type { SavedLocation, Settings } from '../database';
import type { TimesContext } from '../core/prayer-schedule';
import { selectActiveLocation, selectTimesContext } from './selectors';
import type { AppDispatch, RootState } from './types';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useSetting<Name extends keyof Settings>(
  name: Name,
): Settings[Name] {
  return useAppSelector(state => state.userData.settings[name]);
}

/** For screens that are reached only once a location is saved. */
export function useActiveLocation(): SavedLocation {
  return requireValue(useAppSelector(selectActiveLocation));
}

/** For screens that are reached only once a location is saved. */
export function useTimesContext(): TimesContext {
  return requireValue(useAppSelector(selectTimesContext));
}

function requireValue<Value>(value: Value | undefined): Value {
  if (!value) {
    throw new Error('This screen requires a saved location');
  }
  return value;
}
