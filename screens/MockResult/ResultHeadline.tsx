import type { TFunction } from 'i18next';
import AwardIcon from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StateMessage } from '../../components/StateMessage';
import { AREAS } from '../../consts/areas';
import { getEarnedTypes, isMockPassed, MOCK_PASS_COUNT } from '../../domain/mockGrading';
import type { MockSummary, SectionScore } from '../../domain/types/mock';
import { formatMockScore } from '../shared/mockScores/formatScores';

function describeUniversalResult(t: TFunction, scores: readonly SectionScore[]): string {
  if (isMockPassed(scores)) return t('mock.result.earnsUniversal');
  const [first, second] = getEarnedTypes(scores).map(sectionId => t(`common.exam.${sectionId}`));
  if (first && second) return t('mock.result.earnsTwoTypes', { first, second });
  return first ? t('mock.result.earnsOneType', { first }) : t('mock.result.earnsNoCard');
}

/** Describes the correct answers missing for a pass. Null unless exactly one section failed. */
function describeShortfall(t: TFunction, scores: readonly SectionScore[]): string | null {
  const [failedScore, ...otherFailures] = scores.filter(score => !score.passed);
  if (!failedScore || otherFailures.length > 0) return null;
  const count = MOCK_PASS_COUNT - failedScore.correct;
  if (scores.length === 1) return t('mock.result.sectionShortfall', { count });
  return t('mock.result.universalShortfall', {
    count,
    section: t(`common.exam.${failedScore.sectionId}`),
  });
}

type Props = { summary: MockSummary; isJustSubmitted: boolean };

export function ResultHeadline({ summary, isJustSubmitted }: Props): ReactElement {
  const { t } = useTranslation();
  const scores = summary.sectionScores;
  const isPassed = isMockPassed(scores);
  const isUniversal = summary.kind === 'universal';

  function getTitle(): string {
    if (!isUniversal) return t(isPassed ? 'mock.result.passed' : 'mock.result.failed');
    return isPassed ? t('mock.result.universalPassed') : formatMockScore(t, scores);
  }

  const sentences = [
    isUniversal ? describeUniversalResult(t, scores) : null,
    describeShortfall(t, scores),
  ];
  return (
    <StateMessage
      icon={isPassed || getEarnedTypes(scores).length > 0 ? AwardIcon : AREAS.mock.icon}
      accent={isPassed ? 'green' : 'purple'}
      hasCelebration={isPassed && isJustSubmitted}
      title={getTitle()}
      message={sentences.filter(Boolean).join(' ') || undefined}
    />
  );
}
