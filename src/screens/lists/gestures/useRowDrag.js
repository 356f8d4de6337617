import clamp from 'lodash/clamp.js';
import isEqual from 'lodash/isEqual.js';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {findDropIndex} from '../../../domain/listOrder.js';

const AUTO_SCROLL_EDGE = 56;
const AUTO_SCROLL_STEP = 10;
const AUTO_SCROLL_INTERVAL_MS = 16;
// The list unmounts a row that is three viewports away, which would end its gesture.
const MAX_AUTO_SCROLL_VIEWPORTS = 2;

/**
 * Tracks the drag of one of `rows` inside the FlatList of `listRef`, and scrolls while it nears an edge of
 * `viewportRef`. `drag` is `{rowId, fromIndex, toIndex, rowHeight}`, or null.
 */
export function useRowDrag({rows, listRef, viewportRef, onReorder}) {
  const [drag, setDrag] = useState(null);
  const [rowHeights] = useState(() => new Map());
  const scrollOffsetRef = useRef(0);
  const gestureRef = useRef(null);

  function getDistance() {
    const {translationY, startScrollOffset} = gestureRef.current;
    return translationY + scrollOffsetRef.current - startScrollOffset;
  }

  /** Returns null if the row has left `rows`, as when another member ticks it. */
  function computeDrag() {
    const {rowId} = gestureRef.current;
    const fromIndex = rows.findIndex(row => row.id === rowId);
    if (fromIndex === -1) {
      return null;
    }
    const heights = rows.map(row => rowHeights.get(row.id));
    const toIndex = findDropIndex(heights, fromIndex, getDistance());
    return {rowId, fromIndex, toIndex, rowHeight: heights[fromIndex]};
  }

  function followPointer() {
    const nextDrag = computeDrag();
    gestureRef.current.offset.setValue(getDistance());
    setDrag(current => (isEqual(current, nextDrag) ? current : nextDrag));
  }

  /** `offset` is the Animated value that moves the row. */
  function startDrag(rowId, offset) {
    const gesture = {rowId, offset, translationY: 0, startScrollOffset: scrollOffsetRef.current};
    gestureRef.current = gesture;
    viewportRef.current.measure((x, y, width, height, pageX, pageY) => {
      gesture.viewport = {top: pageY, height};
    });
    followPointer();
  }

  // Two fingers can hold two rows. Only the row that started last is dragged.
  function updateDrag(rowId, {translationY, absoluteY}) {
    if (rowId !== gestureRef.current?.rowId) {
      return;
    }
    Object.assign(gestureRef.current, {translationY, absoluteY});
    followPointer();
  }

  function endDrag(rowId, {canceled}) {
    if (rowId !== gestureRef.current?.rowId) {
      return;
    }
    const finalDrag = computeDrag();
    gestureRef.current = null;
    setDrag(null);
    if (finalDrag && !canceled) {
      onReorder(finalDrag.rowId, finalDrag.toIndex);
    }
  }

  function handleScroll({nativeEvent}) {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    if (gestureRef.current) {
      followPointer();
    }
  }

  const scrollNearEdge = useEffectEvent(() => {
    const {viewport, absoluteY, translationY, startScrollOffset} = gestureRef.current ?? {};
    if (!viewport) {
      return;
    }
    const isNearTop = translationY < 0 && absoluteY < viewport.top + AUTO_SCROLL_EDGE;
    const isNearBottom =
      translationY > 0 && absoluteY > viewport.top + viewport.height - AUTO_SCROLL_EDGE;
    if (isNearTop || isNearBottom) {
      const range = MAX_AUTO_SCROLL_VIEWPORTS * viewport.height;
      const offset = clamp(
        scrollOffsetRef.current + (isNearTop ? -AUTO_SCROLL_STEP : AUTO_SCROLL_STEP),
        Math.max(0, startScrollOffset - range),
        startScrollOffset + range,
      );
      listRef.current.scrollToOffset({offset, animated: false});
    }
  });

  // A row that is deleted during its drag unmounts without ending the gesture.
  const isDragging = Boolean(drag) && rows.some(row => row.id === drag.rowId);
  useEffect(() => {
    if (!isDragging) {
      return undefined;
    }
    const timer = setInterval(() => scrollNearEdge(), AUTO_SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging]);

  return {drag: isDragging ? drag : null, rowHeights, startDrag, updateDrag, endDrag, handleScroll};
}
