import {
  createTestServices,
  startStore,
} from '../../../test/create-test-services';
import { importRecording, removeRecording } from '..';

async function importFile(file, prepare = () => undefined) {
  const services = await createTestServices();
  const store = await startStore(services);
  services.recordingFiles.pickFile.mockResolvedValue({
    uri: 'picked',
    name: 'My adhan.m4a',
    sizeBytes: 1_000,
    ...file,
  });
  prepare(services);
  const result = await store.dispatch(importRecording());
  return { result, store, fileNames: services.recordingFiles.fileNames };
}

test('an imported recording is named after its file and selected', async () => {
  const { recordings, settings } = (await importFile()).store.getState()
    .userData;
  expect(recordings).toMatchObject([
    { id: settings.adhanVoiceId, name: 'My adhan', durationSec: 168 },
  ]);
});

test('a file over 50 MB is refused without a copy', async () => {
  const { result, fileNames } = await importFile({
    sizeBytes: 50 * 1024 * 1024 + 1,
  });
  expect([result, fileNames.size]).toEqual(['tooLarge', 0]);
});

test('a file that does not decode is refused without a copy', async () => {
  const { result, fileNames } = await importFile({}, ({ audioPlayer }) =>
    audioPlayer.measureDuration.mockRejectedValue(new Error('not audio')),
  );
  expect([result, fileNames.size]).toEqual(['notAudio', 0]);
});

test('a failed write leaves no copy', async () => {
  const { result, fileNames } = await importFile({}, ({ phone }) =>
    phone.update({ isDiskFull: true }),
  );
  expect([result, fileNames.size]).toEqual(['failed', 0]);
});

test('removing a recording deletes its file', async () => {
  const { store, fileNames } = await importFile();
  await store.dispatch(
    removeRecording(store.getState().userData.recordings[0]),
  );
  expect(fileNames.size).toBe(0);
});
