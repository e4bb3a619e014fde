import { v4 as createUuid } from 'uuid';
import type { Recording } from '../../database';
import type { PickedFile, Services } from '../../platform';
import { sessionChanged } from '../session-slice';
import type { AppThunk } from '../types';
import { updateSettings } from './settings';
import { readTables, writeTable, writeUserData } from './write';

export const MAX_RECORDING_NAME_LENGTH = 60;

const MAX_RECORDING_BYTES = 50 * 1024 * 1024;
const FILE_EXTENSION = /\.[a-z0-9]{1,5}$/i;

export type ImportResult =
  'imported' | 'cancelled' | 'tooLarge' | 'notAudio' | 'failed';

/** Copies `file` into app storage. Returns undefined, and keeps no copy, if it does not decode. */
async function copyRecording(
  file: PickedFile,
  { audioPlayer, clock, recordingFiles }: Services,
): Promise<Recording | undefined> {
  const id = createUuid();
  // iOS chooses the decoder by the extension.
  const fileName = id + (file.name.match(FILE_EXTENSION)?.[0] ?? '');
  await recordingFiles.copyFile(file, fileName);
  try {
    const durationSec = await audioPlayer.measureDuration(
      recordingFiles.getUri(fileName),
    );
    const name = (file.name.replace(FILE_EXTENSION, '') || file.name).slice(
      0,
      MAX_RECORDING_NAME_LENGTH,
    );
    return { id, name, fileName, durationSec, createdAt: clock.getNow() };
  } catch {
    await recordingFiles.deleteFile(fileName);
    return undefined;
  }
}

export function saveRecording(recording: Recording): AppThunk<boolean> {
  return writeTable('recordings', repository => repository.save(recording));
}

/** Lets the user pick a file, stores it and selects it as the voice. */
export function importRecording(): AppThunk<ImportResult> {
  return async (dispatch, _getState, { services }) => {
    try {
      const file = await services.recordingFiles.pickFile();
      if (!file) {
        return 'cancelled';
      }
      if (file.sizeBytes > MAX_RECORDING_BYTES) {
        return 'tooLarge';
      }
      const recording = await copyRecording(file, services);
      if (!recording) {
        return 'notAudio';
      }
      if (!(await dispatch(saveRecording(recording)))) {
        await services.recordingFiles.deleteFile(recording.fileName);
        return 'failed';
      }
      await dispatch(updateSettings({ adhanVoiceId: recording.id }));
      return 'imported';
    } catch {
      dispatch(sessionChanged({ errorKey: 'errors.saveFailed' }));
      return 'failed';
    }
  };
}

export function removeRecording({
  id,
  fileName,
}: Recording): AppThunk<boolean> {
  return writeUserData(async ({ storage, services }) => {
    await storage.recordings.remove(id);
    await services.recordingFiles.deleteFile(fileName);
    return readTables(storage, ['recordings']);
  });
}
