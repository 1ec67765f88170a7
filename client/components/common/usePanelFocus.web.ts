import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

const isCovered = () => document.querySelector('[aria-modal="true"]') !== null;

// By the time a lazily loaded panel mounts, the control that opened it is inert and has lost the
// focus, so `document.activeElement` no longer identifies it.
let lastFocusedElement: EventTarget | null = null;
document.addEventListener('focusin', ({ target }) => {
  lastFocusedElement = target;
});

function wrapTab(panel: HTMLElement, event: KeyboardEvent) {
  const stops = [
    ...panel.querySelectorAll<HTMLElement>('input, select, textarea, button, a, [tabindex]'),
  ].filter((stop) => stop.tabIndex >= 0 && !stop.matches(':disabled'));
  if (event.shiftKey) stops.reverse();
  const focused = document.activeElement;
  if (focused !== stops.at(-1) && focused !== panel && panel.contains(focused)) return;
  event.preventDefault();
  stops[0]?.focus();
}

/** Keeps Tab inside a panel, closes it on Escape, and restores the focus afterwards. */
export function usePanelFocus(onEscape: () => void) {
  const ref = useRef<HTMLElement>(null);
  const isFocused = useIsFocused();
  const escape = useEffectEvent(onEscape);

  useEffect(() => {
    const panel = ref.current;
    if (!panel || !isFocused) return;
    const opener = lastFocusedElement;
    if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true });

    const abortController = new AbortController();
    const options = { capture: true, signal: abortController.signal };
    const addKeyListener = (
      type: 'keydown' | 'keyup',
      key: string,
      handleKey: (event: KeyboardEvent) => void,
    ) =>
      document.addEventListener(
        type,
        (event) => event.key === key && !isCovered() && handleKey(event),
        options,
      );
    addKeyListener('keydown', 'Tab', (event) => wrapTab(panel, event));
    addKeyListener('keyup', 'Escape', (event) => {
      // `onEscape` may open a confirmation dialog, which would close on this same event.
      event.stopPropagation();
      escape();
    });

    return () => {
      abortController.abort();
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [isFocused]);

  return ref;
}
