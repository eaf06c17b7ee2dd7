import { useWindowDimensions } from 'react-native';

import { COLUMN_MAX_WIDTH, TWO_PANE_MIN_WIDTH } from '../consts/layout';

const SHORT_WINDOW_MAX_HEIGHT = 500;
const COMPACT_WINDOW_MAX_HEIGHT = 760;
const LARGE_TEXT_MIN_SCALE = 1.3;

type Layout = {
  isTwoPane: boolean;
  /** A phone in landscape, where the header and the bars use reduced heights. */
  isShortWindow: boolean;
  /** Both dimensions are at least TWO_PANE_MIN_WIDTH, as on a tablet. */
  isLargeWindow: boolean;
  /** A window or text size at which less fits than on a 390 by 844 phone. */
  isCompact: boolean;
  hasLargeText: boolean;
};

/** Derived from the window rather than the device, so that split screen and unfolding work. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const isTwoPane = width > height || width >= TWO_PANE_MIN_WIDTH;
  const hasLargeText = fontScale >= LARGE_TEXT_MIN_SCALE;
  return {
    isTwoPane,
    isShortWindow: height < SHORT_WINDOW_MAX_HEIGHT && width >= COLUMN_MAX_WIDTH,
    isLargeWindow: width >= TWO_PANE_MIN_WIDTH && height >= TWO_PANE_MIN_WIDTH,
    isCompact: hasLargeText || height < COMPACT_WINDOW_MAX_HEIGHT,
    hasLargeText,
  };
}
