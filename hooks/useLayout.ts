import { useWindowDimensions } from 'react-native';

import { COLUMN_MAX_WIDTH, TWO_PANE_MIN_WIDTH } from '../consts/layout';

const SHORT_WINDOW_MAX_HEIGHT = 500;
const LARGE_TEXT_MIN_SCALE = 1.3;

type Layout = {
  isTwoPane: boolean;
  /** A phone in landscape, where the header and the bars must give up height. */
  isShort: boolean;
  hasLargeText: boolean;
};

/** Derived from the window rather than the device, so that split screen and unfolding work. */
export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isTwoPane: width > height || width >= TWO_PANE_MIN_WIDTH,
    isShort: height < SHORT_WINDOW_MAX_HEIGHT && width >= COLUMN_MAX_WIDTH,
    hasLargeText: fontScale >= LARGE_TEXT_MIN_SCALE,
  };
}
