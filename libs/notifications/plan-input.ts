import { listResolvedReminders } from '../content';
import { withDefaultAlerts, type PlanInput } from '../core/notification-plan';
import {
  createStorage,
  createTimesContext,
  findActiveLocation,
  type Recording,
} from '../database';
import { createLocale } from '../localization';
import type { Services, Voice } from '../platform';
import { createPlanMessages } from './plan-messages';

/** Returns the selected voice or recording, or the first that exists if `adhanVoiceId` names none. */
export function findSelectedVoice(
  voices: Voice[],
  recordings: Recording[],
  adhanVoiceId: string | null,
): Voice | Recording | undefined {
  const choices = [...voices, ...recordings];
  return choices.find(({ id }) => id === adhanVoiceId) ?? choices[0];
}

/** Reads the repositories, not the store, because it also runs in the background. Undefined until First run is complete. */
export async function readPlanInput(
  services: Services,
): Promise<PlanInput | undefined> {
  const storage = createStorage(services);
  const settings = await storage.settings.load();
  const location = findActiveLocation(
    await storage.locations.listAll(),
    settings.activeLocationId,
  );
  if (!settings.hasCompletedFirstRun || !location) {
    return undefined;
  }
  const voice = findSelectedVoice(
    services.voices,
    await storage.recordings.listAll(),
    settings.adhanVoiceId,
  );
  return {
    alerts: withDefaultAlerts(await storage.prayerAlerts.listAll()),
    reminders: listResolvedReminders(
      await storage.reminders.listAll(),
      settings.language,
    ),
    now: services.clock.getNow(),
    timesContext: createTimesContext(location, settings),
    hijriOffset: settings.hijriOffset,
    mutedDate: settings.mutedDate,
    adhanSound: voice && 'clipName' in voice ? voice.clipName : 'chime',
    messages: createPlanMessages(
      createLocale(settings),
      location,
      services.voices,
    ),
  };
}
