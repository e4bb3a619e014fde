import initSqlJs from 'sql.js';
import { createFakeDeviceServices } from '../dev/fakes/device';
import { createFakeNotifier } from '../dev/fakes/notifier';
import { createPhone } from '../dev/fakes/phone-state';
import { seedFirstRun } from '../dev/fakes/sample-data';
import {
  createFakeDatabase,
  createFakeSettingsStorage,
} from '../dev/fakes/storage';
import { createPreviewVoices } from '../dev/fakes/voices';
import { createAppStore, startApp } from '../libs/redux';
import { syncMutex } from '../libs/notifications';

/** A Thursday afternoon in Karbala, 5 Sha'ban 1448. */
const DEFAULT_NOW = '2027-01-14T13:11:00Z';

function createMemoryDisk() {
  const items = new Map();
  return {
    items,
    getItem: key => items.get(key) ?? null,
    setItem: (key, value) => items.set(key, value),
    removeItem: key => items.delete(key),
  };
}

function createMemoryRecordingFiles() {
  const fileNames = new Set();
  return {
    fileNames,
    pickFile: jest.fn(),
    copyFile: async (_file, fileName) => fileNames.add(fileName),
    getUri: fileName => `file:///${fileName}`,
    deleteFile: async fileName => fileNames.delete(fileName),
    deleteAllFiles: async () => fileNames.clear(),
  };
}

/** Fakes on an in-memory SQLite database, with a clock that moves only when it is set. `city: null` leaves First run to do. */
export async function createTestServices({
  city = 'karbala',
  settings = {},
  ...phoneState
} = {}) {
  const phone = createPhone({
    now: DEFAULT_NOW,
    notifications: 'granted',
    ...phoneState,
  });
  phone.getNow = () => Date.parse(phone.getState().now);
  const disk = createMemoryDisk();
  const stopPlayback = jest.fn();
  const services = {
    ...createFakeDeviceServices(phone),
    phone,
    disk,
    audioPlayer: {
      play: jest.fn(() => stopPlayback),
      stopPlayback,
      stopAll: jest.fn(),
      measureDuration: jest.fn(async () => 168),
    },
    chime: { uri: 'chime' },
    database: createFakeDatabase(phone, await initSqlJs()),
    notifier: createFakeNotifier(phone),
    recordingFiles: createMemoryRecordingFiles(),
    settingsStorage: createFakeSettingsStorage(phone, disk),
    TimePicker: () => null,
    voices: phone.getState().hasVoices
      ? createPreviewVoices(index => ({ uri: `tone-${index}` }))
      : [],
  };
  if (city) {
    await seedFirstRun(services, city, settings);
  }
  return services;
}

export async function waitForSync() {
  await syncMutex.runExclusive(() => undefined);
}

/** Starts the store as App does. */
export async function startStore(services) {
  const store = createAppStore(services);
  await store.dispatch(startApp());
  await waitForSync();
  return store;
}
