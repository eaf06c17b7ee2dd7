import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../consts/layout';
import { useBodyPadding } from '../../hooks/useBodyPadding';

/** Ignores an item that shows only its last few points, and a list that was never scrolled. */
const VIEWABILITY_CONFIG = { viewAreaCoveragePercentThreshold: 10, waitForInteraction: true };

type Props<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  pane?: 'left' | 'right';
  /** The item at the top on mount. Index 0, or an index out of range, starts at `header`. */
  initialIndex?: number;
  /** Called after a scroll, with the value to pass as `initialIndex` on the next mount. */
  onFirstVisibleIndexChange?: (index: number) => void;
};

function ItemGap(): ReactElement {
  return <View style={styles.gap} />;
}

/** The virtualized counterpart of ScrollBody, for a list that grows with the content or history. */
export function ListBody<Item>({
  items,
  getKey,
  renderItem,
  header,
  empty,
  pane,
  initialIndex = 0,
  onFirstVisibleIndexChange,
}: Props<Item>): ReactElement {
  const padding = useBodyPadding(pane);
  const [initialScrollIndex] = useState(
    initialIndex > 0 && initialIndex < items.length ? initialIndex : undefined,
  );
  return (
    <View style={styles.container}>
      <FlashList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={ItemGap}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        ListEmptyComponent={empty}
        initialScrollIndex={initialScrollIndex}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) => {
          const index = viewableItems[0]?.index;
          if (typeof index === 'number') onFirstVisibleIndexChange?.(index);
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        tabIndex={0}
        contentContainerStyle={padding}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  gap: { height: spacing.md },
  header: { paddingBottom: spacing.sm },
});
