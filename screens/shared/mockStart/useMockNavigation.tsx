import { MockStartSheet } from './MockStartSheet';
import { useSheetSetter } from '../../../components/overlays/SheetProvider';
import { getAccess } from '../../../domain/access';
import { findMockAttempt } from '../../../domain/mockExam';
import type { MockExamId } from '../../../domain/types/mock';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectAccessContext } from '../../../store/selectors/access';
import { selectVisibleActiveMocks } from '../../../store/selectors/mocks';
import { startMock } from '../../../store/thunks/mocks';

type MockNavigation = {
  /** Resumes the attempt in progress for `examId`, or else calls `openNewMock`. */
  openMock(examId: MockExamId): void;
  /** Opens MockStartSheet, or the Paywall when `getAccess` locks a new attempt. */
  openNewMock(examId: MockExamId): void;
};

export function useMockNavigation(): MockNavigation {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const setSheet = useSheetSetter();
  const access = useAppSelector(selectAccessContext);
  const activeMocks = useAppSelector(selectVisibleActiveMocks);

  function openSession(attemptId: string): void {
    setSheet(null);
    navigation.navigate('MockSession', { attemptId });
  }

  function startAttempt(examId: MockExamId): void {
    setSheet(null);
    // The second tap of a double tap arrives after the session has opened.
    if (!navigation.isFocused()) return;
    const result = dispatch(startMock(examId));
    if (result.status === 'started') openSession(result.attemptId);
    else navigation.navigate(result.status === 'locked' ? 'Paywall' : 'MockExams');
  }

  function openNewMock(examId: MockExamId): void {
    if (getAccess(access, { kind: 'mock', examId }) === 'locked') {
      navigation.navigate('Paywall');
      return;
    }
    const attempt = findMockAttempt(activeMocks, examId);
    setSheet(
      <MockStartSheet
        examId={examId}
        onStart={() => startAttempt(examId)}
        onResume={attempt && (() => openSession(attempt.id))}
        onClose={() => setSheet(null)}
      />,
    );
  }

  function openMock(examId: MockExamId): void {
    const attempt = findMockAttempt(activeMocks, examId);
    if (attempt) openSession(attempt.id);
    else openNewMock(examId);
  }

  return { openMock, openNewMock };
}
