import { useTranslation } from 'react-i18next';

import type { ActionDescription } from './ActionCard';
import { AREAS, LOCKED_STYLE } from '../../../consts/areas';
import { MOCK_SECTION_SIZE } from '../../../domain/mockExam';
import { createUnitFilter } from '../../../domain/practiceFilter';
import { ROUND_SIZE } from '../../../domain/questionQueues';
import type { PlanItem } from '../../../domain/studyPlan';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useStudyNavigation } from '../../../hooks/useStudyNavigation';
import { useUnitTitle } from '../../../hooks/useUnitTitle';
import { useMockNavigation } from '../mockStart/useMockNavigation';

/** Returns a function that maps a PlanItem to its text, icon and press handler. */
export function usePlanItemDescription(): (item: PlanItem) => ActionDescription {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { openLesson, openPractice } = useStudyNavigation();
  const { openMock } = useMockNavigation();
  const getUnitTitle = useUnitTitle();

  return item => {
    switch (item.kind) {
      case 'review':
        return {
          leading: AREAS.review,
          title: t('coach.plan.review', { count: Math.min(item.questionCount, ROUND_SIZE) }),
          subtitle: t('coach.plan.reviewHint', { count: item.questionCount }),
          onPress: () => navigation.navigate('Review'),
        };
      case 'weakSpots':
        return {
          leading: AREAS.weakSpots,
          title: t('coach.plan.weakSpots', { count: item.questionCount }),
          subtitle: t('coach.plan.weakSpotsHint'),
          onPress: () => navigation.navigate('WeakSpots'),
        };
      case 'lesson':
        return {
          leading: AREAS.learn,
          title: item.lesson.title,
          subtitle:
            item.lessonsLeftToday === null
              ? t('coach.plan.nextLesson')
              : t('coach.plan.lesson', { count: item.lessonsLeftToday }),
          onPress: () => openLesson({ lessonId: item.lesson.id }),
        };
      case 'practice': {
        const { unit, reason, accuracyPercent: percent } = item;
        const section = t(`common.exam.${unit.sectionId}`);
        return {
          leading: AREAS.practice,
          title: t('coach.plan.practice', { topic: getUnitTitle(unit.id) }),
          subtitle: t(`coach.plan.practiceHint.${reason}`, { section, percent }),
          onPress: () => openPractice(createUnitFilter(unit)),
        };
      }
      case 'sectionPractice':
        return {
          leading: AREAS.practice,
          title: t('coach.plan.practice', { topic: t(`common.exam.${item.sectionId}`) }),
          subtitle: t('coach.plan.sectionPracticeHint'),
          onPress: () => openPractice({ sectionId: item.sectionId, unitIds: [] }),
        };
      case 'mock':
        return {
          leading: AREAS.mock,
          title: t(`mock.title.${item.sectionId}`),
          subtitle: t('coach.plan.mockHint', { total: MOCK_SECTION_SIZE }),
          onPress: () => openMock(item.sectionId),
        };
      case 'unlock':
        return {
          leading: LOCKED_STYLE,
          title: t('common.unlockAll'),
          subtitle: t('coach.plan.unlockHint'),
          onPress: () => navigation.navigate('Paywall'),
        };
    }
  };
}
