import { useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStableCallback } from '@/hooks/useStableCallback';
import { clamp, type Point } from '../layout/board';
import { GUTTER_WIDTH, HEADER_HEIGHT, NO_VIEWPORT, type Viewport } from '../layout/viewport';
import type { ScrollerProps } from './scroller-props';

/** Nests one ScrollView per axis. The header is translated on the UI thread, so it cannot lag. */
export function Scroller({
  ref,
  width,
  height,
  header,
  gutter,
  children,
  onViewport,
}: ScrollerProps) {
  const verticalScroll = useRef<ScrollView>(null);
  const horizontalScroll = useRef<Animated.ScrollView>(null);
  const viewport = useRef(NO_VIEWPORT);
  /** The latest `scrollTo` argument, until the user scrolls. */
  const requestedOffset = useRef<Point>(undefined);
  const [isLocked, setLocked] = useState(false);
  const scrollX = useSharedValue(0);

  const updateViewport = useStableCallback((change: Partial<Viewport>) => {
    viewport.current = { ...viewport.current, ...change };
    onViewport(viewport.current);
  });
  const onHorizontalScroll = useAnimatedScrollHandler(({ contentOffset: { x } }) => {
    scrollX.set(x);
    scheduleOnRN(updateViewport, { x });
  });
  const headerStyle = useAnimatedStyle(() => ({ transform: [{ translateX: -scrollX.get() }] }));

  function scrollTo(offset: Point) {
    requestedOffset.current = offset;
    const x = clamp(offset.x, 0, width - viewport.current.width);
    const y = clamp(offset.y, 0, height - viewport.current.height);
    horizontalScroll.current?.scrollTo({ x, animated: false });
    verticalScroll.current?.scrollTo({ y, animated: false });
    // Scroll events are asynchronous, and callers read `viewport()` in the same frame.
    updateViewport({ x, y });
  }

  useImperativeHandle(ref, () => ({ lock: setLocked, viewport: () => viewport.current, scrollTo }));

  const scrollViewProps = {
    scrollEnabled: !isLocked,
    scrollEventThrottle: 16,
    bounces: false,
    overScrollMode: 'never',
    onScrollBeginDrag: () => (requestedOffset.current = undefined),
    // A scroll command that precedes a content resize is clamped to the previous content size.
    onContentSizeChange: () => requestedOffset.current && scrollTo(requestedOffset.current),
  } as const;
  return (
    <View className="flex-1">
      <View
        className="border-b border-grid"
        style={{ height: HEADER_HEIGHT, paddingLeft: GUTTER_WIDTH }}
      >
        <View className="flex-1 overflow-hidden">
          <Animated.View style={[{ flex: 1, width }, headerStyle]}>{header}</Animated.View>
        </View>
      </View>
      <ScrollView
        ref={verticalScroll}
        testID="schedule-scroller"
        {...scrollViewProps}
        contentContainerStyle={{ flexDirection: 'row', height }}
        onLayout={({ nativeEvent: { layout } }) =>
          updateViewport({ width: layout.width - GUTTER_WIDTH, height: layout.height })
        }
        onScroll={({ nativeEvent }) => updateViewport({ y: nativeEvent.contentOffset.y })}
      >
        <View style={{ width: GUTTER_WIDTH }}>{gutter}</View>
        <Animated.ScrollView
          ref={horizontalScroll}
          horizontal
          {...scrollViewProps}
          onScroll={onHorizontalScroll}
        >
          {children}
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
}
