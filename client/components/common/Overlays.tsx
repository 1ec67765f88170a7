import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useIsWide } from '@/hooks/useIsWide';
import type { Action } from './Button';
import { ConfirmHost } from './ConfirmHost';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function drawToast({ type, text1, isVisible, props }: ToastConfigParams<{ action?: Action }>) {
  if (!isVisible) return null;
  const { action } = props;
  const failed = type === 'error';
  return (
    <View
      role={failed ? 'alert' : 'status'}
      className={`mx-4 min-h-12 max-w-lg flex-row items-center gap-2 rounded-3xl px-4 ${failed ? 'bg-conflict' : 'bg-ink'}`}
    >
      <Icon name={failed ? 'error-outline' : 'check'} color="white" />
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

const config: ToastConfig = { success: drawToast, error: drawToast };

/** Where toasts and questions appear. Mounted once, above the navigator. */
export function Overlays() {
  const { top, bottom } = useSafeAreaInsets();
  const aboveBars = useIsWide() ? 24 : 92;
  return (
    <>
      <Toast
        config={config}
        position="bottom"
        topOffset={top + 12}
        bottomOffset={bottom + aboveBars}
      />
      <ConfirmHost />
    </>
  );
}
