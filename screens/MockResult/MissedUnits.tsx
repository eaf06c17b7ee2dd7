import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReviewEntry } from './useSubmittedMock';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { TitledSection } from '../../components/TitledSection';
import { AREAS, LOCKED_STYLE } from '../../consts/areas';
import { rankMissedUnits } from '../../domain/mockGrading';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { useUnitTitle } from '../../hooks/useUnitTitle';

const MAX_UNIT_COUNT = 3;

/** The units with the most misses. Each row opens the lesson that covers most of them. */
export function MissedUnits({
  missedEntries,
}: {
  missedEntries: ReviewEntry[];
}): ReactElement | null {
  const { t } = useTranslation();
  const { isLessonLocked, openLesson } = useStudyNavigation();
  const getUnitTitle = useUnitTitle();
  const units = rankMissedUnits(missedEntries.flatMap(entry => entry.answer?.question ?? []));
  if (units.length === 0) return null;

  return (
    <TitledSection title={t('mock.result.studyNext')}>
      <RowGroup>
        {units.slice(0, MAX_UNIT_COUNT).map(({ unitId, missedCount, lessonId }) => (
          <ListRow
            key={unitId}
            leading={isLessonLocked(lessonId) ? LOCKED_STYLE : AREAS.learn}
            title={getUnitTitle(unitId)}
            subtitle={t('mock.result.missedCount', { count: missedCount })}
            onPress={() => openLesson({ lessonId, returnsToCaller: true })}
          />
        ))}
      </RowGroup>
    </TitledSection>
  );
}
