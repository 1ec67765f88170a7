import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Animated, PanResponder, Platform } from 'react-native';
import { useStableCallback } from '@/hooks/useStableCallback';

const DURATION_MS = 140;
const CLOSE_DISTANCE = 80;
/** In points per millisecond. */
const CLOSE_VELOCITY = 0.8;

function animateToRest(translateY: Animated.Value) {
  const useNativeDriver = Platform.OS !== 'web';
  Animated.timing(translateY, { toValue: 0, duration: DURATION_MS, useNativeDriver }).start();
}

/** Slides a layer up from `initialOffset`, then makes it follow a downward swipe. */
export function useLayerAnimation(initialOffset: number, onClose: () => void) {
  const [translateY] = useState(() => new Animated.Value(initialOffset));
  const requestClose = useStableCallback(onClose);

  useEffect(() => {
    animateToRest(translateY);
    void AccessibilityInfo.isReduceMotionEnabled().then((isEnabled) => {
      // `setValue` also stops the running animation.
      if (isEnabled) translateY.setValue(0);
    });
    return () => translateY.stopAnimation();
  }, [translateY]);

  const { panHandlers: swipeHandlers } = useMemo(
    () =>
      PanResponder.create({
        onStartShouldSetPanResponder: () => true,
        onPanResponderMove: (_, { dy }) => translateY.setValue(Math.max(0, dy)),
        onPanResponderRelease(_, { dy, vy }) {
          // `onClose` may ask for confirmation and leave the layer mounted.
          animateToRest(translateY);
          if (dy > CLOSE_DISTANCE || vy > CLOSE_VELOCITY) requestClose();
        },
        onPanResponderTerminate: () => animateToRest(translateY),
      }),
    [translateY, requestClose],
  );

  return { translateY, swipeHandlers };
}
