import CheckIcon from 'lucide-react-native/icons/check';
import PlayIcon from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { AREAS, LOCKED_STYLE } from '../../consts/areas';
import { clampCardIndex } from '../../domain/lessonCards';
import type { Lesson } from '../../domain/types/content';
import { useStudyNavigation } from '../../hooks/useStudyNavigation';
import { useAppSelector } from '../../store/hooks';
import { selectLessonProgress } from '../../store/selectors/base';

export function LessonRow({ lesson }: { lesson: Lesson }): ReactElement {
  const { t } = useTranslation();
  const { isLessonLocked, openLesson } = useStudyNavigation();
  const progress = useAppSelector(state => selectLessonProgress(state)[lesson.id]);
  const rowProps = { title: lesson.title, onPress: () => openLesson({ lessonId: lesson.id }) };

  if (isLessonLocked(lesson.id)) {
    return (
      <ListRow
        {...rowProps}
        leading={LOCKED_STYLE}
        subtitle={t('common.pair', { first: t('learn.duration'), second: t('common.locked') })}
      />
    );
  }
  if (progress?.completedAt) {
    const total = lesson.quizQuestionIds.length;
    const subtitle = t('learn.quizScore', { correct: Math.min(progress.quizScore, total), total });
    return (
      <ListRow {...rowProps} leading={{ icon: CheckIcon, accent: 'green' }} subtitle={subtitle} />
    );
  }
  if (progress) {
    const subtitle = t('learn.cardPosition', {
      number: clampCardIndex(lesson, progress.cardIndex) + 1,
      total: lesson.cards.length,
    });
    return (
      <ListRow {...rowProps} leading={{ icon: PlayIcon, accent: 'teal' }} subtitle={subtitle} />
    );
  }
  return <ListRow {...rowProps} leading={AREAS.learn} subtitle={t('learn.duration')} />;
}
