import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COLUMN_MAX_WIDTH, CONTENT_MAX_WIDTH, spacing } from '../consts/layout';

export const ContentWidthContext = createContext<'column' | 'panes'>('panes');

/** Returns the side padding that centers a screen's content and keeps it inside the safe area. */
export function useGutters(): { paddingLeft: number; paddingRight: number } {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const isColumn = useContext(ContentWidthContext) === 'column';
  const margin = (width - (isColumn ? COLUMN_MAX_WIDTH : CONTENT_MAX_WIDTH)) / 2;
  return {
    paddingLeft: Math.max(margin, insets.left + spacing.lg),
    paddingRight: Math.max(margin, insets.right + spacing.lg),
  };
}
