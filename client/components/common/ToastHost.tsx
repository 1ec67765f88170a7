import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, {
  type ToastConfig,
  type ToastConfigParams,
  type ToastPosition,
  type ToastShowParams,
} from 'react-native-toast-message';
import { useIsWide } from '@/hooks/useIsWide';
import type { Action } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { registerToastHost, sendToTopHost } from './toast';
import { Touchable } from './Touchable';

function renderToast({
  type,
  text1,
  isVisible,
  props,
  hide,
}: ToastConfigParams<{ action?: Action }>) {
  if (!isVisible) return null;
  const { action } = props;
  const isError = type === 'error';
  return (
    <View
      role={isError ? 'alert' : 'status'}
      className={`mx-4 min-h-12 max-w-lg flex-row items-center gap-2 rounded-3xl px-4 ${isError ? 'bg-conflict' : 'bg-ink'}`}
    >
      <Icon name={isError ? 'error-outline' : 'check'} color="white" />
      <Text tone="white" className="shrink py-3" onPress={() => hide()}>
        {text1}
      </Text>
      {action && (
        <Touchable
          className="min-h-11 justify-center px-2"
          onPress={() => {
            hide();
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
  const [requestedToast, setRequestedToast] = useState<ToastShowParams>();
  const visibleToast = useRef<ToastShowParams>(undefined);

  useEffect(() => {
    const unregister = registerToastHost((params) => {
      visibleToast.current = params;
      setRequestedToast(params);
    });
    return () => {
      unregister();
      if (visibleToast.current) sendToTopHost(visibleToast.current);
    };
  }, []);

  // `Toast.show` targets the instance that rendered last, so it is called after this one renders.
  useEffect(() => {
    if (requestedToast) Toast.show(requestedToast);
  }, [requestedToast]);

  return (
    <Toast
      config={config}
      position={position}
      topOffset={top + 12}
      bottomOffset={bottom + bottomMargin}
      onHide={() => (visibleToast.current = undefined)}
    />
  );
}
