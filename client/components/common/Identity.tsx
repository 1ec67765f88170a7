import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from './Avatar';
import { Text } from './Text';

interface IdentityProps {
  name: string;
  description: string;
  colorIndex?: number;
  action?: ReactNode;
}

/** Who a detail page is about. */
export function Identity({ name, description, colorIndex, action }: IdentityProps) {
  return (
    <View className="flex-row items-center gap-3">
      <Avatar name={name} colorIndex={colorIndex} size={56} />
      <View className="flex-1">
        <Text role="heading" aria-level={2} variant="title">
          {name}
        </Text>
        <Text tone="muted">{description}</Text>
      </View>
      {action}
    </View>
  );
}
