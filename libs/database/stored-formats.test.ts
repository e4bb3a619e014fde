import { readFileSync } from 'node:fs';
import path from 'node:path';
import { createTestServices } from '../../test/create-test-services';
import {
  createRepositories,
  createStorage,
  migrateDatabase,
  MIGRATIONS,
  SETTINGS_KEY,
} from '.';

const readFixture = name =>
  readFileSync(path.join(__dirname, '../../test/fixtures', name), 'utf8');

const EXPECTED_ROWS = {
  adhanRecords: [{ id: 'played:2027-01-14:fajr', createdAt: 1 }],
  bookmarks: [{ id: 'bookmark', textId: 'dua-kumayl', createdAt: 2 }],
  lessonProgress: [{ lessonId: 'wudu', completedAt: 3 }],
  locations: [
    {
      id: 'qom',
      name: 'Qom',
      localNames: { fa: 'قم' },
      region: 'Qom',
      countryCode: 'IR',
      latitude: 34.64,
      longitude: 50.876,
      timeZone: 'Asia/Tehran',
      elevationM: 928,
      updatedAt: 4,
    },
  ],
  missedWorship: [{ kind: 'fast', missedCount: 6, madeUpCount: 1 }],
  prayerAlerts: [
    { prayer: 'asr', enabled: true, sound: 'beep', offsetMin: -10 },
  ],
  quizResults: [{ chapterId: 'prophet-1', best: 3, total: 5, lastTakenAt: 5 }],
  readingPositions: [
    {
      contentId: 'dua-nudba',
      segmentId: 's060',
      fraction: 0.25,
      progress: 0.38,
      updatedAt: 6,
    },
  ],
  recordings: [
    {
      id: 'recording',
      name: 'اذان',
      fileName: 'recording.mp3',
      durationSec: 168.5,
      createdAt: 7,
    },
  ],
  reminders: [
    {
      id: 'reminder',
      eventId: 'ashura',
      textId: null,
      leadDays: 1,
      time: '20:00',
      enabled: true,
      osIds: ['reminder:reminder:2027-06-15'],
      createdAt: 8,
    },
  ],
  scheduledNotifications: [
    { osId: 'prayer:2027-01-15:fajr', prayer: 'fajr', fireAt: 9 },
  ],
  tasbihCounters: [{ mode: 'free', count: 55, target: 70 }],
};

describe.each(MIGRATIONS.map((_statements, index) => index + 1))(
  'format %i',
  version => {
    test('its database opens whole', async () => {
      const { database } = await createTestServices({ city: null });
      await database.runTransaction([
        { sql: readFixture(`format-${version}.sql`) },
      ]);
      await migrateDatabase(database);
      const tables = Object.entries(createRepositories(database)).map(
        async ([name, repository]) => [name, await repository.listAll()],
      );
      expect(Object.fromEntries(await Promise.all(tables))).toEqual(
        EXPECTED_ROWS,
      );
    });

    test('its settings open whole', async () => {
      const services = await createTestServices({ city: null });
      const json = readFixture(`format-${version}.settings.json`);
      await services.settingsStorage.setItem(SETTINGS_KEY, json);
      expect(await createStorage(services).settings.load()).toEqual(
        JSON.parse(json).settings,
      );
    });
  },
);
