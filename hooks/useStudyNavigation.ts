import { useAppNavigation } from './useAppNavigation';
import { getAccess } from '../domain/access';
import { isInTopics, type PracticeFilter } from '../domain/practiceFilter';
import type { LessonParams } from '../navigation/types';
import { useAppSelector } from '../store/hooks';
import { selectAccessContext, selectOpenQuestions } from '../store/selectors/access';
import { selectCatalog } from '../store/selectors/base';

type StudyNavigation = {
  isLessonLocked(lessonId: string): boolean;
  openLesson(params: LessonParams): void;
  openPractice(filter: PracticeFilter): void;
};

/** Opens a lesson or practice, or the Paywall when `getAccess` locks it. */
export function useStudyNavigation(): StudyNavigation {
  const navigation = useAppNavigation();
  const access = useAppSelector(selectAccessContext);
  const { lessonsById } = useAppSelector(selectCatalog);
  const openQuestions = useAppSelector(selectOpenQuestions);

  function isLessonLocked(lessonId: string): boolean {
    const lesson = lessonsById.get(lessonId);
    return lesson !== undefined && getAccess(access, { kind: 'lesson', lesson }) === 'locked';
  }

  function openLesson(params: LessonParams): void {
    if (isLessonLocked(params.lessonId)) navigation.navigate('Paywall', { lesson: params });
    else if (lessonsById.has(params.lessonId)) navigation.navigate('Lesson', params);
  }

  function openPractice(filter: PracticeFilter): void {
    const isLocked =
      !access.isPaid && !openQuestions.some(question => isInTopics(question, filter));
    if (isLocked) navigation.navigate('Paywall');
    else navigation.navigate('PracticeRound', filter);
  }

  return { isLessonLocked, openLesson, openPractice };
}
