import type { ReactNode } from 'react';
import { Modal } from 'react-native';

export interface ModalWindowProps {
  label: string;
  /** Called for Android's Back button and a browser's Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** A transparent window above the app and above every `ModalWindow` mounted earlier. */
export function ModalWindow({ label, ...props }: ModalWindowProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      {...props}
    />
  );
}
