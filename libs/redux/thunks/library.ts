import { v4 as createUuid } from 'uuid';
import type { ReadingPosition } from '../../database';
import type { AppThunk } from '../types';
import { writeTable } from './write';

export function toggleBookmark(textId: string): AppThunk<boolean> {
  return writeTable('bookmarks', (repository, { userData }, now) => {
    const existing = userData.bookmarks.find(
      bookmark => bookmark.textId === textId,
    );
    return existing
      ? repository.remove(existing.id)
      : repository.save({ id: createUuid(), textId, createdAt: now });
  });
}

export function saveReadingPosition(
  position: Omit<ReadingPosition, 'updatedAt'>,
): AppThunk<boolean> {
  return writeTable('readingPositions', (repository, _state, now) =>
    repository.save({ ...position, updatedAt: now }),
  );
}

export function clearReadingPosition(contentId: string): AppThunk<boolean> {
  return writeTable('readingPositions', repository =>
    repository.remove(contentId),
  );
}
