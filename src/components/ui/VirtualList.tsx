import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

import { ListCell } from './ListCell';
import { useScrollContentStyle } from './useScrollContentStyle';

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** The full-screen `FlashList` of a `Screen` that is not `scrollable`. */
export function VirtualList<Item>(props: Props<Item>): ReactElement {
  const contentStyle = useScrollContentStyle();
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={contentStyle}
      // By default the list scrolls to follow its first visible row when the order changes.
      maintainVisibleContentPosition={{ disabled: true }}
      // A tap in a sheet that the header renders also passes through the list's responder.
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
