import type { AppThunk } from '../types';
import { appendEvent, readEventContext } from './events';

export function viewLessonCard(lessonId: string, cardIndex: number): AppThunk {
  return dispatch => {
    const { at } = dispatch(readEventContext());
    dispatch(appendEvent({ type: 'lessonCardViewed', lessonId, cardIndex, at }));
  };
}

export function completeLesson(lessonId: string, quizScore: number): AppThunk {
  return dispatch => {
    const { at } = dispatch(readEventContext());
    dispatch(appendEvent({ type: 'lessonCompleted', lessonId, quizScore, at }));
  };
}
