import { useCallback, useEffect, useRef } from 'react';

/**
 * Keeps a list's newest row in view. A row taller than the viewport shows its beginning. After
 * the reader drags the list, it stays where it is until the next row arrives.
 * @param {string|undefined} newestRowId
 * @param {(isDragging: boolean) => void} onDragChange
 */
export function useScrollToNewest(newestRowId, onDragChange) {
  const scrollViewRef = useRef(null);
  const metrics = useRef({
    contentHeight: 0,
    viewportHeight: 0,
    rowHeights: new Map(),
    followedRowId: null,
  });

  const scrollToFollowedRow = useCallback(() => {
    const { contentHeight, viewportHeight, rowHeights, followedRowId } = metrics.current;
    if (!rowHeights.has(followedRowId)) return;
    const y = contentHeight - Math.max(viewportHeight, rowHeights.get(followedRowId));
    scrollViewRef.current?.scrollTo({ y: Math.max(0, y), animated: false });
  }, []);

  useEffect(() => {
    metrics.current.followedRowId = newestRowId;
    scrollToFollowedRow();
  }, [newestRowId, scrollToFollowedRow]);

  const setRowHeight = useCallback(
    (rowId, height) => {
      metrics.current.rowHeights.set(rowId, height);
      scrollToFollowedRow();
    },
    [scrollToFollowedRow],
  );

  const scrollViewProps = {
    ref: scrollViewRef,
    onLayout(event) {
      metrics.current.viewportHeight = event.nativeEvent.layout.height;
      scrollToFollowedRow();
    },
    onContentSizeChange(_width, height) {
      metrics.current.contentHeight = height;
      scrollToFollowedRow();
    },
    onScrollBeginDrag() {
      metrics.current.followedRowId = null;
      onDragChange(true);
    },
    onScrollEndDrag: () => onDragChange(false),
  };
  return { scrollViewProps, setRowHeight };
}
