import type { ComponentProps, ReactElement } from 'react';

import type { PageProps } from './pageState';
import { ListBody } from '../../components/layout/ListBody';
import { usePaneWidth } from '../../hooks/usePaneWidth';

type Props<Item> = PageProps &
  ComponentProps<typeof ListBody<Item>> & {
    /** Identifies the page and its filter. A position applies only to the list that reported it. */
    listId: string;
  };

/** A page's list, which keeps its first visible item through a layout change. */
export function ReferenceList<Item>({
  listId,
  state: { listPosition },
  onChange,
  ...listProps
}: Props<Item>): ReactElement {
  const paneWidth = usePaneWidth();
  const storedIndex = listPosition?.listId === listId ? listPosition.index : 0;
  return (
    <ListBody
      // Item heights depend on the width, so the same offset would show another item.
      key={paneWidth}
      {...listProps}
      initialIndex={storedIndex}
      onFirstVisibleIndexChange={index => {
        if (index !== storedIndex) onChange({ listPosition: { listId, index } });
      }}
    />
  );
}
