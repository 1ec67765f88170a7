import * as Haptics from 'expo-haptics';
import { useEffect, useMemo, useRef, type RefObject } from 'react';
import { Platform } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { ScrollerHandle } from '../grid/scroller-props';
import { findGrip } from './aim';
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
  const tracker = useRef<ReturnType<typeof followPointer>>(undefined);
  /** The press that became a drag, while its trailing click must be ignored. */
  const dragPress = useRef<Press>(undefined);
  const surface = useStableCallback(() => ({ board, laneWidth }));

  const recordPress = useStableCallback((press: Omit<Press, 'offset'>) => {
    if (store.get()?.by === 'keyboard') store.set(null);
    dragPress.current = undefined;
    if (scroller.current) lastPress.current = { ...press, offset: scroller.current.viewport() };
  });

  const startDrag = useStableCallback(() => {
    const press = lastPress.current;
    const spot = enabled && press && spotAt(surface(), press.onBoard);
    const grip = spot && findGrip(board, spot, spot.across, press.by);
    dragPress.current = press;
    if (!grip || !scroller.current) return;
    tracker.current = followPointer({ store, scroller: scroller.current, surface }, grip, press);
    if (Platform.OS !== 'web') void Haptics.impactAsync();
  });

  const stopTracking = useStableCallback(() => {
    tracker.current?.stop();
    tracker.current = undefined;
  });

  const endDrag = useStableCallback((isReleased: boolean) => {
    const drag = tracker.current && store.get();
    const press = dragPress.current;
    stopTracking();
    if (drag && isReleased) onDrop(drag);
    else store.set(null);
    // A timer runs after the pending click even if rendering the drop exceeds CLICK_DELAY_MS.
    setTimeout(() => {
      if (dragPress.current === press) dragPress.current = undefined;
    }, CLICK_DELAY_MS);
  });

  // Escape empties the store while the pointer is still down.
  useEffect(() => {
    const unsubscribe = store.subscribe(() => store.get() ?? stopTracking());
    return () => {
      if (tracker.current) store.set(null);
      unsubscribe();
    };
  }, [store, stopTracking]);

  const gesture = useMemo(
    () =>
      dragGesture({
        press: recordPress,
        start: startDrag,
        move: (point) => tracker.current?.moveTo(point),
        end: endDrag,
      }),
    [recordPress, startDrag, endDrag],
  );
  return { gesture, lastPress, wasDrag: () => dragPress.current !== undefined };
}
