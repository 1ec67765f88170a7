import { useCallback, useInsertionEffect, useRef } from 'react';

/** One function for the component's life that runs the latest `callback`. Not for rendering. */
export function useStableCallback<Args extends unknown[], Result>(
  callback: (...args: Args) => Result,
) {
  const latest = useRef(callback);
  // Before any layout effect, so that those of children call the new one too.
  useInsertionEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args: Args) => latest.current(...args), []);
}
