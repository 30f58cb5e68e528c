import { act, renderHook } from '@testing-library/react-native';

import { useBubbleScroll } from './useBubbleScroll';

/** Renders the hook for 40 rows of 80 pt, of which 12 are mounted, in a 280 pt viewport. */
function renderList() {
  const { result, rerender } = renderHook(
    (newestRowId) => useBubbleScroll({ newestRowId, totalRowCount: 40, onDragChange: jest.fn() }),
    { initialProps: 'newest' },
  );
  const scrollTo = jest.fn();
  result.current.scrollViewProps.ref.current = { scrollTo };
  const emitEvent = (name, ...args) => act(() => result.current.scrollViewProps[name](...args));
  const list = {
    setNewestRowId: rerender,
    setRowHeight: result.current.setRowHeight,
    getMountedRowCount: () => result.current.mountedRowCount,
    getOffset: () => scrollTo.mock.lastCall[0].y,
    setContentHeight: (height) => emitEvent('onContentSizeChange', 0, height),
    setViewportHeight: (height) => emitEvent('onLayout', { nativeEvent: { layout: { height } } }),
    dragToOffset(y) {
      emitEvent('onScrollBeginDrag');
      emitEvent('onScroll', {
        nativeEvent: { contentOffset: { y }, layoutMeasurement: { height: 280 } },
      });
    },
  };
  list.setViewportHeight(280);
  list.setContentHeight(960);
  list.setRowHeight('newest', 80);
  return list;
}

it('shows the beginning of a newest row that is taller than the viewport', () => {
  const list = renderList();

  list.setRowHeight('newest', 500);

  expect(list.getOffset()).toBe(960 - 500);
});

it("holds the reader's row when an earlier page mounts", () => {
  const list = renderList();

  list.dragToOffset(10);
  list.setContentHeight(1920);

  expect(list.getOffset()).toBe(970);
});

it('mounts one page for a fling that reports the top twice', () => {
  const list = renderList();
  list.dragToOffset(10);
  list.setContentHeight(1920);

  list.dragToOffset(0);

  expect(list.getMountedRowCount()).toBe(24);
});

it('stays at the end when the pane shrinks after a drag', () => {
  const list = renderList();
  list.dragToOffset(960 - 280);

  list.setViewportHeight(120);

  expect(list.getOffset()).toBe(960 - 120);
});

it('unmounts earlier pages when a row id recurs', () => {
  const list = renderList();
  list.dragToOffset(10);

  list.setNewestRowId('other');
  list.setNewestRowId('newest');

  expect(list.getMountedRowCount()).toBe(12);
});
