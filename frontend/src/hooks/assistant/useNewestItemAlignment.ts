import { useEffect, useRef, useState, type RefObject } from 'react';
import type { FlatList, LayoutChangeEvent, ViewProps } from 'react-native';

interface NewestItemAlignment<Item> {
  listRef: RefObject<FlatList<Item> | null>;
  /** For the view that contains the list. */
  containerProps: ViewProps;
  onItemLayout: (itemKey: string, event: LayoutChangeEvent) => void;
}

/**
 * Scrolls an inverted list to each new item, and to its first line if it is taller than the list.
 * After a touch the list stays where it is until `newestItemKey` changes.
 */
export function useNewestItemAlignment<Item>(newestItemKey: string): NewestItemAlignment<Item> {
  const listRef = useRef<FlatList<Item>>(null);
  const touchedItemKey = useRef<string>(undefined);
  const [listHeight, setListHeight] = useState(Infinity);
  const [itemHeights, setItemHeights] = useState<Partial<Record<string, number>>>({});
  const itemHeight = itemHeights[newestItemKey] ?? 0;

  useEffect(() => {
    if (touchedItemKey.current !== newestItemKey) {
      touchedItemKey.current = undefined;
      listRef.current?.scrollToOffset({
        offset: Math.max(itemHeight - listHeight, 0),
        animated: false,
      });
    }
  }, [newestItemKey, listHeight, itemHeight]);

  return {
    listRef,
    containerProps: {
      onLayout: (event) => setListHeight(event.nativeEvent.layout.height),
      onStartShouldSetResponderCapture: () => {
        touchedItemKey.current = newestItemKey;
        return false;
      },
    },
    onItemLayout: (itemKey, { nativeEvent }) =>
      setItemHeights((heights) => ({ ...heights, [itemKey]: nativeEvent.layout.height })),
  };
}
