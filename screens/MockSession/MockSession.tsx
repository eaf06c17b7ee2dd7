import FlagIcon from 'lucide-react-native/icons/flag';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewInstance } from 'react-native';

import { MockActionBar } from './MockActionBar';
import { MockQuestion } from './MockQuestion';
import { QuestionGrid } from './QuestionGrid';
import { AppText } from '../../components/AppText';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { PaneRow } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Dialog } from '../../components/overlays/Dialog';
import { PillButton } from '../../components/PillButton';
import { RoundButton } from '../../components/RoundButton';
import { StepBar } from '../../components/StepBar';
import { getMockExamId } from '../../domain/mockExam';
import { countUnanswered } from '../../domain/mockGrading';
import type { MockAttempt } from '../../domain/types/mock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { useAppDispatch } from '../../store/hooks';
import { openMockQuestion, toggleMockFlag } from '../../store/thunks/mocks';
import { ExamToolsButton } from '../shared/examTools/ExamToolsButton';

type DialogName = 'grid' | 'submitIncomplete' | 'submitComplete';

type Props = { attempt: MockAttempt; onSubmit: () => void };

export function MockSession({ attempt, onSubmit }: Props): ReactElement {
  const { id, currentIndex } = attempt;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { isTwoPane } = useLayout();
  const [dialogName, setDialogName] = useState<DialogName | null>(null);
  const gridScrollViewRef = useRef<ScrollViewInstance>(null);

  const openQuestion = useCallback(
    (questionIndex: number) => {
      setDialogName(null);
      dispatch(openMockQuestion(id, questionIndex));
    },
    [dispatch, id],
  );

  const total = attempt.questionIds.length;
  const position = t('mock.position', { number: currentIndex + 1, total });
  const unansweredCount = countUnanswered(attempt.answers);
  const isFlagged = attempt.flags[currentIndex];
  useAnnouncement(position);

  const closeDialog = (): void => setDialogName(null);
  const submitDialogName = unansweredCount > 0 ? 'submitIncomplete' : 'submitComplete';
  // A rotation moves an open grid from the sheet to the right pane.
  const visibleDialogName = isTwoPane && dialogName === 'grid' ? null : dialogName;

  const grid = (
    <QuestionGrid attempt={attempt} scrollViewRef={gridScrollViewRef} onOpen={openQuestion} />
  );
  const submitButton = (
    <PillButton
      variant={unansweredCount > 0 ? 'secondary' : 'primary'}
      title={t('mock.submit')}
      onPress={unansweredCount > 0 ? () => setDialogName('submitIncomplete') : onSubmit}
    />
  );
  const flagButton = (
    <RoundButton
      icon={FlagIcon}
      label={t(isFlagged ? 'mock.removeFlag' : 'mock.flag')}
      activeAccent={isFlagged ? 'yellow' : undefined}
      onPress={() => dispatch(toggleMockFlag(id, currentIndex))}
    />
  );

  // One Dialog shows them all, because iOS cannot present a modal while it dismisses another.
  const dialogs = {
    grid: {
      isSheet: true,
      title: t('mock.grid.title'),
      children: grid,
      contentRef: gridScrollViewRef,
      footer: submitButton,
    },
    submitIncomplete: {
      title: t('mock.confirmation.title', { count: unansweredCount }),
      children: <AppText>{t('mock.confirmation.message')}</AppText>,
      footer: (
        <ButtonRow>
          <PillButton
            variant="secondary"
            title={t('mock.confirmation.keepGoing')}
            onPress={() => openQuestion(attempt.answers.indexOf(null))}
          />
          <PillButton title={t('mock.confirmation.submit')} onPress={onSubmit} />
        </ButtonRow>
      ),
    },
    submitComplete: {
      title: t('mock.confirmation.completeTitle'),
      children: <AppText>{t('mock.confirmation.completeMessage')}</AppText>,
      footer: (
        <ButtonRow>
          <PillButton variant="secondary" title={t('common.cancel')} onPress={closeDialog} />
          {submitButton}
        </ButtonRow>
      ),
    },
  };

  return (
    <Screen>
      <ScreenHeader
        title={t(`mock.title.${getMockExamId(attempt)}`)}
        accent="purple"
        onClose={navigation.goBack}
        actions={
          <>
            <ExamToolsButton />
            {flagButton}
          </>
        }
      >
        <StepBar fraction={1 - unansweredCount / total} text={position} accent="purple" />
      </ScreenHeader>
      <PaneRow
        left={
          <ScrollBody key={currentIndex} pane={isTwoPane ? 'left' : undefined}>
            <MockQuestion attempt={attempt} />
          </ScrollBody>
        }
        right={
          isTwoPane && (
            <ScrollBody ref={gridScrollViewRef} pane="right">
              <Card>
                {grid}
                {submitButton}
              </Card>
            </ScrollBody>
          )
        }
        footer={
          <MockActionBar
            attempt={attempt}
            onOpenQuestion={openQuestion}
            onOpenGrid={() => setDialogName('grid')}
            onFinish={() => setDialogName(isTwoPane ? submitDialogName : 'grid')}
          />
        }
      />
      {visibleDialogName && <Dialog {...dialogs[visibleDialogName]} onClose={closeDialog} />}
    </Screen>
  );
}
