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
  if (paging.newestRowId !== newestRowId) setPaging({ newestRowId, rowCount: ROWS_PER_PAGE });
  const mountedRowCount = paging.rowCount;
  const scrollViewRef = useRef(null);
  const position = useRef({ followedRowId: null, distanceFromEnd: 0, heightBeforePage: null });
  const heights = useRef({ content: 0, viewport: 0, rows: new Map() });

  const restorePosition = useCallback(() => {
    const { followedRowId, distanceFromEnd } = position.current;
    const { content, viewport, rows } = heights.current;
    if (followedRowId !== null && !rows.has(followedRowId)) return;

    const distance = Math.max(viewport, followedRowId ? rows.get(followedRowId) : distanceFromEnd);
    scrollViewRef.current?.scrollTo({ y: Math.max(0, content - distance), animated: false });
  }, []);

  useEffect(() => {
    position.current.followedRowId = newestRowId;
    position.current.heightBeforePage = null;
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
    const { content } = heights.current;
    const { heightBeforePage } = position.current;
    const isAtTop = contentOffset.y <= TOP_EDGE_HEIGHT;
    // Until a new page is laid out and scrolled past, events still describe the old position.
    const isStale = heightBeforePage !== null && (content === heightBeforePage || isAtTop);
    if (isStale || layoutMeasurement.height === 0) return;

    const distanceFromEnd = content - contentOffset.y;
    const isAtEnd = distanceFromEnd < layoutMeasurement.height + 1;
    position.current.distanceFromEnd = isAtEnd ? 0 : distanceFromEnd;
    position.current.heightBeforePage = null;
    if (!isAtTop || mountedRowCount >= totalRowCount) return;

    position.current.followedRowId = null;
    position.current.heightBeforePage = content;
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
