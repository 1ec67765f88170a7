import { useRef } from 'react';
import type { View } from 'react-native';

/** On a phone the navigator already holds the focus and handles Back. */
export const usePanelFocus: (onEscape: () => void) => React.RefObject<View | null> = () =>
  useRef<View>(null);
