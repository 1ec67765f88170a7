import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { errorText } from '@/i18n/errors';
import type { Action } from './Button';

let lastToast: ToastShowParams | undefined;

function showToast(text: string, options: ToastShowParams) {
  AccessibilityInfo.announceForAccessibility(text);
  lastToast = { ...options, text1: text };
  Toast.show(lastToast);
}

export function repeatLastToast() {
  if (lastToast) Toast.show(lastToast);
}

export function clearLastToast() {
  lastToast = undefined;
}

/** Shows a success message, for longer if it has an `action` such as Undo. */
export function toast(text: string, action?: Action) {
  showToast(text, { type: 'success', props: { action }, visibilityTime: action ? 10_000 : 3000 });
}

/** Shows the message for `error` at the top of the screen, clear of the keyboard. */
export function toastError(error: unknown) {
  showToast(errorText(error), { type: 'error', position: 'top', visibilityTime: 7000 });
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
