import type { Ref } from 'react';
import { Platform, Pressable, type PressableProps, type View } from 'react-native';

export interface TouchableProps extends PressableProps {
  ref?: Ref<View>;
}

// In a browser Space presses only a button, yet people expect it of checkboxes and radios too.
const pressOnSpace: object | undefined = Platform.select({
  web: {
    onKeyDown(event: KeyboardEvent & { currentTarget: HTMLElement }) {
      if (event.key !== ' ' || event.target !== event.currentTarget) return;
      event.preventDefault();
      event.currentTarget.click();
    },
  },
});

export function Touchable({ role = 'button', className = '', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      className={`active:opacity-60 ${className}`}
      {...(role !== 'button' && pressOnSpace)}
      {...props}
    />
  );
}
