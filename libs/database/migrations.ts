import type { SqlConnection } from '../platform';

/**
 * `MIGRATIONS[n]` takes the database from version n to n + 1, one statement
 * per string. A released migration never changes: append a new one.
 */
export const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE SavedLocation (
      id TEXT PRIMARY KEY, name TEXT NOT NULL, localNames TEXT NOT NULL, region TEXT NOT NULL,
      countryCode TEXT NOT NULL, latitude REAL NOT NULL, longitude REAL NOT NULL,
      timeZone TEXT NOT NULL, elevationM REAL NOT NULL, updatedAt INTEGER NOT NULL)`,
    `CREATE TABLE PrayerAlert (
      prayer TEXT PRIMARY KEY, enabled INTEGER NOT NULL, sound TEXT NOT NULL, offsetMin INTEGER NOT NULL)`,
    `CREATE TABLE ScheduledNotification (
      osId TEXT PRIMARY KEY, prayer TEXT NOT NULL, fireAt INTEGER NOT NULL)`,
    `CREATE TABLE Bookmark (
      id TEXT PRIMARY KEY, textId TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL)`,
    `CREATE TABLE ReadingPosition (
      contentId TEXT PRIMARY KEY, segmentId TEXT NOT NULL, fraction REAL NOT NULL,
      progress REAL NOT NULL, updatedAt INTEGER NOT NULL)`,
    `CREATE TABLE LessonProgress (
      lessonId TEXT PRIMARY KEY, completedAt INTEGER NOT NULL)`,
    `CREATE TABLE QuizResult (
      chapterId TEXT PRIMARY KEY, best INTEGER NOT NULL, total INTEGER NOT NULL, lastTakenAt INTEGER NOT NULL)`,
    `CREATE TABLE Reminder (
      id TEXT PRIMARY KEY, eventId TEXT, textId TEXT, leadDays INTEGER NOT NULL, time TEXT,
      enabled INTEGER NOT NULL, osIds TEXT NOT NULL, createdAt INTEGER NOT NULL)`,
    `CREATE TABLE AdhanRecord (
      id TEXT PRIMARY KEY, createdAt INTEGER NOT NULL)`,
    `CREATE TABLE Recording (
      id TEXT PRIMARY KEY, name TEXT NOT NULL, fileName TEXT NOT NULL,
      durationSec REAL NOT NULL, createdAt INTEGER NOT NULL)`,
    `CREATE TABLE TasbihCounter (
      mode TEXT PRIMARY KEY, count INTEGER NOT NULL, target INTEGER NOT NULL)`,
    `CREATE TABLE MissedWorship (
      kind TEXT PRIMARY KEY, missedCount INTEGER NOT NULL, madeUpCount INTEGER NOT NULL)`,
  ],
];

/** Applies the pending migrations in one transaction, so a failure leaves the database as it was. */
export async function migrateDatabase(
  database: SqlConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [{ user_version: version }] = await database.query<{
    user_version: number;
  }>('PRAGMA user_version');
  if (version > migrations.length) {
    throw new Error(
      `Database version ${version} is newer than the supported version ${migrations.length}`,
    );
  }
  if (version < migrations.length) {
    const statements = [
      ...migrations.slice(version).flat(),
      `PRAGMA user_version = ${migrations.length}`,
    ];
    await database.runTransaction(statements.map(sql => ({ sql })));
  }
}
