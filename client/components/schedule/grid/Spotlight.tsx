import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
  ReduceMotion,
} from 'react-native-reanimated';
import { colors } from '@/components/common/theme';
import { useStableCallback } from '@/hooks/useStableCallback';
import { findBlock, type Board } from '../layout/board';
import type { Place } from '../layout/places';

export interface SpotlightRequest {
  visitId?: string;
}

interface Props {
  board: Board;
  laneWidth: number;
  /** A new object asks anew, even for the same visit. */
  request: SpotlightRequest;
  reveal: (place: Place) => void;
}

const SHOWN_MS = 1800;
const ring = {
  position: 'absolute',
  borderWidth: 2,
  borderRadius: 10,
  borderColor: colors.ink,
  pointerEvents: 'none',
} as const;

/** Scrolls to a visit and rings it for a moment. */
export function Spotlight({ board, laneWidth, request, reveal }: Props) {
  const found = findBlock(board, ({ visit }) => visit.id === request.visitId);
  const opacity = useSharedValue(0);
  const fading = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  const show = useStableCallback(() => {
    if (!found) return;
    reveal({ ...found.block, index: found.index });
    // A fade is no movement, and skipping it would skip the ring.
    opacity.set(
      withSequence(ReduceMotion.Never, withTiming(1), withDelay(SHOWN_MS, withTiming(0))),
    );
  });
  useEffect(show, [show, request, found?.lane.key, found?.block.start]);

  if (!found) return null;
  const { top, height } = found.block;
  const place = {
    top: top - 1,
    height: height + 2,
    left: found.index * laneWidth + 2,
    width: laneWidth - 3,
  };
  return <Animated.View style={[ring, place, fading]} />;
}
