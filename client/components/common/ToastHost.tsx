import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastPosition,
} from 'react-native-toast-message';
import { useIsWide } from '@/hooks/useIsWide';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { repeatLastToast } from './toast';
import { Touchable } from './Touchable';

function renderToast({ type, text1, isVisible, props }: ToastConfigParams<{ action?: Action }>) {
  if (!isVisible) return null;
  const { action } = props;
  const isError = type === 'error';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className={`mx-4 min-h-12 max-w-lg flex-row items-center gap-2 rounded-3xl px-4 ${isError ? 'bg-conflict' : 'bg-ink'}`}
    >
      <Icon name={isError ? 'error-outline' : 'check'} color="white" />
      <Text tone="white" className="shrink py-3">
        {text1}
      </Text>
      {action && (
        <Touchable
          className="min-h-11 justify-center px-2"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        >
          <Text variant="strong" tone="white" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const config: ToastConfig = { success: renderToast, error: renderToast };

/**
 * Displays toasts. Each modal window has a host, and the last one mounted receives the toast.
 * A toast that is visible when its host unmounts moves to the host below.
 */
export function ToastHost({ position }: { position: ToastPosition }) {
  const { top, bottom } = useSafeAreaInsets();
  const bottomMargin = useIsWide() ? 24 : 92;
  const isVisible = useRef(false);

  useEffect(
    () => () => {
      if (isVisible.current) repeatLastToast();
    },
    [],
  );

  return (
    <Toast
      config={config}
      position={position}
      topOffset={top + 12}
      bottomOffset={bottom + bottomMargin}
      onShow={() => (isVisible.current = true)}
      onHide={() => (isVisible.current = false)}
    />
  );
}
