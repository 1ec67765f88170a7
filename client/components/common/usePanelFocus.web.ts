import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

const isCovered = () => document.querySelector('[aria-modal="true"]') !== null;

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

/** Keeps Tab inside a panel, closes it on Escape, and hands the focus back afterwards. */
export function usePanelFocus(onEscape: () => void) {
  const ref = useRef<HTMLElement>(null);
  const isFocused = useIsFocused();
  const escape = useEffectEvent(onEscape);

  useEffect(() => {
    const panel = ref.current;
    if (!panel || !isFocused) return;
    const opener = document.activeElement;
    if (!panel.contains(opener)) panel.focus({ preventScroll: true });

    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    const on = (type: 'keydown' | 'keyup', key: string, act: (event: KeyboardEvent) => void) =>
      document.addEventListener(
        type,
        (event) => event.key === key && !isCovered() && act(event),
        options,
      );
    on('keydown', 'Tab', (event) => wrapTab(panel, event));
    on('keyup', 'Escape', (event) => {
      // `onEscape` may open a confirmation dialog, which would close on this same event.
      event.stopPropagation();
      escape();
    });

    return () => {
      listening.abort();
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [isFocused]);

  return ref;
}
