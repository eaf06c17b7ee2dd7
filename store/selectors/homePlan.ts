import { createSelector } from '@reduxjs/toolkit';

import { selectUnfinishedActivity, type UnfinishedActivity } from './activity';
import { selectIsTimeToBook } from './readiness';
import { selectStudyPlan, selectStudySchedule } from './studyPlan';
import { getMockExamId } from '../../domain/mockExam';
import type { PlanItem } from '../../domain/studyPlan';

type HomePlan = { topItem?: PlanItem; listedItems: PlanItem[] };

function isSameActivity(item: PlanItem, activity: UnfinishedActivity): boolean {
  return activity.kind === 'lesson'
    ? item.kind === 'lesson' && item.lesson.id === activity.lesson.id
    : item.kind === 'mock' && item.sectionId === getMockExamId(activity.attempt);
}

/**
 * Splits the plan between Home's top card and its list, so that no step appears in both. There is
 * no `topItem` with an unfinished activity, with the booking card, or on the exam date.
 */
export const selectHomePlan = createSelector(
  [selectStudyPlan, selectUnfinishedActivity, selectIsTimeToBook, selectStudySchedule],
  (items, activity, isTimeToBook, schedule): HomePlan => {
    if (activity) return { listedItems: items.filter(item => !isSameActivity(item, activity)) };
    if (isTimeToBook || schedule.status === 'examToday') return { listedItems: items };
    const [topItem, ...listedItems] = items;
    return { topItem, listedItems };
  },
);
