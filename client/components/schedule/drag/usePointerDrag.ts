import * as Haptics from 'expo-haptics';
import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { ScrollerHandle } from '../grid/scroller-props';
import { gripAt } from './aim';
import { dragGesture } from './drag-gesture';
import type { Drag, DragStore } from './drag-store';
import { followPointer, spotAt, type Press, type Surface } from './pointer-drag';

/** A browser follows the release of a drag with a click, at the latest this soon. */
const CLICK_DELAY_MS = 350;

interface Options extends Surface {
  store: DragStore;
  scroller: RefObject<ScrollerHandle | null>;
  enabled: boolean;
  onDrop: (drag: Drag) => void;
}

export function usePointerDrag({ store, scroller, enabled, onDrop, board, laneWidth }: Options) {
  const lastPress = useRef<Press>(undefined);
  const following = useRef<ReturnType<typeof followPointer>>(undefined);
  const deafUntil = useRef(0);
  const surface = useStableCallback(() => ({ board, laneWidth }));

  const press = useStableCallback((down: Omit<Press, 'offset'>) => {
    if (store.get()?.by === 'keyboard') store.set(null);
    deafUntil.current = 0;
    if (scroller.current) lastPress.current = { ...down, offset: scroller.current.viewport() };
  });

  const start = useStableCallback(() => {
    const down = lastPress.current;
    const spot = enabled && down && spotAt(surface(), down.onBoard);
    const grip = spot && gripAt(board, spot, spot.across, down.by);
    deafUntil.current = Infinity;
    if (!grip || !scroller.current) return;
    following.current = followPointer({ store, scroller: scroller.current, surface }, grip, down);
    if (Platform.OS !== 'web') void Haptics.impactAsync();
  });

  const stop = useStableCallback(() => {
    following.current?.stop();
    following.current = undefined;
  });

  const end = useStableCallback((released: boolean) => {
    const drag = following.current && store.get();
    deafUntil.current = performance.now() + CLICK_DELAY_MS;
    stop();
    if (drag && released) onDrop(drag);
    else store.set(null);
  });

  // Escape empties the store while the pointer is still down.
  useEffect(() => {
    const unsubscribe = store.subscribe(() => store.get() ?? stop());
    return () => {
      if (following.current) store.set(null);
      unsubscribe();
    };
  }, [store, stop]);

  const gesture = useMemo(
    () => dragGesture({ press, start, end, move: (point) => following.current?.moveTo(point) }),
    [press, start, end],
  );
  return { gesture, lastPress, wasDrag: () => performance.now() < deafUntil.current };
}
