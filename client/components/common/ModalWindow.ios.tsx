import type { Context } from 'react';
import { ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import type { ModalWindowProps } from './ModalWindow';

// `ScrollView.Context` is part of React Native's Flow API but is missing from its TypeScript types.
const { Context: ScrollViewContext } = ScrollView as unknown as { Context: Context<null> };

/**
 * On iOS, `Modal` presents a view controller. UIKit rejects a presentation while another is in
 * progress, and dismissing a controller that presents another dismisses only the inner one, so
 * swapping sheets or closing two at once blocks the screen. An overlay is a plain window subview.
 */
export function ModalWindow({ label, children }: ModalWindowProps) {
  return (
    <FullWindowOverlay>
      {/* Like `Modal`, isolate the content from the scroll views and responders around its owner. */}
      <ScrollViewContext value={null}>
        <View
          role="dialog"
          aria-label={label}
          className="flex-1"
          onStartShouldSetResponder={() => true}
        >
          {children}
        </View>
      </ScrollViewContext>
    </FullWindowOverlay>
  );
}
