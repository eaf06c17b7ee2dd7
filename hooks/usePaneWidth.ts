import { useWindowDimensions } from 'react-native';

import { useGutters } from './useGutters';
import { useLayout } from './useLayout';
import { spacing } from '../consts/layout';

/** Returns the content width of the single column, or of one of two panes. */
export function usePaneWidth(): number {
  const { width } = useWindowDimensions();
  const { paddingLeft, paddingRight } = useGutters();
  const contentWidth = width - paddingLeft - paddingRight;
  return useLayout().isTwoPane ? (contentWidth - spacing.lg) / 2 : contentWidth;
}
