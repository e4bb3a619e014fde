import type { TimesContext } from '../core/prayer-schedule';
import type { Services } from '../platform';
import type { SavedLocation } from './entities';
import { createRepositories, type Repositories } from './repositories';
import {
  createSettingsRepository,
  type Settings,
  type SettingsRepository,
} from './settings';

export interface Storage extends Repositories {
  settings: SettingsRepository;
}

export function createStorage(services: Services): Storage {
  return {
    ...createRepositories(services.database),
    settings: createSettingsRepository(services),
  };
}

/** Falls back to the latest saved location if `activeLocationId` names none. */
export function findActiveLocation(
  locations: SavedLocation[],
  activeLocationId: string | null,
): SavedLocation | undefined {
  return (
    locations.find(({ id }) => id === activeLocationId) ??
    locations[locations.length - 1]
  );
}

export function createTimesContext(
  { latitude, longitude, timeZone }: SavedLocation,
  { methodId, corrections }: Pick<Settings, 'methodId' | 'corrections'>,
): TimesContext {
  return { latitude, longitude, timeZone, methodId, corrections };
}
