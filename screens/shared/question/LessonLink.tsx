import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PillLink } from '../../../components/PillLink';
import { AREAS, LOCKED_STYLE } from '../../../consts/areas';
import { useStudyNavigation } from '../../../hooks/useStudyNavigation';
import { useAppSelector } from '../../../store/hooks';
import { selectCatalog } from '../../../store/selectors/base';

export function LessonLink({ lessonId }: { lessonId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { isLessonLocked, openLesson } = useStudyNavigation();
  const lesson = useAppSelector(selectCatalog).lessonsById.get(lessonId);
  if (!lesson) return null;

  return (
    <PillLink
      {...(isLessonLocked(lessonId) ? LOCKED_STYLE : AREAS.learn)}
      text={t('question.lessonLink', { title: lesson.title })}
      onPress={() => openLesson({ lessonId, returnsToCaller: true })}
    />
  );
}
