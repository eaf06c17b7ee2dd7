import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LessonFinish } from './LessonFinish';
import { LessonReader } from './LessonReader';
import { findQuestions } from '../../content/catalog';
import { type AnsweredQuestion, countCorrectAnswers } from '../../domain/answeredQuestion';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectCatalog, selectLessonProgress } from '../../store/selectors/base';
import { completeLesson } from '../../store/thunks/lessons';
import { QuestionSequence } from '../shared/question/QuestionSequence';

type Stage = { name: 'reading' | 'quiz' } | { name: 'finished'; answers: AnsweredQuestion[] };

/** `useStudyNavigation` checks access before it opens this screen. An open lesson can be finished. */
export function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>): ReactElement {
  const { lessonId, returnsToCaller } = route.params;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const catalog = useAppSelector(selectCatalog);
  const isCompleted = useAppSelector(state =>
    Boolean(selectLessonProgress(state)[lessonId]?.completedAt),
  );
  const [isFirstCompletion] = useState(!isCompleted);
  const [stage, setStage] = useState<Stage>({ name: 'reading' });

  const lesson = catalog.lessonsById.get(lessonId);
  if (!lesson) throw new Error(`lessonId ${lessonId} is not in the catalog`);
  const questions = findQuestions(catalog, lesson.quizQuestionIds);

  function recordCompletion(answers: AnsweredQuestion[]): void {
    dispatch(completeLesson(lessonId, countCorrectAnswers(answers)));
  }

  function startQuiz(): void {
    if (questions.length > 0) {
      setStage({ name: 'quiz' });
    } else {
      recordCompletion([]);
      setStage({ name: 'finished', answers: [] });
    }
  }

  if (stage.name === 'finished') {
    const exitAction = returnsToCaller
      ? { title: t('common.done'), onPress: navigation.goBack }
      : {
          title: t('learn.finish.backToLearn'),
          onPress: () =>
            navigation.popTo('Tabs', { screen: 'Learn', params: { unitId: lesson.unitId } }),
        };
    return (
      <LessonFinish
        lesson={lesson}
        answers={stage.answers}
        isFirstCompletion={isFirstCompletion}
        exitAction={exitAction}
      />
    );
  }
  if (stage.name === 'quiz') {
    return (
      <QuestionSequence
        questions={questions}
        mode="lesson"
        title={t('learn.quiz')}
        onLastAnswer={recordCompletion}
        onFinish={answers => setStage({ name: 'finished', answers })}
      />
    );
  }
  return <LessonReader lesson={lesson} onStartQuiz={startQuiz} />;
}
