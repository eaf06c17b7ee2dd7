import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../../components/ListRow';
import { LockMark } from '../../../components/LockMark';
import { ProgressBar } from '../../../components/ProgressBar';
import { isUnitLocked, type UnitCoverage } from '../../../domain/coverage';
import { createUnitFilter } from '../../../domain/practiceFilter';
import { READY_SCORE } from '../../../domain/readiness';
import { useStudyNavigation } from '../../../hooks/useStudyNavigation';
import { useUnitTitle } from '../../../hooks/useUnitTitle';

/** A unit's accuracy over all its answers. It opens practice in that unit. */
export function UnitAccuracyRow({ coverage }: { coverage: UnitCoverage }): ReactElement {
  const { unit, accuracyPercent: percent, seenCount, questionCount } = coverage;
  const { t } = useTranslation();
  const { openPractice } = useStudyNavigation();
  const getUnitTitle = useUnitTitle();
  const seen = t('practice.seenCount', { seenCount, total: questionCount });
  return (
    <ListRow
      title={getUnitTitle(unit.id)}
      subtitle={
        percent === null
          ? t('progress.notStarted')
          : t('common.pair', {
              first: t('coach.breakdown.percentCorrect', { percent }),
              second: seen,
            })
      }
      trailing={isUnitLocked(coverage) ? <LockMark /> : undefined}
      onPress={() => openPractice(createUnitFilter(unit))}
    >
      {percent !== null && (
        <ProgressBar
          fraction={percent / 100}
          accent={percent >= READY_SCORE ? 'green' : 'orange'}
        />
      )}
    </ListRow>
  );
}
