import { AccessibilityInfo } from 'react-native';
import type { ToastShowParams } from 'react-native-toast-message';
import { errorText } from '@/i18n/errors';
import type { Action } from './Button';

type ToastReceiver = (params: ToastShowParams) => void;

/** In mount order, so the last belongs to the topmost window. */
const hosts = new Set<ToastReceiver>();

export function registerToastHost(receiver: ToastReceiver) {
  hosts.add(receiver);
  return () => hosts.delete(receiver);
}

export const sendToTopHost: ToastReceiver = (params) => [...hosts].at(-1)?.(params);

function showToast(text: string, options: ToastShowParams) {
  AccessibilityInfo.announceForAccessibility(text);
  sendToTopHost({ ...options, text1: text });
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
