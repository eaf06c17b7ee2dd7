import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GridCell } from './GridCell';
import { AppText } from '../../components/AppText';
import { ScrollTarget, type ScrollViewRef } from '../../components/layout/ScrollTarget';
import { Row, Stack } from '../../components/Stack';
import { spacing } from '../../consts/layout';
import { MOCK_SECTION_SIZE, sliceMockSection } from '../../domain/mockExam';
import { countUnanswered } from '../../domain/mockGrading';
import type { MockAttempt } from '../../domain/types/mock';

type Props = {
  attempt: MockAttempt;
  /** The enclosing scroll view, which follows the section of the current question. */
  scrollViewRef: ScrollViewRef;
  onOpen: (questionIndex: number) => void;
};

/** The numbered grid, grouped by section. `onOpen` must be stable for the cells to stay memoized. */
export function QuestionGrid({ attempt, scrollViewRef, onOpen }: Props): ReactElement {
  const { t } = useTranslation();
  const questionIndexes = [...attempt.questionIds.keys()];
  const currentSectionIndex = Math.floor(attempt.currentIndex / MOCK_SECTION_SIZE);
  return (
    <Stack>
      {attempt.sectionIds.map((sectionId, sectionIndex) => {
        const answeredCount =
          MOCK_SECTION_SIZE - countUnanswered(sliceMockSection(attempt.answers, sectionIndex));
        return (
          <ScrollTarget
            key={sectionId}
            scrollViewRef={scrollViewRef}
            isActive={sectionIndex === currentSectionIndex}
          >
            <Stack gap="xs">
              <Row spread wrap>
                <AppText role="heading" variant="bodyStrong">
                  {t(`common.exam.${sectionId}`)}
                </AppText>
                <AppText variant="caption" tone="secondary">
                  {t('mock.answeredCount', { answeredCount, total: MOCK_SECTION_SIZE })}
                </AppText>
              </Row>
              <View style={styles.cells}>
                {sliceMockSection(questionIndexes, sectionIndex).map(index => (
                  <GridCell
                    key={index}
                    questionIndex={index}
                    isAnswered={attempt.answers[index] !== null}
                    isFlagged={attempt.flags[index] === true}
                    isCurrent={index === attempt.currentIndex}
                    onOpen={onOpen}
                  />
                ))}
              </View>
            </Stack>
          </ScrollTarget>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({
  cells: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
});
