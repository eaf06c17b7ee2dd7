import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import CircleXIcon from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CitationLink } from '../CitationLink';
import { LessonLink } from './LessonLink';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import type { AnsweredQuestion } from '../../../domain/answeredQuestion';
import { TermLinks } from '../glossary/TermLinks';

type Props = {
  answer: AnsweredQuestion;
  /** False inside the lesson that the link would open. */
  hasLessonLink?: boolean;
};

/** The verdict, the explanation, why the chosen option is wrong, and where to read more. */
export function AnswerFeedback({ answer, hasLessonLink = true }: Props): ReactElement {
  const { question, chosenIndex, verdict } = answer;
  const { t } = useTranslation();
  const rationale = chosenIndex === null ? null : question.optionRationales[chosenIndex];
  const isCorrect = verdict === 'correct';
  const tone = isCorrect ? 'green' : 'red';

  return (
    <Stack gap="sm">
      <Row>
        <Icon icon={isCorrect ? CircleCheckIcon : CircleXIcon} tone={tone} />
        <AppText variant="heading" tone={tone}>
          {t(`question.verdict.${verdict}`)}
        </AppText>
      </Row>
      <AppText accessibilityLanguage="en-US">{question.explanation}</AppText>
      {rationale && (
        <AppText tone="secondary" accessibilityLanguage="en-US">
          {rationale}
        </AppText>
      )}
      <View>
        <Row wrap>
          <CitationLink citation={question.citation} />
          {question.relatedRule !== undefined && (
            <CitationLink isRelated citation={question.relatedRule} />
          )}
          {hasLessonLink && <LessonLink lessonId={question.lessonId} />}
        </Row>
        <TermLinks text={`${question.explanation} ${rationale ?? ''}`} maxCount={2} />
      </View>
    </Stack>
  );
}
