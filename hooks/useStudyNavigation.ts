import { useAppNavigation } from './useAppNavigation';
import { getAccess } from '../domain/access';
import { findMockAttempt } from '../domain/mockExam';
import { isInTopics, type PracticeFilter } from '../domain/practiceFilter';
import type { MockExamId } from '../domain/types/mock';
import type { LessonParams } from '../navigation/types';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectAccessContext, selectOpenQuestions } from '../store/selectors/access';
import { selectCatalog } from '../store/selectors/base';
import { selectVisibleActiveMocks } from '../store/selectors/mocks';
import { startMock } from '../store/thunks/mocks';

type StudyNavigation = {
  isLessonLocked(lessonId: string): boolean;
  openLesson(params: LessonParams): void;
  openPractice(filter: PracticeFilter): void;
  /** Resumes the attempt in progress for `examId`, or starts one. */
  openMock(examId: MockExamId): void;
  openNewMock(examId: MockExamId): void;
};

/** Opens a study activity, or the Paywall when `getAccess` locks it. */
export function useStudyNavigation(): StudyNavigation {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const access = useAppSelector(selectAccessContext);
  const { lessonsById } = useAppSelector(selectCatalog);
  const openQuestions = useAppSelector(selectOpenQuestions);
  const activeMocks = useAppSelector(selectVisibleActiveMocks);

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

  function openNewMock(examId: MockExamId): void {
    // The second tap of a double tap arrives after the session has opened.
    if (!navigation.isFocused()) return;
    const result = dispatch(startMock(examId));
    if (result.status === 'started') {
      navigation.navigate('MockSession', { attemptId: result.attemptId });
    } else navigation.navigate(result.status === 'locked' ? 'Paywall' : 'MockExams');
  }

  function openMock(examId: MockExamId): void {
    const attempt = findMockAttempt(activeMocks, examId);
    if (attempt) navigation.navigate('MockSession', { attemptId: attempt.id });
    else openNewMock(examId);
  }

  return { isLessonLocked, openLesson, openPractice, openMock, openNewMock };
}
