import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import { MOCK_SECTION_SIZE } from '../../domain/mockExam';
import { MOCK_PASS_COUNT, OPEN_BOOK_PASS_COUNT } from '../../domain/mockGrading';
import type { SectionScore } from '../../domain/types/mock';
import { formatSectionScore } from '../shared/mockScores/formatScores';
import { VerdictPill } from '../shared/mockScores/VerdictPill';

export function SectionScoresCard({ scores }: { scores: readonly SectionScore[] }): ReactElement {
  const { t } = useTranslation();
  const total = MOCK_SECTION_SIZE;
  return (
    <Card>
      {scores.map(score => (
        <View key={score.sectionId} accessible>
          <Stack gap="sm">
            <Row spread wrap>
              <AppText variant="bodyStrong">{t(`common.exam.${score.sectionId}`)}</AppText>
              <Row wrap>
                <AppText>{formatSectionScore(t, score)}</AppText>
                <VerdictPill passed={score.passed} />
              </Row>
            </Row>
            <ProgressBar
              fraction={score.correct / total}
              markFraction={MOCK_PASS_COUNT / total}
              accent={score.passed ? 'green' : 'red'}
            />
          </Stack>
        </View>
      ))}
      <Stack gap="xs">
        <AppText variant="caption" tone="secondary">
          {t('mock.result.passLine', { passCount: MOCK_PASS_COUNT, total })}
        </AppText>
        {scores.some(score => score.sectionId === 't1') && (
          <AppText variant="caption" tone="secondary">
            {t('mock.result.openBookNote', { passCount: OPEN_BOOK_PASS_COUNT, total })}
          </AppText>
        )}
      </Stack>
    </Card>
  );
}
