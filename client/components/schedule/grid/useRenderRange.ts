import { startTransition, useDeferredValue, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Board } from '../layout/board';
import {
  addOverscan,
  getVisibleRange,
  laneWidthFor,
  NO_VIEWPORT,
  type Viewport,
} from '../layout/viewport';

/** Virtualizes the board: tracks the scroller, and re-renders only when the visible range changes. */
export function useRenderRange(board: Board) {
  const [viewport, setViewport] = useState(NO_VIEWPORT);
  const latestViewport = useRef(viewport);
  const laneWidth = laneWidthFor(viewport.width, board.lanes.length);
  const getRange = (view: Viewport) => getVisibleRange(view, laneWidth);

  const updateViewport = useStableCallback((next: Viewport) => {
    const previous = latestViewport.current;
    latestViewport.current = next;
    if (next.width !== previous.width || next.height !== previous.height) {
      setViewport(next);
    } else if (!shallowEqual(getRange(previous), getRange(next))) {
      startTransition(() => setViewport(next));
    }
  });

  // Another day or week replaces every block. The visible ones are painted first, and the overscan
  // follows in a deferred render.
  const periodKey = `${board.kind} ${board.lanes[0]?.date}`;
  const isPeriodChanging = useDeferredValue(periodKey) !== periodKey;
  const visibleRange = getRange(viewport);
  const overscanRange = addOverscan(visibleRange, board.kind);

  return {
    laneWidth,
    headerRange: overscanRange,
    bodyRange: isPeriodChanging ? visibleRange : overscanRange,
    isMeasured: viewport.width > 0,
    updateViewport,
  };
}
