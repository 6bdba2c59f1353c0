import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

type Props = ViewProps & { index: number; ref?: Ref<View> };

/**
 * A cell of `VirtualList` that drops a layout event of a removed row. On such an event, FlashList
 * 2.0.2 and 2.3.3 throw "index out of bounds": https://github.com/Shopify/flash-list/issues/2291
 */
export function ListCell({ index, onLayout, ...viewProps }: Props): ReactElement {
  const mountedIndex = useRef<number | null>(index);

  useLayoutEffect(() => {
    mountedIndex.current = index;
    return () => {
      mountedIndex.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (mountedIndex.current === index) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
