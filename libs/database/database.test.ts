import { createTestServices } from '../../test/create-test-services';
import { createStorage, migrateDatabase, MIGRATIONS, SETTINGS_KEY } from '.';

describe('migrateDatabase', () => {
  test('a failed migration leaves the schema and version as they were', async () => {
    const { database } = await createTestServices();
    await expect(
      migrateDatabase(database, [
        ...MIGRATIONS,
        ['DROP TABLE SavedLocation', 'NOT SQL'],
      ]),
    ).rejects.toThrow('syntax error');
    expect(
      await database.query(
        'SELECT id, (SELECT user_version FROM pragma_user_version) AS version FROM SavedLocation',
      ),
    ).toEqual([{ id: 'karbala', version: MIGRATIONS.length }]);
  });

  test('a database from a later release is refused', async () => {
    const { database } = await createTestServices();
    await database.runTransaction([{ sql: 'PRAGMA user_version = 99' }]);
    await expect(migrateDatabase(database)).rejects.toThrow(
      'version 99 is newer',
    );
  });
});

describe('repositories', () => {
  test('text that looks like SQL stays text', async () => {
    const { recordings } = createStorage(await createTestServices());
    const recording = {
      id: "a'b",
      name: "'); DROP TABLE Recording; --",
      fileName: 'a.mp3',
      durationSec: 1,
      createdAt: 1,
    };
    await recordings.save(recording);
    expect(await recordings.listAll()).toEqual([recording]);
  });

  test('saving several rows is all or nothing', async () => {
    const { lessonProgress } = createStorage(await createTestServices());
    await expect(
      lessonProgress.save(
        { lessonId: 'adl', completedAt: 1 },
        { lessonId: 'wudu', completedAt: null },
      ),
    ).rejects.toThrow('NOT NULL');
    expect(await lessonProgress.listAll()).toEqual([]);
  });
});

describe('settings', () => {
  async function loadSettings(json, phoneState) {
    const services = await createTestServices({ city: null, ...phoneState });
    await services.settingsStorage.setItem(SETTINGS_KEY, json);
    return createStorage(services).settings.load();
  }

  test.each([
    ['hijriOffset', 7, 0],
    ['textScale', '2', 1],
    ['corrections', { fajr: 99 }, {}],
    ['theme', null, 'system'],
  ])(
    'an invalid %s falls back alone',
    async (field, invalidValue, expectedValue) => {
      const settings = await loadSettings(
        JSON.stringify({
          version: 1,
          settings: { language: 'tr', [field]: invalidValue },
        }),
      );
      expect(settings).toMatchObject({
        language: 'tr',
        [field]: expectedValue,
      });
    },
  );

  test('unparsable JSON gives the defaults', async () => {
    expect(await loadSettings('{"settings":')).toMatchObject({
      methodId: 'jafari',
    });
  });

  test.each([
    ['az-Latn-AZ', 'az'],
    ['de-DE', 'en'],
  ])('a device in %s defaults to %s', async (deviceLanguage, language) => {
    expect(await loadSettings('{}', { deviceLanguage })).toMatchObject({
      language,
    });
  });
});
