import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
} from 'react';
import type { Services } from './services';

export const ServicesContext = createContext<Services | undefined>(undefined);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices requires a ServicesContext provider');
  }
  return services;
}

export function useIsAppActive(): boolean {
  const { appState } = useServices();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}

/** Keeps the screen on while the calling component is mounted and `isEnabled` is true. */
export function useKeepAwake(isEnabled = true): void {
  const { keepAwake } = useServices();
  useEffect(
    () => (isEnabled ? keepAwake.acquireLock() : undefined),
    [isEnabled, keepAwake],
  );
}
