import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStableCallback } from '@/hooks/useStableCallback';

const isTaken = ({ target }: KeyboardEvent) =>
  document.querySelector('[aria-modal="true"]') !== null ||
  (target instanceof Element && target.matches('input, textarea, select'));

/** Hears the keys that no field, sheet or other screen has. `handle` says if it used one. */
export function useKeys(handle: (event: KeyboardEvent) => boolean) {
  const navigation = useNavigation();
  const onKeyDown = useStableCallback((event: KeyboardEvent) => {
    if (!navigation.isFocused() || isTaken(event) || !handle(event)) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  });

  useEffect(() => {
    window.addEventListener('keydown', onKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', onKeyDown, { capture: true });
  }, [onKeyDown]);
}
