import { startTransition, useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { useStableCallback } from '@/hooks/useStableCallback';
import { drawnPart, laneWidthFor, NO_VIEWPORT, type Viewport } from '../layout/viewport';

/** Follows the scroller, and renders only when other lanes or lines come near the screen. */
export function useDrawnPart(laneCount: number) {
  const [viewport, setViewport] = useState(NO_VIEWPORT);
  const latest = useRef(viewport);
  const laneWidth = laneWidthFor(viewport.width, laneCount);

  const onViewport = useStableCallback((next: Viewport) => {
    const last = latest.current;
    const resized = next.width !== last.width || next.height !== last.height;
    if (!resized && shallowEqual(drawnPart(last, laneWidth), drawnPart(next, laneWidth))) return;
    latest.current = next;
    if (resized) setViewport(next);
    else startTransition(() => setViewport(next));
  });

  return {
    laneWidth,
    drawn: drawnPart(viewport, laneWidth),
    isMeasured: viewport.width > 0,
    onViewport,
  };
}
