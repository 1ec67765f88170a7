import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '@/hooks/useStableCallback';
import { clamp } from '../layout/board';
import { GUTTER_WIDTH, HEADER_HEIGHT, NO_VIEWPORT, type Viewport } from '../layout/viewport';
import type { ScrollerProps } from './scroller-props';

/** A phone scrolls one way per view. The header follows on the UI thread, so it cannot lag. */
export function Scroller({
  ref,
  width,
  height,
  header,
  gutter,
  children,
  onViewport,
}: ScrollerProps) {
  const down = useRef<ScrollView>(null);
  const across = useRef<Animated.ScrollView>(null);
  const viewport = useRef(NO_VIEWPORT);
  const [locked, lock] = useState(false);
  const scrollX = useSharedValue(0);

  const note = useStableCallback((change: Partial<Viewport>) => {
    viewport.current = { ...viewport.current, ...change };
    onViewport(viewport.current);
  });
  const onScrollAcross = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    scrollX.set(x);
    scheduleOnRN(note, { x });
  });
  const following = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  useImperativeHandle(ref, () => ({
    lock,
    viewport: () => viewport.current,
    scrollTo({ x, y }) {
      across.current?.scrollTo({ x: clamp(x, 0, width - viewport.current.width), animated: false });
      down.current?.scrollTo({ y: clamp(y, 0, height - viewport.current.height), animated: false });
    },
  }));

  const scrolling = {
    scrollEnabled: !locked,
    scrollEventThrottle: 16,
    bounces: false,
    overScrollMode: 'never',
  } as const;
  return (
    <View className="flex-1">
      <View
        className="border-b border-grid"
        style={{ height: HEADER_HEIGHT, paddingLeft: GUTTER_WIDTH }}
      >
        <View className="flex-1 overflow-hidden">
          <Animated.View style={[{ flex: 1, width }, following]}>{header}</Animated.View>
        </View>
      </View>
      <ScrollView
        ref={down}
        {...scrolling}
        contentContainerStyle={{ flexDirection: 'row', height }}
        onLayout={({ nativeEvent: { layout } }) =>
          note({ width: layout.width - GUTTER_WIDTH, height: layout.height })
        }
        onScroll={({ nativeEvent }) => note({ y: nativeEvent.contentOffset.y })}
      >
        <View style={{ width: GUTTER_WIDTH }}>{gutter}</View>
        <Animated.ScrollView ref={across} horizontal {...scrolling} onScroll={onScrollAcross}>
          {children}
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}
