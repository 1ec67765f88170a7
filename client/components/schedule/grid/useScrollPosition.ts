import { useLayoutEffect, useRef, type RefObject } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Surface } from '../drag/pointer-drag';
import { getInitialScrollTop } from '../layout/hour-board';
import type { Viewport } from '../layout/viewport';
import type { ScrollerHandle } from './scroller-props';

interface Options extends Surface {
  scroller: RefObject<ScrollerHandle | null>;
  date: string;
  isReady: boolean;
}

/**
 * Scrolls a day to its working hours and a week to `date`. The hour at the top is preserved across
 * zoom levels and days. Returns the viewport listener for the scroller.
 */
export function useScrollPosition({ scroller, board, laneWidth, date, isReady }: Options) {
  const hourHeight = board.kind === 'hours' ? board.hourHeight : undefined;
  const laneDate = board.kind === 'hours' && board.lanesAre === 'dates' ? date : undefined;
  const rowDate = board.kind === 'week' ? date : undefined;
  const pitch = board.kind === 'week' ? board.pitch : undefined;
  const previous = useRef<{ hourAtTop?: number; laneDate?: string }>({});

  function getScrollLeft(viewport: Viewport) {
    if (laneDate === previous.current.laneDate) return viewport.x;
    return laneDate ? board.lanes.findIndex((lane) => lane.date === laneDate) * laneWidth : 0;
  }

  function getScrollTop(viewport: Viewport) {
    if (board.kind === 'week') {
      const rowTop = board.rows.find((row) => row.date === rowDate)?.top ?? 0;
      return Math.max(0, Math.min(rowTop, board.height - viewport.height));
    }
    const { hourAtTop } = previous.current;
    return hourAtTop === undefined
      ? getInitialScrollTop(board, Date.now(), viewport.height)
      : hourAtTop * board.hourHeight;
  }

  const applyScrollPosition = useStableCallback(() => {
    if (!scroller.current) return;
    const viewport = scroller.current.viewport();
    const offset = { x: getScrollLeft(viewport), y: getScrollTop(viewport) };
    previous.current = { laneDate, hourAtTop: hourHeight && offset.y / hourHeight };
    scroller.current.scrollTo(offset);
  });
  useLayoutEffect(() => {
    if (isReady) applyScrollPosition();
  }, [isReady, hourHeight, laneDate, rowDate, pitch, applyScrollPosition]);

  return ({ y }: Viewport) => {
    if (hourHeight && previous.current.hourAtTop !== undefined) {
      previous.current.hourAtTop = y / hourHeight;
    }
  };
}
