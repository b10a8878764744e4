import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import type {FlatList, ViewToken} from 'react-native';
import type {CornerRow} from '../../../../src/coordinates';

/** Gives the list time to measure an expanded row, or the rows around a new offset. */
const LAYOUT_DELAY_MS = 120;
const VIEWABILITY_CONFIG = {itemVisiblePercentThreshold: 100};

/** Returns the list props that bring the requested row into view, rendered or not. */
export function useScrollToRow(
  rows: CornerRow[],
  request: {rowId: string} | null,
) {
  const ref = useRef<FlatList<CornerRow>>(null);

  const visibleRowIdsRef = useRef<string[]>([]);
  const onViewableItemsChanged = useCallback(
    ({viewableItems}: {viewableItems: ViewToken<CornerRow>[]}) => {
      visibleRowIdsRef.current = viewableItems.map(({item}) => item.id);
    },
    [],
  );

  function scrollToIndex(index: number) {
    const list = ref.current;
    if (list?.props.data && index >= 0 && index < list.props.data.length) {
      list.scrollToIndex({index, viewPosition: 0.1});
    }
  }

  const scrollToRow = useEffectEvent((rowId: string) => {
    if (!visibleRowIdsRef.current.includes(rowId)) {
      scrollToIndex(rows.findIndex(row => row.id === rowId));
    }
  });
  useEffect(() => {
    const timer = setTimeout(
      () => request && scrollToRow(request.rowId),
      LAYOUT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [request]);

  function onScrollToIndexFailed({
    index,
    averageItemLength,
  }: {
    index: number;
    averageItemLength: number;
  }) {
    ref.current?.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    setTimeout(() => scrollToIndex(index), LAYOUT_DELAY_MS);
  }

  return {
    ref,
    viewabilityConfig: VIEWABILITY_CONFIG,
    onViewableItemsChanged,
    onScrollToIndexFailed,
  };
}
