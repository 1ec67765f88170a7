import { type ReactNode, useLayoutEffect } from 'react';
import {
  Animated,
  type GestureResponderHandlers,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';
import { ModalWindow } from './ModalWindow';
import { ToastHost } from './ToastHost';
import { useLayerAnimation } from './useLayerAnimation';

interface LayerProps {
  label: string;
  centred: boolean;
  maxWidth: number;
  onClose: () => void;
  /** A view that is given `swipeHandlers` closes the layer when it is swiped down. */
  children: (swipeHandlers: GestureResponderHandlers) => ReactNode;
}

const styles = StyleSheet.create({ content: { width: '100%', flexShrink: 1 } });

/** The modal frame of sheets and dialogs: backdrop, entry animation and keyboard avoidance. */
export function Layer({ label, centred, maxWidth, onClose, children }: LayerProps) {
  const { top, bottom } = useSafeAreaInsets();
  const { translateY, swipeHandlers } = useLayerAnimation(centred ? 12 : 120, onClose);

  // A covered text input would keep the keyboard open. A browser's modal moves the focus itself.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') Keyboard.dismiss();
  }, []);

  return (
    <ModalWindow label={label} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={centred ? 0 : -bottom}
        className="flex-1"
      >
        <View
          className={`flex-1 items-center ${centred ? 'justify-center px-6 pb-6' : 'justify-end'}`}
          style={{ paddingTop: top + 24 }}
          onAccessibilityEscape={onClose}
        >
          <Backdrop onPress={onClose} />
          <Animated.View style={[styles.content, { maxWidth, transform: [{ translateY }] }]}>
            {children(swipeHandlers)}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
      <ToastHost position="top" />
    </ModalWindow>
  );
}
