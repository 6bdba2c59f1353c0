import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { type LayoutChangeEvent, View, type ViewProps } from 'react-native';

type Props = ViewProps & { index: number; ref?: Ref<View> };

/**
 * The `CellRendererComponent` of a `FlashList` that can shrink. A layout event can arrive after its
 * row is gone, and FlashList then throws: https://github.com/Shopify/flash-list/issues/2291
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
