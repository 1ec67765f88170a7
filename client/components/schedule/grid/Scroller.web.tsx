import { useEffect, useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';
import type { Point } from '../layout/board';
import { GUTTER_WIDTH, HEADER_HEIGHT, NO_VIEWPORT } from '../layout/viewport';
import type { ScrollerProps } from './scroller-props';

const viewportOf = (element: HTMLElement) => ({
  x: element.scrollLeft,
  y: element.scrollTop,
  width: element.clientWidth - GUTTER_WIDTH,
  height: element.clientHeight - HEADER_HEIGHT,
});

/** A browser scrolls both ways in one element, and holds the header and the gutter by itself. */
export function Scroller({
  ref,
  label,
  width,
  height,
  header,
  gutter,
  children,
  onViewport,
}: ScrollerProps) {
  const element = useRef<HTMLDivElement>(null);
  const isLocked = useRef(false);
  const lastOffset = useRef<Point>(undefined);
  const lastWidth = useRef(0);

  useImperativeHandle(
    ref,
    () => ({
      viewport: () => (element.current ? viewportOf(element.current) : NO_VIEWPORT),
      scrollTo(offset) {
        lastOffset.current = offset;
        element.current?.scrollTo(offset.x, offset.y);
      },
      lock: (locked) => (isLocked.current = locked),
    }),
    [],
  );

  const reportViewport = useStableCallback(() => {
    const scroller = element.current;
    if (!scroller) return;
    const isResized = scroller.clientWidth !== lastWidth.current;
    lastWidth.current = scroller.clientWidth;
    if (scroller.clientWidth === 0) return;
    // Crossing the tab bar's breakpoint reinserts the element, which resets its offset to 0. The
    // scroll event for that can precede the ResizeObserver callback.
    const isReset = isResized && scroller.scrollTop === 0 && scroller.scrollLeft === 0;
    if (isReset && lastOffset.current)
      scroller.scrollTo(lastOffset.current.x, lastOffset.current.y);
    const viewport = viewportOf(scroller);
    lastOffset.current = viewport;
    onViewport(viewport);
  });

  useLayoutEffect(() => {
    if (!element.current) return;
    const observer = new ResizeObserver(reportViewport);
    observer.observe(element.current);
    reportViewport();
    return () => observer.disconnect();
  }, [reportViewport]);

  // `touch-action` is fixed as the finger lands, so a long press has to refuse the scroll instead.
  useEffect(() => {
    const listening = new AbortController();
    const refuse = (event: Event) => isLocked.current && event.cancelable && event.preventDefault();
    for (const type of ['touchmove', 'contextmenu']) {
      element.current?.addEventListener(type, refuse, { passive: false, signal: listening.signal });
    }
    return () => listening.abort();
  }, []);

  // Scroll padding keeps a focused block clear of the header and gutter. It is removed while they
  // contain the focus, or the browser would scroll to bring their buttons out of the padding.
  return (
    <div
      ref={element}
      role="region"
      aria-label={label}
      tabIndex={0}
      className="absolute inset-0 isolate touch-pan-x touch-pan-y overflow-auto overscroll-none bg-white -outline-offset-2 [overflow-anchor:none] [scrollbar-width:thin] web:has-[.sticky_:focus]:!scroll-p-0"
      style={{ scrollPaddingTop: HEADER_HEIGHT, scrollPaddingLeft: GUTTER_WIDTH }}
      onScroll={reportViewport}
    >
      {/* Truncated Text has `overflow: hidden`, which makes every line a scroll container. */}
      <div
        className="grid w-max [&_[role=group]_[dir]]:!overflow-clip"
        style={{ gridTemplate: `${HEADER_HEIGHT}px ${height}px / ${GUTTER_WIDTH}px ${width}px` }}
      >
        <div className="sticky left-0 top-0 z-30 border-b border-grid bg-white" />
        <div className="sticky top-0 z-20 border-b border-grid bg-white">{header}</div>
        <div className="sticky left-0 z-10 bg-white">{gutter}</div>
        {children}
      </div>
    </div>
  );
}
