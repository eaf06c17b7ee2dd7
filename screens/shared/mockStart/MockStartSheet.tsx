import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MockRules } from './MockRules';
import { AppText } from '../../../components/AppText';
import { ButtonRow } from '../../../components/ButtonRow';
import { Dialog } from '../../../components/overlays/Dialog';
import { PillButton } from '../../../components/PillButton';
import { getMockSectionIds, MOCK_SECTION_SIZE } from '../../../domain/mockExam';
import type { MockExamId } from '../../../domain/types/mock';
import { useAppSelector } from '../../../store/hooks';
import { selectIsPaid } from '../../../store/selectors/access';

type Props = {
  examId: MockExamId;
  onStart: () => void;
  /** Set when `examId` has an attempt in progress, which `onStart` abandons. */
  onResume?: () => void;
  onClose: () => void;
};

/** Shows the rules before a new attempt, or the choice to resume or start over. */
export function MockStartSheet({ examId, onStart, onResume, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const isPaid = useAppSelector(selectIsPaid);
  const questionCount = getMockSectionIds(examId).length * MOCK_SECTION_SIZE;

  const footer = onResume ? (
    <ButtonRow>
      <PillButton variant="secondary" title={t('mock.startOver')} onPress={onStart} />
      <PillButton title={t('common.resume')} onPress={onResume} />
    </ButtonRow>
  ) : (
    <PillButton title={t('mock.start')} onPress={onStart} />
  );
  return (
    <Dialog isSheet title={t(`mock.title.${examId}`)} footer={footer} onClose={onClose}>
      {onResume ? (
        <AppText>{t('mock.startOverWarning')}</AppText>
      ) : (
        <MockRules questionCount={questionCount} isFreeAttempt={!isPaid} />
      )}
    </Dialog>
  );
}
