import BanIcon from 'lucide-react-native/icons/ban';
import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { AREAS, type AreaStyle, LOCKED_STYLE } from '../../consts/areas';
import { getAccess } from '../../domain/access';
import { isMockAvailable } from '../../domain/mockDraw';
import { findMockAttempt, getMockSectionIds, MOCK_SECTION_SIZE } from '../../domain/mockExam';
import { countUnanswered } from '../../domain/mockGrading';
import type { MockExamId } from '../../domain/types/mock';
import { useAppSelector } from '../../store/hooks';
import { selectAccessContext } from '../../store/selectors/access';
import { selectCatalog } from '../../store/selectors/base';
import { selectVisibleActiveMocks } from '../../store/selectors/mocks';
import { useMockNavigation } from '../shared/mockStart/useMockNavigation';

export function MockExamRow({ examId }: { examId: MockExamId }): ReactElement {
  const { t } = useTranslation();
  const { openMock, openNewMock } = useMockNavigation();
  const access = useAppSelector(selectAccessContext);
  const { questions } = useAppSelector(selectCatalog);
  const attempt = findMockAttempt(useAppSelector(selectVisibleActiveMocks), examId);

  const title = t(`mock.title.${examId}`);
  const total = getMockSectionIds(examId).length * MOCK_SECTION_SIZE;
  const size = t('common.questionCount', { count: total });
  const canStart = getAccess(access, { kind: 'mock', examId }) === 'open';

  if (!attempt && !isMockAvailable(examId, questions)) {
    return (
      <ListRow
        title={title}
        subtitle={t('mock.unavailable')}
        leading={{ icon: BanIcon, accent: 'gray' }}
      />
    );
  }

  function getRowProps(): { leading: AreaStyle; subtitle: string } {
    if (attempt) {
      const subtitle = t('mock.inProgress', {
        answeredCount: total - countUnanswered(attempt.answers),
        total,
      });
      return { leading: { icon: PlayIcon, accent: 'purple' }, subtitle };
    }
    if (access.isPaid) return { leading: AREAS.mock, subtitle: size };
    const subtitle = t('common.pair', {
      first: size,
      second: t(canStart ? 'mock.freeAttempt' : 'common.locked'),
    });
    return { leading: canStart ? AREAS.mock : LOCKED_STYLE, subtitle };
  }

  return (
    <ListRow
      title={title}
      {...getRowProps()}
      onPress={() => (canStart ? openNewMock(examId) : openMock(examId))}
    />
  );
}
