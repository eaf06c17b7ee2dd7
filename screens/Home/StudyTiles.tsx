import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/IconDisc';
import { type AreaName, AREAS } from '../../consts/areas';
import { radii, spacing } from '../../consts/layout';
import { CONSTRAINED_MAX_FONT_SCALE } from '../../consts/typography';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import { useAppSelector } from '../../store/hooks';
import { selectReviewQueue, selectWeakSpots } from '../../store/selectors/queues';

type Tile = { area: AreaName; queueLength?: number; onPress: () => void };

function StudyTile({ area, queueLength = 0, onPress }: Tile): ReactElement {
  const { t } = useTranslation();
  const { hasLargeText } = useLayout();
  const badgeColor = usePalette().accents[AREAS[area].accent].text;
  const title = t(`common.area.${area}`);
  const label = queueLength > 0 ? t('home.tileQueue', { title, count: queueLength }) : title;
  return (
    <Card label={label} onPress={onPress} style={[styles.tile, hasLargeText && styles.largeTile]}>
      <IconDisc {...AREAS[area]} />
      <AppText variant="caption" centered>
        {title}
      </AppText>
      {queueLength > 0 && (
        <View style={[styles.badge, { backgroundColor: badgeColor }]}>
          <AppText
            variant="smallStrong"
            tone="inverse"
            centered
            maxFontSizeMultiplier={CONSTRAINED_MAX_FONT_SCALE}
          >
            {queueLength}
          </AppText>
        </View>
      )}
    </Card>
  );
}

export function StudyTiles(): ReactElement {
  const { navigate } = useAppNavigation();
  const weakSpotCount = useAppSelector(state => selectWeakSpots(state).length);
  const dueCount = useAppSelector(state => selectReviewQueue(state).dueQuestions.length);
  return (
    <View style={styles.grid}>
      <StudyTile area="learn" onPress={() => navigate('Tabs', { screen: 'Learn' })} />
      <StudyTile area="practice" onPress={() => navigate('Tabs', { screen: 'Practice' })} />
      <StudyTile area="mock" onPress={() => navigate('MockExams')} />
      <StudyTile
        area="weakSpots"
        queueLength={weakSpotCount}
        onPress={() => navigate('WeakSpots')}
      />
      <StudyTile area="lightning" onPress={() => navigate('Lightning')} />
      <StudyTile area="review" queueLength={dueCount} onPress={() => navigate('Review')} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.pill,
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 3,
    position: 'absolute',
    right: 6,
    top: 6,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  largeTile: { flexBasis: '45%' },
  tile: {
    alignItems: 'center',
    flexBasis: '30%',
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
