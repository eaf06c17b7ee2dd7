import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LessonRow } from './LessonRow';
import { UnitProgress } from './UnitProgress';
import { RowGroup } from '../../components/RowGroup';
import { spacing } from '../../consts/layout';
import type { Unit } from '../../domain/types/content';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';

export function UnitCard({ unit }: { unit: Unit }): ReactElement {
  const lessons = useAppSelector(selectCatalog).lessonsByUnitId.get(unit.id) ?? [];
  return (
    <RowGroup>
      <View style={styles.header}>
        <UnitProgress unit={unit} />
      </View>
      {lessons.map(lesson => (
        <LessonRow key={lesson.id} lesson={lesson} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.lg, paddingTop: spacing.md } });
