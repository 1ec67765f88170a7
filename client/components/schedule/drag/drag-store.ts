import type { Placement } from '@nightjar/domain/schedule/diary';
import { useSyncExternalStore } from 'react';
import type { View } from 'react-native';
import type { Grip } from './aim';

export interface Drag {
  grip: Grip;
  by: 'mouse' | 'touch' | 'keyboard';
  placement: Placement;
  /** The lane that it has reached. */
  index: number;
  /** In the team's week, the line under the pointer. */
  top?: number;
  /** The pill of the day strip under the pointer. */
  pillDate?: string;
}

/** Kept outside React's state, so that a drag renders only the few parts that show it. */
export function createDragStore() {
  let drag: Drag | null = null;
  const listeners = new Set<() => void>();
  return {
    /** The day strip's pills by date, on which a visit can be dropped. */
    pills: new Map<string, View>(),
    get: () => drag,
    set(next: Drag | null) {
      drag = next;
      listeners.forEach((listener) => listener());
    },
    subscribe: (listener: () => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
export type DragStore = ReturnType<typeof createDragStore>;

export const useDrag = <Part>(store: DragStore, select: (drag: Drag | null) => Part) =>
  useSyncExternalStore(store.subscribe, () => select(store.get()));
