import { type ReactNode, useEffect, useState } from 'react';
import { Animated, KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Backdrop } from './Backdrop';

interface LayerProps {
  label: string;
  centred: boolean;
  maxWidth: number;
  onClose: () => void;
  children: ReactNode;
}

const styles = StyleSheet.create({ content: { width: '100%', flexShrink: 1 } });

/** What sheets and dialogs share: a modal that rises over a backdrop, clear of the keyboard. */
export function Layer({ label, centred, maxWidth, onClose, children }: LayerProps) {
  const { top } = useSafeAreaInsets();
  const [translateY] = useState(() => new Animated.Value(centred ? 12 : 120));

  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rise = Animated.timing(translateY, { toValue: 0, duration: 140, useNativeDriver });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <View
          className={`flex-1 items-center ${centred ? 'justify-center px-6 pb-6' : 'justify-end'}`}
          style={{ paddingTop: top + 24 }}
          onAccessibilityEscape={onClose}
        >
          <Backdrop onPress={onClose} />
          <Animated.View style={[styles.content, { maxWidth, transform: [{ translateY }] }]}>
            {children}
          </Animated.View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
