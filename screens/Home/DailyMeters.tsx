import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import { LabelledBar } from '../../components/LabelledBar';
import { LevelBar } from '../../components/LevelBar';
import { Row } from '../../components/Stack';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../store/hooks';
import { selectProfile, selectTodayLog } from '../../store/selectors/activity';
import { selectSettings } from '../../store/selectors/base';

/** The daily goal and the level: side by side in the header, or in a card when the text is large. */
export function DailyMeters(): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const { level, xp } = useAppSelector(selectProfile);
  const { dailyGoal } = useAppSelector(selectSettings);
  const answeredCount = useAppSelector(state => selectTodayLog(state)?.answered ?? 0);

  const goalBar = (
    <LabelledBar
      label={t(answeredCount >= dailyGoal ? 'home.goalMet' : 'home.today')}
      value={t('common.countOf', { number: answeredCount, total: dailyGoal })}
      fraction={answeredCount / dailyGoal}
      accent="green"
    />
  );
  const levelBar = <LevelBar level={level} xp={xp} />;

  if (hasLargeText) {
    return (
      <Card>
        {goalBar}
        {levelBar}
      </Card>
    );
  }
  return (
    <Row gap="lg" style={styles.row}>
      <View style={styles.meter}>{goalBar}</View>
      <View style={styles.meter}>{levelBar}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  meter: { flexGrow: 1, flexShrink: 1 },
  row: { alignItems: 'flex-end' },
});
