import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';
import { type ColorName, colors } from './theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decoration only: whatever holds an icon carries the name that is read aloud. */
export function Icon({ name, size = 20, color = 'ink' }: IconProps) {
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[color]} />;
}
