import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MissedUnits } from './MissedUnits';
import { ResultHeadline } from './ResultHeadline';
import { ReviewEntryCard } from './ReviewEntryCard';
import { ReviewUnavailable } from './ReviewUnavailable';
import { SectionScoresCard } from './SectionScoresCard';
import { useSubmittedMock } from './useSubmittedMock';
import { Card } from '../../components/Card';
import { ActionBar } from '../../components/layout/ActionBar';
import { ListBody } from '../../components/layout/ListBody';
import { PaneRow } from '../../components/layout/Panes';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillButton } from '../../components/PillButton';
import { TitledSection } from '../../components/TitledSection';
import { spacing } from '../../consts/layout';
import { getMockExamId, MOCK_SECTION_SIZE } from '../../domain/mockExam';
import { useLayout } from '../../hooks/useLayout';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectMockSummary } from '../../store/selectors/mocks';
import { ReadinessCard } from '../shared/readiness/ReadinessCard';

export function MockResultScreen({
  route,
  navigation,
}: ScreenProps<'MockResult'>): ReactElement | null {
  const { attemptId, isJustSubmitted = false } = route.params;
  const { t } = useTranslation();
  const summary = useAppSelector(state => selectMockSummary(state, attemptId));
  const { isTwoPane, isShortWindow, isCompact } = useLayout();
  const mock = useSubmittedMock(attemptId);
  if (!summary) return null;

  const entries = mock.status === 'loaded' ? mock.entries : [];
  const missedEntries = entries.filter(entry => entry.isMissed);
  const missedQuestions = missedEntries.flatMap(entry => entry.answer?.question ?? []);
  const hasMisses = summary.sectionScores.some(score => score.correct < MOCK_SECTION_SIZE);
  const isHeadlineInHeader = !isTwoPane && !isCompact;
  const headline = (
    <View style={!isShortWindow && styles.headline}>
      <ResultHeadline summary={summary} isJustSubmitted={isJustSubmitted} />
    </View>
  );

  function retryMissedQuestions(): void {
    const priorityQuestionIds = missedQuestions.map(question => question.id);
    navigation.navigate('WeakSpots', { priorityQuestionIds });
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(`mock.title.${getMockExamId(summary)}`)}
        accent="purple"
        onBack={navigation.goBack}
      >
        {isHeadlineInHeader && headline}
      </ScreenHeader>
      <PaneRow
        left={
          <ScrollBody pane={isTwoPane ? 'left' : undefined}>
            {!isHeadlineInHeader && <Card>{headline}</Card>}
            <SectionScoresCard scores={summary.sectionScores} />
            <ReviewUnavailable mock={mock} />
            <MissedUnits
              missedQuestions={missedQuestions}
              hasSectionNames={summary.kind === 'universal'}
            />
            {isJustSubmitted && (
              <TitledSection title={t('mock.result.readinessNow')}>
                <ReadinessCard />
              </TitledSection>
            )}
          </ScrollBody>
        }
        right={
          isTwoPane && (
            <ListBody
              pane="right"
              items={hasMisses ? missedEntries : entries}
              getKey={entry => String(entry.number)}
              renderItem={entry => <ReviewEntryCard entry={entry} />}
            />
          )
        }
        footer={
          <ActionBar>
            <PillButton
              variant="secondary"
              title={t('mock.review.title')}
              onPress={() => navigation.navigate('MockReview', { attemptId })}
            />
            {hasMisses ? (
              <PillButton title={t('mock.result.retryMissed')} onPress={retryMissedQuestions} />
            ) : (
              <PillButton title={t('common.done')} onPress={navigation.goBack} />
            )}
          </ActionBar>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ headline: { marginVertical: -spacing.md } });
