import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AREAS } from '../../consts/areas';
import { clampCardIndex } from '../../domain/lessonCards';
import { getMockExamId } from '../../domain/mockExam';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectUnfinishedActivity } from '../../store/selectors/activity';
import { selectHomePlan } from '../../store/selectors/homePlan';
import { useMockNavigation } from '../shared/mockStart/useMockNavigation';
import { ActionCard } from '../shared/studyPlan/ActionCard';
import { usePlanItemDescription } from '../shared/studyPlan/usePlanItemDescription';

/** Resumes the latest unfinished lesson or mock. With none, it offers the plan's first step. */
export function ContinueCard(): ReactElement | null {
  const { t } = useTranslation();
  const { openLesson } = useStudyNavigation();
  const { openMock } = useMockNavigation();
  const describePlanItem = usePlanItemDescription();
  const activity = useAppSelector(selectUnfinishedActivity);
  const { topItem } = useAppSelector(selectHomePlan);

  if (activity?.kind === 'mock') {
    const { attempt } = activity;
    const examId = getMockExamId(attempt);
    return (
      <ActionCard
        leading={AREAS.mock}
        title={t('home.continueMock', { exam: t(`common.exam.${examId}`) })}
        subtitle={t('mock.position', {
          number: attempt.currentIndex + 1,
          total: attempt.questionIds.length,
        })}
        onPress={() => openMock(examId)}
      />
    );
  }
  if (activity?.kind === 'lesson') {
    const { lesson, cardIndex } = activity;
    const position = t('learn.cardPosition', {
      number: clampCardIndex(lesson, cardIndex) + 1,
      total: lesson.cards.length,
    });
    return (
      <ActionCard
        leading={AREAS.learn}
        title={t('home.continueLesson')}
        subtitle={t('common.pair', { first: lesson.title, second: position })}
        onPress={() => openLesson({ lessonId: lesson.id })}
      />
    );
  }
  return topItem ? <ActionCard {...describePlanItem(topItem)} /> : null;
}
