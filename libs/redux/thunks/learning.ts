import { selectQuizResult } from '../selectors';
import type { AppThunk } from '../types';
import { writeTable } from './write';

export function setLessonCompleted(
  lessonId: string,
  isCompleted: boolean,
): AppThunk<boolean> {
  return writeTable('lessonProgress', (repository, _state, now) =>
    isCompleted
      ? repository.save({ lessonId, completedAt: now })
      : repository.remove(lessonId),
  );
}

export function recordQuizScore(
  chapterId: string,
  score: number,
  total: number,
): AppThunk<boolean> {
  return writeTable('quizResults', (repository, state, now) => {
    const previousBest = selectQuizResult(state, chapterId)?.best ?? 0;
    return repository.save({
      chapterId,
      best: Math.max(score, previousBest),
      total,
      lastTakenAt: now,
    });
  });
}
