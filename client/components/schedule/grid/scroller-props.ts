import type { ReactNode, Ref } from 'react';
import type { Point } from '../layout/board';
import type { Size, Viewport } from '../layout/viewport';

export interface ScrollerHandle {
  viewport(): Viewport;
  scrollTo(offset: Point): void;
  /** While locked, a finger drags and does not scroll. */
  lock(locked: boolean): void;
}

/** Scrolls a board of the given size both ways, with its header and gutter staying in view. */
export interface ScrollerProps extends Size {
  ref: Ref<ScrollerHandle>;
  label: string;
  header: ReactNode;
  gutter: ReactNode;
  children: ReactNode;
  /** Called on each scroll and change of size. */
  onViewport: (viewport: Viewport) => void;
}
