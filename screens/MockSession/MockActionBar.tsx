import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/layout/ActionBar';
import { PillButton } from '../../components/PillButton';
import { RoundButton } from '../../components/RoundButton';
import type { MockAttempt } from '../../domain/types/mock';
import { useLayout } from '../../hooks/useLayout';

type Props = {
  attempt: MockAttempt;
  onOpenQuestion: (questionIndex: number) => void;
  onOpenGrid: () => void;
  onFinish: () => void;
};

export function MockActionBar({
  attempt,
  onOpenQuestion,
  onOpenGrid,
  onFinish,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { isTwoPane } = useLayout();
  const { currentIndex, questionIds } = attempt;
  return (
    <ActionBar
      leading={
        !isTwoPane && (
          <RoundButton icon={LayoutGridIcon} label={t('mock.grid.title')} onPress={onOpenGrid} />
        )
      }
    >
      <PillButton
        variant="secondary"
        title={t('common.previous')}
        disabled={currentIndex === 0}
        onPress={() => onOpenQuestion(currentIndex - 1)}
      />
      {currentIndex < questionIds.length - 1 ? (
        <PillButton title={t('common.next')} onPress={() => onOpenQuestion(currentIndex + 1)} />
      ) : (
        <PillButton title={t('mock.finish')} onPress={onFinish} />
      )}
    </ActionBar>
  );
}
