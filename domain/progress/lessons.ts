import type { EventOfType } from '../types/events';
import type { LessonProgress, Progress } from '../types/progress';
import { awardXp, XP_PER_LESSON } from '../xp';

function updateLesson(
  progress: Progress,
  { lessonId, at }: EventOfType<'lessonCardViewed' | 'lessonCompleted'>,
  changes: Partial<LessonProgress>,
): void {
  const { lessons } = progress;
  const lesson = lessons[lessonId] ?? { lessonId, completedAt: null, quizScore: 0, cardIndex: 0 };
  progress.lessons = { ...lessons, [lessonId]: { ...lesson, ...changes, lastActiveAt: at } };
}

export function applyLessonCardViewed(
  progress: Progress,
  event: EventOfType<'lessonCardViewed'>,
): void {
  updateLesson(progress, event, { cardIndex: event.cardIndex });
}

export function applyLessonCompleted(
  progress: Progress,
  event: EventOfType<'lessonCompleted'>,
): void {
  const lesson = progress.lessons[event.lessonId];
  if (!lesson?.completedAt) progress.profile = awardXp(progress.profile, XP_PER_LESSON);
  updateLesson(progress, event, {
    completedAt: lesson?.completedAt ?? event.at,
    quizScore: Math.max(lesson?.quizScore ?? 0, event.quizScore),
    cardIndex: 0,
  });
}
