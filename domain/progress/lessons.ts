import type { EventOfType } from '../types/events';
import type { LessonProgress, Progress } from '../types/progress';
import { awardXp, XP_PER_LESSON } from '../xp';

function markLessonActive(progress: Progress, lessonId: string, at: string): LessonProgress {
  const lesson = (progress.lessons[lessonId] ??= {
    lessonId,
    completedAt: null,
    quizScore: 0,
    cardIndex: 0,
    lastActiveAt: at,
  });
  lesson.lastActiveAt = at;
  return lesson;
}

export function applyLessonCardViewed(
  progress: Progress,
  event: EventOfType<'lessonCardViewed'>,
): void {
  markLessonActive(progress, event.lessonId, event.at).cardIndex = event.cardIndex;
}

export function applyLessonCompleted(
  progress: Progress,
  event: EventOfType<'lessonCompleted'>,
): void {
  const lesson = markLessonActive(progress, event.lessonId, event.at);
  if (lesson.completedAt === null) {
    lesson.completedAt = event.at;
    progress.profile = awardXp(progress.profile, XP_PER_LESSON);
  }
  lesson.quizScore = Math.max(lesson.quizScore, event.quizScore);
  lesson.cardIndex = 0;
}
