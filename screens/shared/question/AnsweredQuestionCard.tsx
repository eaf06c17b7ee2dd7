import type { ReactElement } from 'react';

import { AnswerFeedback } from './AnswerFeedback';
import { BookmarkButton } from './BookmarkButton';
import { Card } from '../../../components/Card';
import { OptionList } from '../../../components/question/OptionList';
import { QuestionStem } from '../../../components/question/QuestionStem';
import type { AnsweredQuestion } from '../../../domain/answeredQuestion';
import { useUnitTitle } from '../../../hooks/useUnitTitle';

type Props = { answer: AnsweredQuestion; tag?: string };

/** A question as it was presented, with its feedback, for the lists that follow a round or mock. */
export function AnsweredQuestionCard({ answer, tag }: Props): ReactElement {
  const { question, optionOrder, chosenIndex } = answer;
  const getUnitTitle = useUnitTitle();
  return (
    <Card>
      <QuestionStem
        stem={question.stem}
        tag={tag ?? getUnitTitle(question.topic)}
        accent="gray"
        trailing={<BookmarkButton questionId={question.id} />}
      />
      <OptionList
        options={question.options}
        optionOrder={optionOrder}
        chosenIndex={chosenIndex}
        correctIndex={question.correctIndex}
      />
      <AnswerFeedback answer={answer} />
    </Card>
  );
}
