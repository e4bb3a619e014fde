import { seedActivity } from '../../../dev/fakes/sample-data';
import {
  createTestServices,
  startStore,
  waitForSync,
} from '../../../test/create-test-services';
import {
  claimAutomaticAdhan,
  deleteAllData,
  importRecording,
  savePrayerAlert,
  saveReadingPosition,
  startApp,
  toggleBookmark,
} from '..';

async function listNonEmptyTables({ database }) {
  const tables = await database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  const rowLists = await Promise.all(
    tables.map(({ name }) => database.query(`SELECT 1 FROM ${name}`)),
  );
  return {
    tableCount: tables.length,
    nonEmptyCount: rowLists.filter(rows => rows.length > 0).length,
  };
}

async function startPopulatedStore() {
  const services = await createTestServices({ now: '2027-01-14T17:37+03:00' });
  await seedActivity(services);
  const store = await startStore(services);
  services.recordingFiles.pickFile.mockResolvedValue({
    uri: 'picked',
    name: 'adhan.mp3',
    sizeBytes: 1,
  });
  await store.dispatch(importRecording());
  await store.dispatch(
    savePrayerAlert({
      prayer: 'asr',
      enabled: true,
      sound: 'beep',
      offsetMin: 0,
    }),
  );
  await store.dispatch(claimAutomaticAdhan());
  await waitForSync();
  return { services, store };
}

describe('deleteAllData', () => {
  test('empties every table of the schema', async () => {
    const { services, store } = await startPopulatedStore();
    const { tableCount, nonEmptyCount } = await listNonEmptyTables(services);
    expect(nonEmptyCount).toBe(tableCount);
    await store.dispatch(deleteAllData());
    await waitForSync();
    expect(await listNonEmptyTables(services)).toEqual({
      tableCount,
      nonEmptyCount: 0,
    });
  });

  test('leaves no settings, recordings or notifications', async () => {
    const { services, store } = await startPopulatedStore();
    await store.dispatch(deleteAllData());
    await waitForSync();
    expect([
      services.disk.items.size,
      services.recordingFiles.fileNames.size,
      services.phone.getState().pendingNotifications.length,
    ]).toEqual([0, 0, 0]);
  });

  test('stops audio', async () => {
    const { services, store } = await startPopulatedStore();
    await store.dispatch(deleteAllData());
    expect(services.audioPlayer.stopAll).toHaveBeenCalled();
  });

  test('completes on the next start after an interruption', async () => {
    const { services, store } = await startPopulatedStore();
    jest
      .spyOn(services.database, 'deleteDatabase')
      .mockRejectedValueOnce(new Error('process killed'));
    await store.dispatch(deleteAllData());
    await startStore(services);
    expect((await listNonEmptyTables(services)).nonEmptyCount).toBe(0);
  });

  test('works on a full disk', async () => {
    const { services, store } = await startPopulatedStore();
    jest
      .spyOn(services.settingsStorage, 'setItem')
      .mockRejectedValueOnce(new Error('disk is full'));
    await store.dispatch(deleteAllData());
    expect((await listNonEmptyTables(services)).nonEmptyCount).toBe(0);
  });

  test('drops a write from a screen that is closing', async () => {
    const { store } = await startPopulatedStore();
    await Promise.all([
      store.dispatch(deleteAllData()),
      store.dispatch(
        saveReadingPosition({
          contentId: 'dua-ahd',
          segmentId: 's002',
          fraction: 0,
          progress: 0.1,
        }),
      ),
    ]);
    expect(store.getState().userData.readingPositions).toEqual([]);
  });
});

test('an unreadable database is kept, and opens on a later retry', async () => {
  const services = await createTestServices();
  services.phone.update({ isDatabaseUnreadable: true });
  const store = await startStore(services);
  services.phone.update({ isDatabaseUnreadable: false });
  await store.dispatch(startApp());
  expect(store.getState().userData.locations).toHaveLength(1);
});

test('a failed write leaves the user data unchanged', async () => {
  const services = await createTestServices();
  const store = await startStore(services);
  const userDataBefore = store.getState().userData;
  services.phone.update({ isDiskFull: true });
  await store.dispatch(toggleBookmark('dua-kumayl'));
  expect(store.getState().userData).toBe(userDataBefore);
});
