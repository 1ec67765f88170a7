import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import type { Point } from '../layout/board';
import type { Press } from './pointer-drag';

const LONG_PRESS_MS = 350;
const MOUSE_SLACK = 4;

export interface DragHandlers {
  press: (press: Omit<Press, 'offset'>) => void;
  start: () => void;
  move: (inWindow: Point) => void;
  end: (released: boolean) => void;
}

function panBy(by: Press['by'], pan: PanGesture, { press, start, move, end }: DragHandlers) {
  const pointers = by === 'mouse' ? [PointerType.MOUSE] : [PointerType.TOUCH, PointerType.STYLUS];
  return pan
    .withTestId(`board-${by}-pan`)
    .maxPointers(1)
    .onTouchesDown(({ pointerType }, state) => {
      'worklet';
      if (!pointers.includes(pointerType)) state.fail();
    })
    .onBegin(({ pointerType, x, y, absoluteX, absoluteY }) => {
      'worklet';
      if (!pointers.includes(pointerType)) return;
      scheduleOnRN(press, { by, onBoard: { x, y }, inWindow: { x: absoluteX, y: absoluteY } });
    })
    .onStart(() => {
      'worklet';
      scheduleOnRN(start);
    })
    .onUpdate(({ absoluteX, absoluteY }) => {
      'worklet';
      scheduleOnRN(move, { x: absoluteX, y: absoluteY });
    })
    .onEnd((_, released) => {
      'worklet';
      scheduleOnRN(end, released);
    });
}

/** One gesture for the whole board. A mouse drags at once; a finger scrolls unless it waits. */
export const dragGesture = (handlers: DragHandlers) =>
  Gesture.Race(
    panBy('mouse', Gesture.Pan().minDistance(MOUSE_SLACK), handlers),
    panBy('touch', Gesture.Pan().activateAfterLongPress(LONG_PRESS_MS), handlers),
  );
