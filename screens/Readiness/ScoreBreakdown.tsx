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
  RECENT_ANSWER_COUNT,
  RECENT_MOCK_COUNT,
} from '../../domain/readiness';

type Props = { readiness: Readiness; units: readonly UnitCoverage[] };

export function ScoreBreakdown({ readiness, units }: Props): ReactElement {
  const { t } = useTranslation();
  const terms = [
    {
      label: t('coach.breakdown.mocks', { total: RECENT_MOCK_COUNT }),
      percent: readiness.mockPercent,
      accent: 'purple',
    },
    {
      label: t('coach.breakdown.answers', { total: RECENT_ANSWER_COUNT }),
      percent: readiness.accuracyPercent,
      accent: 'blue',
    },
  ] as const;

  return (
    <TitledSection title={t('coach.breakdown.title')}>
      <Card>
        {terms.map(({ label, percent, accent }) => (
          <LabelledBar
            key={label}
            label={label}
            value={t('coach.breakdown.percentCorrect', { percent: Math.floor(percent) })}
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
