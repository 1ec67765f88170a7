import { useLayoutEffect, useRef, type RefObject } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Board } from '../layout/board';
import { openingTop } from '../layout/hour-board';
import type { Viewport } from '../layout/viewport';
import type { ScrollerHandle } from './scroller-props';

/**
 * Opens each view at the working day, and keeps the same time at the top through a zoom.
 * Returns the listener for the scroller.
 */
export function useScrollHome(
  scroller: RefObject<ScrollerHandle | null>,
  board: Board,
  isReady: boolean,
) {
  const hourHeight = board.kind === 'hours' ? board.hourHeight : undefined;
  const hourAtTop = useRef<number>(undefined);

  const scrollHome = useStableCallback(() => {
    const { x = 0 } = scroller.current?.viewport() ?? {};
    if (board.kind === 'week') return scroller.current?.scrollTo({ x, y: 0 });
    hourAtTop.current ??= openingTop(board) / board.hourHeight;
    scroller.current?.scrollTo({ x, y: hourAtTop.current * board.hourHeight });
  });
  useLayoutEffect(() => {
    if (isReady) scrollHome();
  }, [isReady, hourHeight, scrollHome]);

  return ({ y }: Viewport) => {
    if (hourHeight && hourAtTop.current !== undefined) hourAtTop.current = y / hourHeight;
  };
}
