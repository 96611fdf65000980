import {type RefObject, useEffect, useRef, useState} from 'react';
import type {FlatList} from 'react-native';

const RETRY_DELAY_MS = 100;

interface ScrollFailure {
  index: number;
  averageItemLength: number;
}

/** Scrolls a virtualized list to the row with a given id, once `rows` contains it. */
export function useScrollToRow<Row extends {id: string}>(
  listRef: RefObject<FlatList<Row> | null>,
  rows: Row[],
) {
  const [targetId, setTargetId] = useState<string | null>(null);
  const retryTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  useEffect(() => {
    const index = rows.findIndex(row => row.id === targetId);
    if (index !== -1) {
      setTargetId(null);
      listRef.current?.scrollToIndex({
        index,
        viewPosition: 0.3,
        animated: false,
      });
    }
  }, [listRef, rows, targetId]);

  useEffect(() => () => clearTimeout(retryTimerRef.current), []);

  /** The row has no measured offset yet. Scrolling to its estimated offset renders it. */
  function handleScrollToIndexFailed({
    index,
    averageItemLength,
  }: ScrollFailure) {
    listRef.current?.scrollToOffset({
      offset: index * averageItemLength,
      animated: false,
    });
    retryTimerRef.current = setTimeout(
      () => setTargetId(rows[index].id),
      RETRY_DELAY_MS,
    );
  }

  return {scrollToRow: setTargetId, handleScrollToIndexFailed};
}
