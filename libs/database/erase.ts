import type { Services } from '../platform';
import { SETTINGS_KEY } from './settings';

/** Present from the start of an erase to its end, so that an interrupted one resumes. */
const ERASE_MARKER_KEY = 'misbah.erasePending';

export async function isErasePending({
  settingsStorage,
}: Services): Promise<boolean> {
  return (await settingsStorage.getItem(ERASE_MARKER_KEY)) !== null;
}

/** Deletes the database file instead of its rows, so that nothing stays in free pages. Migrate again afterwards. */
export async function eraseUserData(services: Services): Promise<void> {
  const { audioPlayer, database, notifier, recordingFiles, settingsStorage } =
    services;
  // A full disk cannot take the marker, and must not keep the user from erasing.
  await settingsStorage
    .setItem(ERASE_MARKER_KEY, 'true')
    .catch(() => undefined);
  audioPlayer.stopAll();
  await notifier.cancelAllNotifications();
  await database.deleteDatabase();
  await recordingFiles.deleteAllFiles();
  await settingsStorage.removeItem(SETTINGS_KEY);
  await settingsStorage.removeItem(ERASE_MARKER_KEY);
}
