import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './device';

/** The height that FlashList's Jest setup gives every item. */
const ITEM_HEIGHT = 100;

/** Returns the nearest scroll view around `text`. */
export function getScrollView(text: string) {
  let element = screen.getByText(text);
  while (element.type !== 'RCTScrollView') element = element.parent!;
  return element;
}

/** Scrolls the list that shows `text` until the item at `index` is first. */
export async function scrollListToIndex(text: string, index: number) {
  await fireEvent.scroll(getScrollView(text), {
    nativeEvent: { contentOffset: { x: 0, y: index * ITEM_HEIGHT } },
  });
  await advanceTime(1000);
}
