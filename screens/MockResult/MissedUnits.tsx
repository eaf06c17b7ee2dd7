import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { AREAS, LOCKED_STYLE } from '../../consts/areas';
import { rankMissedUnits } from '../../domain/mockGrading';
import type { Question } from '../../domain/types/content';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { useUnitTitle } from '../../hooks/useUnitTitle';

const MAX_UNIT_COUNT = 3;

type Props = {
  missedQuestions: readonly Question[];
  /** Set when the attempt has several sections, because unit titles repeat across sections. */
  hasSectionNames: boolean;
};

/** The units with the most misses. Each row opens the lesson that covers most of them. */
export function MissedUnits({ missedQuestions, hasSectionNames }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { isLessonLocked, openLesson } = useStudyNavigation();
  const getUnitTitle = useUnitTitle();
  const units = rankMissedUnits(missedQuestions);
  if (units.length === 0) return null;

  function describeUnitMisses(unitId: string, count: number): string {
    const countText = t('mock.result.missedCount', { count });
    const sectionId = missedQuestions.find(question => question.topic === unitId)?.sectionId;
    if (!hasSectionNames || !sectionId) return countText;
    return t('common.pair', { first: t(`common.exam.${sectionId}`), second: countText });
  }

  return (
    <TitledSection title={t('mock.result.studyNext')}>
      <RowGroup>
        {units.slice(0, MAX_UNIT_COUNT).map(({ unitId, missedCount, lessonId }) => (
          <ListRow
            key={unitId}
            leading={isLessonLocked(lessonId) ? LOCKED_STYLE : AREAS.learn}
            title={getUnitTitle(unitId)}
            subtitle={describeUnitMisses(unitId, missedCount)}
            onPress={() => openLesson({ lessonId, returnsToCaller: true })}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
