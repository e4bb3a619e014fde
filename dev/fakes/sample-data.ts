import { findNearestCity } from '../../libs/core/cities';
import {
  createStorage,
  migrateDatabase,
  type Settings,
} from '../../libs/database';
import type { Services } from '../../libs/platform';
import { PLACES, type PlaceName } from './phone-state';

/** Stores what First run would, with `place` as the manual location. */
export async function seedFirstRun(
  services: Services,
  place: PlaceName,
  settings: Partial<Settings> = {},
): Promise<void> {
  const storage = createStorage(services);
  await migrateDatabase(services.database);
  await storage.locations.save({
    ...findNearestCity(PLACES[place]),
    ...PLACES[place],
    id: place,
    elevationM: 0,
    updatedAt: 1,
  });
  await storage.settings.save({
    ...(await storage.settings.load()),
    hasCompletedFirstRun: true,
    activeLocationId: place,
    methodPromptCountryCodes: ['IR', 'IQ'],
    ...settings,
  });
}

/** Stores the data of a user of a few weeks. */
export async function seedActivity(services: Services): Promise<void> {
  const storage = createStorage(services);
  const reminder = {
    eventId: null,
    textId: null,
    enabled: true,
    osIds: [],
    createdAt: 1,
  };
  await storage.bookmarks.save(
    { id: 'first', textId: 'dua-kumayl', createdAt: 1 },
    { id: 'second', textId: 'ziyarat-ashura', createdAt: 2 },
  );
  await storage.readingPositions.save({
    contentId: 'dua-nudba',
    segmentId: 's060',
    fraction: 0,
    progress: 0.38,
    updatedAt: 1,
  });
  await storage.lessonProgress.save(
    ...['tawhid', 'adl', 'nubuwwa', 'wudu'].map(lessonId => ({
      lessonId,
      completedAt: 1,
    })),
  );
  await storage.quizResults.save(
    ...[5, 3, 4].map((best, index) => ({
      chapterId: `prophet-${index + 1}`,
      best,
      total: 5,
      lastTakenAt: 1,
    })),
  );
  await storage.reminders.save(
    { ...reminder, id: 'first', eventId: 'ashura', leadDays: 1, time: '20:00' },
    {
      ...reminder,
      id: 'second',
      textId: 'dua-kumayl',
      leadDays: 0,
      time: null,
    },
  );
  await storage.tasbihCounters.save({ mode: 'fatima', count: 55, target: 100 });
  await storage.missedWorship.save(
    { kind: 'fajr', missedCount: 30, madeUpCount: 12 },
    { kind: 'fast', missedCount: 6, madeUpCount: 1 },
  );
}
