import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { errorText } from '@/i18n/errors';
import type { Action } from './Button';

/** Says that something was done. With an action, such as Undo, it stays long enough to reach. */
export function toast(text: string, action?: Action) {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type: 'success',
    text1: text,
    props: { action },
    visibilityTime: action ? 10_000 : 3000,
  });
}

/** Says what failed, at the top, where an open sheet does not cover it. */
export function toastError(error: unknown) {
  const text = errorText(error);
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({ type: 'error', text1: text, position: 'top', visibilityTime: 7000 });
}

/** Waits for a change and says how it went. Resolves to whether it worked. */
export async function toastOutcome(change: Promise<unknown>, text: string, action?: Action) {
  try {
    await change;
  } catch (error) {
    toastError(error);
    return false;
  }
  toast(text, action);
  return true;
}
