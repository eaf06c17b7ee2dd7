import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { ProgressBar } from '../../components/ProgressBar';
import { Row, Stack } from '../../components/Stack';
import type { Unit } from '../../domain/types/content';
import { useUnitTitle } from '../../hooks/useUnitTitle';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog, selectLessonProgress } from '../../store/selectors/base';

/** A unit's title with the count and bar of its completed lessons. */
export function UnitProgress({ unit }: { unit: Unit }): ReactElement {
  const { t } = useTranslation();
  const getUnitTitle = useUnitTitle();
  const lessons = useAppSelector(selectCatalog).lessonsByUnitId.get(unit.id) ?? [];
  const lessonProgress = useAppSelector(selectLessonProgress);
  const completedCount = lessons.filter(lesson => lessonProgress[lesson.id]?.completedAt).length;
  return (
    <Stack gap="sm">
      <Row spread wrap>
        <AppText variant="heading">{getUnitTitle(unit.id)}</AppText>
        <AppText variant="caption" tone="secondary">
          {t('common.countOf', { number: completedCount, total: lessons.length })}
        </AppText>
      </Row>
      <ProgressBar fraction={completedCount / Math.max(1, lessons.length)} accent="teal" />
    </Stack>
  );
}
