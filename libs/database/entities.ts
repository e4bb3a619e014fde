import type { City } from '../core/cities';
import type { Prayer } from '../core/prayer-times';

/** The id of the saved location that automatic mode keeps up to date. */
export const DEVICE_LOCATION_ID = 'device';

export interface SavedLocation extends City {
  /** Stored, but not applied to the times: published timetables do not apply it. */
  elevationM: number;
  updatedAt: number;
}

export interface ScheduledNotification {
  osId: string;
  prayer: Prayer;
  fireAt: number;
}

export interface Bookmark {
  id: string;
  textId: string;
  createdAt: number;
}

export interface ReadingPosition {
  /** A text or chapter id. */
  contentId: string;
  segmentId: string;
  /** The part of the segment that is above the viewport, from 0 to 1. */
  fraction: number;
  /** The part of the whole that has been read, from 0 to 1. */
  progress: number;
  updatedAt: number;
}

export interface LessonProgress {
  lessonId: string;
  completedAt: number;
}

export interface QuizResult {
  chapterId: string;
  best: number;
  total: number;
  lastTakenAt: number;
}

/** Records that a prayer's adhan has played, or that its alert has been tapped. */
export interface AdhanRecord {
  /** `played:<date>:<prayer>` or `tapped:<date>:<prayer>`. */
  id: string;
  createdAt: number;
}

/** An imported adhan. */
export interface Recording {
  id: string;
  name: string;
  fileName: string;
  durationSec: number;
  createdAt: number;
}
