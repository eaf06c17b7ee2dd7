import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { LabelledBar } from '../../components/LabelledBar';
import { SeenQuestionsCard } from '../../components/SeenQuestionsCard';
import { TitledSection } from '../../components/TitledSection';
import type { UnitCoverage } from '../../domain/coverage';
import {
  ACCURACY_WEIGHT,
  MIN_READINESS_MOCK_COUNT,
  MOCK_WEIGHT,
  type Readiness,
  READY_SCORE,
} from '../../domain/readiness';
import type { SectionId } from '../../domain/types/content';
import { useAppSelector } from '../../store/hooks';
import { selectSectionProgress } from '../../store/selectors/readiness';

type Props = { sectionId: SectionId; readiness: Readiness; units: readonly UnitCoverage[] };

export function ScoreBreakdown({ sectionId, readiness, units }: Props): ReactElement {
  const { t } = useTranslation();
  const { recentMockScores, recentResults } = useAppSelector(selectSectionProgress)[sectionId];
  const terms = [
    {
      name: 'mocks',
      count: recentMockScores.length,
      percent: readiness.mockPercent,
      accent: 'purple',
    },
    {
      name: 'answers',
      count: recentResults.length,
      percent: readiness.accuracyPercent,
      accent: 'blue',
    },
  ] as const;

  return (
    <TitledSection title={t('coach.breakdown.title')}>
      <Card>
        {terms.map(({ name, count, percent, accent }) => (
          <LabelledBar
            key={name}
            label={t(`coach.breakdown.${name}`, { count })}
            value={
              count === 0
                ? t('coach.breakdown.noData')
                : t('coach.breakdown.percentCorrect', { percent: Math.floor(percent) })
            }
            fraction={percent / 100}
            accent={accent}
          />
        ))}
        <AppText variant="caption" tone="secondary">
          {t('coach.breakdown.formula', {
            mockWeight: MOCK_WEIGHT * 100,
            accuracyWeight: ACCURACY_WEIGHT * 100,
            readyScore: READY_SCORE,
            mockCount: MIN_READINESS_MOCK_COUNT,
          })}
        </AppText>
      </Card>
      <SeenQuestionsCard units={units} />
    </TitledSection>
  );
}
