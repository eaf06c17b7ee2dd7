import { type ReactElement, type ReactNode, type RefObject, useEffect, useState } from 'react';
import { type ScrollViewInstance, View } from 'react-native';

export type ScrollViewRef = RefObject<ScrollViewInstance | null>;

type Props = { scrollViewRef: ScrollViewRef; isActive: boolean; children: ReactNode };

/**
 * Scrolls `children` into view when `isActive` becomes true or their position changes. The offset
 * is relative to the parent view, which must be the first content of the scroll view.
 */
export function ScrollTarget({ scrollViewRef, isActive, children }: Props): ReactElement {
  const [offsetY, setOffsetY] = useState<number | null>(null);

  useEffect(() => {
    if (!isActive || offsetY === null) return;
    scrollViewRef.current?.scrollTo({ y: offsetY, animated: false });
  }, [isActive, offsetY, scrollViewRef]);

  return <View onLayout={event => setOffsetY(event.nativeEvent.layout.y)}>{children}</View>;
}
