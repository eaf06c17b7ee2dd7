import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { TabParams } from './types';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { type AreaName, AREAS } from '../consts/areas';
import { MIN_TOUCH_SIZE, radii, spacing } from '../consts/layout';
import { useLayout } from '../hooks/useLayout';
import { usePalette } from '../hooks/usePalette';

const TAB_AREAS: Record<string, AreaName> = {
  Home: 'home',
  Learn: 'learn',
  Practice: 'practice',
  Reference: 'reference',
  Progress: 'progress',
} satisfies Record<keyof TabParams, AreaName>;

const MAX_BAR_WIDTH = 720;

export function PillTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isTwoPane, isShortWindow } = useLayout();
  const verticalPadding = isShortWindow ? spacing.xs : 6;
  const frameStyle = {
    backgroundColor: palette.card,
    borderTopColor: palette.border,
    paddingTop: verticalPadding,
    paddingBottom: Math.max(insets.bottom, verticalPadding),
    paddingLeft: insets.left + spacing.xs,
    paddingRight: insets.right + spacing.xs,
  };

  return (
    <View style={[styles.frame, frameStyle]}>
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => {
          const area = TAB_AREAS[route.name] ?? 'home';
          const isSelected = index === state.index;
          const tone = isSelected ? 'green' : 'secondary';
          const backgroundColor = isSelected ? palette.accents.green.tint : palette.card;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              onPress={() => {
                // On this event the selected tab's own stack returns to its first screen.
                navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
                if (!isSelected) navigation.navigate(route.name);
              }}
              style={[styles.tab, isTwoPane && styles.wideTab, { backgroundColor }]}
            >
              <Icon icon={AREAS[area].icon} tone={tone} size={22} />
              {/* As in the platforms' own tab bars, the labels keep their size. */}
              <AppText
                variant={isSelected ? 'smallStrong' : 'small'}
                tone={tone}
                allowFontScaling={false}
                numberOfLines={1}
              >
                {t(`common.area.${area}`)}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { alignSelf: 'center', flexDirection: 'row', maxWidth: MAX_BAR_WIDTH, width: '100%' },
  frame: { borderTopWidth: 1 },
  tab: {
    alignItems: 'center',
    borderRadius: radii.pill,
    flex: 1,
    gap: 2,
    height: 54,
    justifyContent: 'center',
  },
  wideTab: { flexDirection: 'row', gap: spacing.sm, height: MIN_TOUCH_SIZE },
});
