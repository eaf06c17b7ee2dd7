import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AnsweredQuestionCard } from './AnsweredQuestionCard';
import { AppText } from '../../../components/AppText';
import { ListBody } from '../../../components/layout/ListBody';
import { Stack } from '../../../components/Stack';
import type { AnsweredQuestion } from '../../../domain/answeredQuestion';

type Props = { answers: readonly AnsweredQuestion[]; summary: ReactNode };

/** The body of a finished round: its `summary`, then each missed question once. */
export function MissedQuestionList({ answers, summary }: Props): ReactElement {
  const { t } = useTranslation();
  const missedAnswers = answers.filter(answer => answer.verdict !== 'correct');
  const items = [...new Map(missedAnswers.map(answer => [answer.question.id, answer])).values()];
  const header = (
    <Stack gap="lg">
      {summary}
      {items.length > 0 && (
        <AppText role="heading" variant="heading">
          {t('question.missedTitle')}
        </AppText>
      )}
    </Stack>
  );
  return (
    <ListBody
      items={items}
      header={header}
      getKey={answer => answer.question.id}
      renderItem={answer => <AnsweredQuestionCard answer={answer} />}
    />
  );
}
