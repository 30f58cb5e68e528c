import { useCallback, useEffect, useRef, useState } from 'react';

// More than the largest pane shows. Layout time grows with the number of mounted rows.
const ROWS_PER_PAGE = 12;
const TOP_EDGE_HEIGHT = 40;

/**
 * Keeps a list's newest row in view; a row taller than the viewport shows its beginning. Once
 * the reader scrolls back, the list holds their position and mounts earlier rows page by page,
 * until the next row arrives.
 * @param {object} options
 * @param {string|undefined} options.newestRowId
 * @param {number} options.totalRowCount
 * @param {(isDragging: boolean) => void} options.onDragChange
 */
export function useBubbleScroll({ newestRowId, totalRowCount, onDragChange }) {
  const [paging, setPaging] = useState({ newestRowId, rowCount: ROWS_PER_PAGE });
  const mountedRowCount = paging.newestRowId === newestRowId ? paging.rowCount : ROWS_PER_PAGE;
  const scrollViewRef = useRef(null);
  const position = useRef({ followedRowId: null, distanceFromEnd: 0, isMountingPage: false });
  const heights = useRef({ content: 0, viewport: 0, rows: new Map() });

  const restorePosition = useCallback(() => {
    const { followedRowId, distanceFromEnd } = position.current;
    const { content, viewport, rows } = heights.current;
    if (followedRowId !== null && !rows.has(followedRowId)) return;

    const distance = followedRowId ? Math.max(viewport, rows.get(followedRowId)) : distanceFromEnd;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, content - distance), animated: false });
  }, []);

  useEffect(() => {
    position.current.followedRowId = newestRowId;
    restorePosition();
  }, [newestRowId, restorePosition]);

  const setRowHeight = useCallback(
    (rowId, height) => {
      heights.current.rows.set(rowId, height);
      if (rowId === position.current.followedRowId) restorePosition();
    },
    [restorePosition],
  );

  function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }) {
    if (position.current.isMountingPage || layoutMeasurement.height === 0) return;
    position.current.distanceFromEnd = heights.current.content - contentOffset.y;
    if (contentOffset.y > TOP_EDGE_HEIGHT || mountedRowCount >= totalRowCount) return;

    position.current.followedRowId = null;
    position.current.isMountingPage = true;
    setPaging({ newestRowId, rowCount: mountedRowCount + ROWS_PER_PAGE });
  }

  const scrollViewProps = {
    ref: scrollViewRef,
    scrollEventThrottle: 16,
    onScroll: handleScroll,
    onLayout(event) {
      heights.current.viewport = event.nativeEvent.layout.height;
      restorePosition();
    },
    onContentSizeChange(_width, height) {
      heights.current.content = height;
      position.current.isMountingPage = false;
      restorePosition();
    },
    onScrollBeginDrag() {
      position.current.followedRowId = null;
      onDragChange(true);
    },
    onScrollEndDrag: () => onDragChange(false),
  };
  return { mountedRowCount, scrollViewProps, setRowHeight };
}
