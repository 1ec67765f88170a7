import { useRef } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  Platform,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';

/** Leaves room for the hint or error below an input. */
const BOTTOM_MARGIN = 40;

/**
 * Scrolls the focused input back into view when the keyboard shrinks its scroll view. Android and
 * browsers do this themselves. `contentRef` belongs on the scroll view's only child.
 */
export function useRevealFocusedInput() {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const scrollOffset = useRef(0);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    scrollOffset.current = nativeEvent.contentOffset.y;
  }

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!contentRef.current) return;
    // The callback does not run for an input outside the content.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const minOffset = top + height + BOTTOM_MARGIN - layout.height;
        if (minOffset > scrollOffset.current) scrollRef.current?.scrollTo({ y: minOffset });
      },
    );
  }

  const scrollProps = Platform.select({ ios: { ref: scrollRef, onScroll, onLayout } });
  return { scrollProps, contentRef };
}
