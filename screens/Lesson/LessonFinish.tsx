import BookOpenCheckIcon from 'lucide-react-native/icons/book-open-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/layout/ActionBar';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { type ButtonAction, PillButton } from '../../components/PillButton';
import { StateMessage } from '../../components/StateMessage';
import { StatRow } from '../../components/StatRow';
import { type AnsweredQuestion, countCorrectAnswers } from '../../domain/answeredQuestion';
import type { Lesson } from '../../domain/types/content';
import { XP_PER_CORRECT_ANSWER, XP_PER_LESSON } from '../../domain/xp';
import { describeMisses } from '../shared/question/describeMisses';

type Props = {
  lesson: Lesson;
  answers: readonly AnsweredQuestion[];
  isFirstCompletion: boolean;
  exitAction: ButtonAction;
};

export function LessonFinish({
  lesson,
  answers,
  isFirstCompletion,
  exitAction,
}: Props): ReactElement {
  const { t } = useTranslation();
  const correctCount = countCorrectAnswers(answers);
  const xp = correctCount * XP_PER_CORRECT_ANSWER + (isFirstCompletion ? XP_PER_LESSON : 0);
  return (
    <Screen isColumn>
      <ScreenHeader title={lesson.title} accent="teal" onClose={exitAction.onPress} />
      <ScrollBody centered>
        <StateMessage
          hasCelebration={correctCount === answers.length}
          icon={BookOpenCheckIcon}
          accent="teal"
          title={t('learn.finish.title')}
          message={answers.length > 0 ? describeMisses(t, answers) : undefined}
        />
        <StatRow
          stats={[
            {
              label: t('learn.quiz'),
              value: t('common.countOf', { number: correctCount, total: answers.length }),
            },
            {
              label: t('common.xpEarned'),
              value: t('common.gain', { amount: xp }),
              tone: 'purple',
            },
          ]}
        />
      </ScrollBody>
      <ActionBar>
        <PillButton {...exitAction} />
      </ActionBar>
    </Screen>
  );
}
