import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { STATUS_ACCENTS } from './statusAccents';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Gauge } from '../../../components/Gauge';
import { Touchable } from '../../../components/Touchable';
import { spacing } from '../../../consts/layout';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { useLayout } from '../../../hooks/useLayout';
import { usePaneWidth } from '../../../hooks/usePaneWidth';
import { useAppSelector } from '../../../store/hooks';
import { selectAssessedSections } from '../../../store/selectors/readiness';

const MAX_GAUGE_WIDTH = 132;
const MAX_COMPACT_GAUGE_WIDTH = 96;
const MAX_PANE_GAUGE_WIDTH = 190;

type Props = {
  /** Draws smaller gauges on a phone. */
  isCompact?: boolean;
};

export function ReadinessCard({ isCompact }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLargeWindow, hasLargeText } = useLayout();
  const sections = useAppSelector(selectAssessedSections);

  const columnCount = isLargeWindow || hasLargeText ? 2 : sections.length;
  const columnWidth = (usePaneWidth() - 2 * spacing.sm) / columnCount;
  const maxPhoneWidth = isCompact ? MAX_COMPACT_GAUGE_WIDTH : MAX_GAUGE_WIDTH;
  const gaugeWidth = Math.min(
    isLargeWindow ? MAX_PANE_GAUGE_WIDTH : maxPhoneWidth,
    columnWidth - 6,
  );

  return (
    <Card style={styles.card}>
      {sections.map(({ sectionId, readiness: { score, status } }) => {
        const section = t(`common.exam.${sectionId}`);
        const statusText = t(`coach.status.${status}`);
        const accent = STATUS_ACCENTS[status];
        return (
          <Touchable
            key={sectionId}
            aria-label={t('coach.gauge', { section, score, status: statusText })}
            onPress={() => navigation.navigate('Readiness', { sectionId })}
            style={[styles.gauge, { width: `${100 / columnCount}%` }]}
          >
            {/* Drawn in reverse, so that the text keeps the order of the accessible name. */}
            <View>
              <AppText variant="bodyStrong" centered>
                {section}
              </AppText>
              <AppText variant="smallStrong" tone={accent} centered>
                {statusText}
              </AppText>
            </View>
            <Gauge value={score} accent={accent} width={gaugeWidth} />
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  gauge: {
    alignItems: 'center',
    flexDirection: 'column-reverse',
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: 2,
    paddingVertical: spacing.sm,
  },
});
