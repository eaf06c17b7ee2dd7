import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatMockScore } from './formatScores';
import { VerdictPill } from './VerdictPill';
import { ListRow } from '../../../components/ListRow';
import { getMockExamId } from '../../../domain/mockExam';
import { isMockPassed } from '../../../domain/mockGrading';
import type { MockSummary } from '../../../domain/types/mock';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

export function MockHistoryRow({ summary }: { summary: MockSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const date = t('common.shortDate', { date: new Date(summary.submittedAt ?? 0) });
  return (
    <ListRow
      title={t(`mock.title.${getMockExamId(summary)}`)}
      subtitle={t('common.pair', {
        first: formatMockScore(t, summary.sectionScores),
        second: date,
      })}
      trailing={<VerdictPill passed={isMockPassed(summary.sectionScores)} />}
      onPress={() => navigation.navigate('MockResult', { attemptId: summary.id })}
    />
  );
}
