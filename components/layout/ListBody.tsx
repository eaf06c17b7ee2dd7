import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../consts/layout';
import { useBodyPadding } from '../../hooks/useBodyPadding';

type Props<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  header?: ReactElement;
  empty?: ReactElement;
  pane?: 'left' | 'right';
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
}: Props<Item>): ReactElement {
  const padding = useBodyPadding(pane);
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
