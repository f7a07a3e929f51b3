import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef, type ReactElement, type Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/** FlashList throws on a late layout event of a row that has been removed, so the cell drops it. */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }): ReactElement {
  const mountedIndexRef = useRef<number | null>(null);

  useLayoutEffect(() => {
    mountedIndexRef.current = index;
    return () => {
      mountedIndexRef.current = null;
    };
  }, [index]);

  function handleLayout(event: LayoutChangeEvent): void {
    if (mountedIndexRef.current === index) {
      onLayout?.(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

type ListProps<T> = FlashListProps<T> & { ref?: Ref<FlashListRef<T>> };

/** A virtualised list. It keeps its scroll offset, so a row inserted at the top comes into view. */
export default function List<T>(props: ListProps<T>): ReactElement {
  return (
    <FlashList
      {...props}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
