import { useLayoutEffect, useRef, type RefObject } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Surface } from '../drag/pointer-drag';
import { openingTop } from '../layout/hour-board';
import type { Viewport } from '../layout/viewport';
import type { ScrollerHandle } from './scroller-props';

interface Options extends Surface {
  scroller: RefObject<ScrollerHandle | null>;
  date: string;
  isReady: boolean;
}

/**
 * Opens a day at its working hours and a week at `date`, and keeps the same time at the top
 * through a zoom. Returns the listener for the scroller.
 */
export function useScrollHome({ scroller, board, laneWidth, date, isReady }: Options) {
  const { hourHeight, lanesAre } = board.kind === 'hours' ? board : { lanesAre: 'members' };
  const last = useRef<{ hourAtTop?: number; lanesAre?: string }>({});

  function homeX() {
    if (lanesAre === last.current.lanesAre) return scroller.current?.viewport().x ?? 0;
    return lanesAre === 'dates'
      ? board.lanes.findIndex((lane) => lane.date === date) * laneWidth
      : 0;
  }

  function homeY() {
    if (board.kind === 'week') return board.rows.find((row) => row.date === date)?.top ?? 0;
    const { hourAtTop } = last.current;
    return hourAtTop === undefined ? openingTop(board) : hourAtTop * board.hourHeight;
  }

  const scrollHome = useStableCallback(() => {
    const home = { x: homeX(), y: homeY() };
    last.current = { lanesAre, hourAtTop: hourHeight && home.y / hourHeight };
    scroller.current?.scrollTo(home);
  });
  useLayoutEffect(() => {
    if (isReady) scrollHome();
  }, [isReady, hourHeight, lanesAre, scrollHome]);

  return ({ y }: Viewport) => {
    if (hourHeight && last.current.hourAtTop !== undefined) last.current.hourAtTop = y / hourHeight;
  };
}
