import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useGutters } from './useGutters';
import { spacing } from '../consts/layout';

type Padding = Record<'paddingTop' | 'paddingBottom' | 'paddingLeft' | 'paddingRight', number>;

/** Returns the content padding of a scrolling body, or of one `pane` of two. */
export function useBodyPadding(pane?: 'left' | 'right'): Padding {
  const gutters = useGutters();
  const { bottom } = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingTop: spacing.lg,
    paddingBottom: spacing.lg + (isAboveTabBar ? 0 : bottom),
    paddingLeft: pane === 'right' ? spacing.sm : gutters.paddingLeft,
    paddingRight: pane === 'left' ? spacing.sm : gutters.paddingRight,
  };
}
