import type { MissedWorship } from '../core/missed-worship';
import type { PrayerAlert } from '../core/notification-plan';
import type { Reminder } from '../core/reminders';
import type { TasbihCounter } from '../core/tasbih';
import type { SqlConnection } from '../platform';
import type {
  AdhanRecord,
  Bookmark,
  LessonProgress,
  QuizResult,
  ReadingPosition,
  Recording,
  SavedLocation,
  ScheduledNotification,
} from './entities';
import { createRepository, type Repository } from './repository';

export interface ReminderRepository extends Repository<Reminder> {
  /** Updates `osIds` alone, so that it cannot undo a concurrent edit or deletion. */
  replaceOsIds(
    notifications: { id: string; reminderId?: string }[],
  ): Promise<void>;
}

export interface Repositories {
  adhanRecords: Repository<AdhanRecord>;
  bookmarks: Repository<Bookmark>;
  lessonProgress: Repository<LessonProgress>;
  locations: Repository<SavedLocation>;
  missedWorship: Repository<MissedWorship>;
  prayerAlerts: Repository<PrayerAlert>;
  quizResults: Repository<QuizResult>;
  readingPositions: Repository<ReadingPosition>;
  recordings: Repository<Recording>;
  reminders: ReminderRepository;
  scheduledNotifications: Repository<ScheduledNotification>;
  tasbihCounters: Repository<TasbihCounter>;
}

function createReminderRepository(database: SqlConnection): ReminderRepository {
  return {
    ...createRepository<Reminder>(database, {
      table: 'Reminder',
      key: 'id',
      orderBy: 'createdAt',
      booleanFields: ['enabled'],
      jsonFields: ['osIds'],
    }),
    replaceOsIds: notifications => {
      const reminderIds = new Set(
        notifications.flatMap(({ reminderId }) => reminderId ?? []),
      );
      const updates = [...reminderIds].map(reminderId => {
        const osIds = notifications
          .filter(notification => notification.reminderId === reminderId)
          .map(({ id }) => id);
        return {
          sql: 'UPDATE Reminder SET osIds = ? WHERE id = ?',
          params: [JSON.stringify(osIds), reminderId],
        };
      });
      return database.runTransaction([
        { sql: "UPDATE Reminder SET osIds = '[]'" },
        ...updates,
      ]);
    },
  };
}

export function createRepositories(database: SqlConnection): Repositories {
  return {
    adhanRecords: createRepository(database, {
      table: 'AdhanRecord',
      key: 'id',
    }),
    bookmarks: createRepository(database, { table: 'Bookmark', key: 'id' }),
    lessonProgress: createRepository(database, {
      table: 'LessonProgress',
      key: 'lessonId',
    }),
    locations: createRepository<SavedLocation>(database, {
      table: 'SavedLocation',
      key: 'id',
      orderBy: 'updatedAt',
      jsonFields: ['localNames'],
    }),
    missedWorship: createRepository(database, {
      table: 'MissedWorship',
      key: 'kind',
    }),
    prayerAlerts: createRepository<PrayerAlert>(database, {
      table: 'PrayerAlert',
      key: 'prayer',
      booleanFields: ['enabled'],
    }),
    quizResults: createRepository(database, {
      table: 'QuizResult',
      key: 'chapterId',
    }),
    readingPositions: createRepository<ReadingPosition>(database, {
      table: 'ReadingPosition',
      key: 'contentId',
      orderBy: 'updatedAt',
    }),
    recordings: createRepository<Recording>(database, {
      table: 'Recording',
      key: 'id',
      orderBy: 'createdAt',
    }),
    reminders: createReminderRepository(database),
    scheduledNotifications: createRepository(database, {
      table: 'ScheduledNotification',
      key: 'osId',
    }),
    tasbihCounters: createRepository(database, {
      table: 'TasbihCounter',
      key: 'mode',
    }),
  };
}
