import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import StarIcon from 'lucide-react-native/icons/star';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/AppText';
import { Celebration } from '../../components/Celebration';
import { Icon } from '../../components/Icon';
import type { AreaStyle } from '../../consts/areas';
import { radii, spacing } from '../../consts/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/usePalette';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type Milestone, milestoneShown } from '../../store/slices/noticesSlice';

const DISPLAY_DURATION_MS = 2200;

const MILESTONE_STYLES: Record<Milestone['kind'], AreaStyle> = {
  goalMet: { icon: CircleCheckIcon, accent: 'green' },
  levelReached: { icon: StarIcon, accent: 'purple' },
  unlocked: { icon: LockOpenIcon, accent: 'green' },
};

/** Shows each queued milestone for DISPLAY_DURATION_MS. It ignores pointer events. */
export function MilestoneToast(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const { top } = useSafeAreaInsets();
  const milestone = useAppSelector(state => state.notices.milestones[0]);
  const text = milestone ? t(`home.milestone.${milestone.kind}`, milestone) : null;
  useAnnouncement(text);

  useEffect(() => {
    if (!milestone) return;
    const timer = setTimeout(() => dispatch(milestoneShown()), DISPLAY_DURATION_MS);
    return () => clearTimeout(timer);
  }, [dispatch, milestone]);

  if (!milestone) return null;
  const { icon, accent } = MILESTONE_STYLES[milestone.kind];
  return (
    <View style={[styles.layer, { top: top + spacing.sm }]}>
      <Celebration key={text}>
        <Animated.View
          entering={FadeInUp}
          style={[styles.toast, { backgroundColor: palette.accents[accent].text }]}
        >
          <Icon icon={icon} tone="inverse" />
          <AppText variant="bodyStrong" tone="inverse">
            {text}
          </AppText>
        </Animated.View>
      </Celebration>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { left: spacing.lg, pointerEvents: 'none', position: 'absolute', right: spacing.lg },
  toast: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
});
