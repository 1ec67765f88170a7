import { useMemo, useRef } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useStableCallback } from '@/hooks/useStableCallback';
import { usePreferences } from '../usePreferences';

/** The change of pinch scale that selects the next zoom level. */
const SCALE_PER_LEVEL = 1.3;

export function usePinchZoom() {
  const { zoomIn, zoomOut } = usePreferences();
  const baseScale = useRef(1);

  const resetScale = useStableCallback(({ scale }: { scale: number }) => {
    baseScale.current = scale;
  });
  const applyScale = useStableCallback(({ scale }: { scale: number }) => {
    const ratio = scale / baseScale.current;
    if (ratio < SCALE_PER_LEVEL && ratio > 1 / SCALE_PER_LEVEL) return;
    baseScale.current = scale;
    if (ratio > 1) zoomIn?.();
    else zoomOut?.();
  });

  return useMemo(
    () => Gesture.Pinch().runOnJS(true).onStart(resetScale).onUpdate(applyScale),
    [resetScale, applyScale],
  );
}
