import unitTargets from './unitTargets.json';
import type { Pack } from '../pack/readPack';

/** Compares each unit's questions, lessons and objectives with `unitTargets.json`. */
export function findCoverageFaults(pack: Pack): string[] {
  return unitTargets.flatMap(({ unitId, questionCount, minimumLessonCount, objectiveIds }) => {
    const questions = pack.questions.filter(question => question.topic === unitId);
    const lessonCount = pack.lessons.filter(lesson => lesson.unitId === unitId).length;
    const uncoveredIds = objectiveIds.filter(
      objectiveId => !questions.some(question => question.objectiveId === objectiveId),
    );
    const faults = questions
      .filter(({ objectiveId }) => !objectiveIds.includes(objectiveId))
      .map(({ id, objectiveId }) => `${id}: objectiveId "${objectiveId}" is not in unit ${unitId}`);
    if (questions.length !== questionCount) {
      faults.push(`${unitId}: ${questions.length} questions, expected ${questionCount}`);
    }
    if (lessonCount < minimumLessonCount) {
      faults.push(`${unitId}: ${lessonCount} lessons, expected at least ${minimumLessonCount}`);
    }
    if (uncoveredIds.length > 0) {
      faults.push(`${unitId}: no question for ${uncoveredIds.join(', ')}`);
    }
    return faults;
  });
}
