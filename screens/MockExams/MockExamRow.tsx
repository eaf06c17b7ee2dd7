import BanIcon from 'lucide-react-native/icons/ban';
import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MockRules } from './MockRules';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { ListRow } from '../../components/ListRow';
import { Dialog } from '../../components/overlays/Dialog';
import { PillButton } from '../../components/PillButton';
import { AREAS, type AreaStyle, LOCKED_STYLE } from '../../consts/areas';
import { getAccess } from '../../domain/access';
import { isMockAvailable } from '../../domain/mockDraw';
import { findMockAttempt, getMockSectionIds, MOCK_SECTION_SIZE } from '../../domain/mockExam';
import { countUnanswered } from '../../domain/mockGrading';
import type { MockExamId } from '../../domain/types/mock';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectAccessContext } from '../../store/selectors/access';
import { selectCatalog } from '../../store/selectors/base';
import { selectVisibleActiveMocks } from '../../store/selectors/mocks';

type Props = {
  examId: MockExamId;
  isDialogOpen: boolean;
  onDialogOpenChange: (isOpen: boolean) => void;
};

/** One exam. Tapping it opens the rules before a start, or the choice to resume or start over. */
export function MockExamRow({ examId, isDialogOpen, onDialogOpenChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { openMock, openNewMock } = useStudyNavigation();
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

  function closeDialogAndOpenMock(open: (examId: MockExamId) => void): void {
    onDialogOpenChange(false);
    open(examId);
  }

  const footer = (
    <ButtonRow>
      {attempt && (
        <PillButton
          variant="secondary"
          title={t('mock.startOver')}
          onPress={() => closeDialogAndOpenMock(openNewMock)}
        />
      )}
      <PillButton
        title={t(attempt ? 'common.resume' : 'mock.start')}
        onPress={() => closeDialogAndOpenMock(openMock)}
      />
    </ButtonRow>
  );
  return (
    <>
      <ListRow
        title={title}
        {...getRowProps()}
        onPress={() => (canStart ? onDialogOpenChange(true) : openMock(examId))}
      />
      {isDialogOpen && (
        <Dialog isSheet title={title} footer={footer} onClose={() => onDialogOpenChange(false)}>
          {attempt ? (
            <AppText>{t('mock.startOverWarning')}</AppText>
          ) : (
            <MockRules questionCount={total} isFreeAttempt={!access.isPaid} />
          )}
        </Dialog>
      )}
    </>
  );
}
