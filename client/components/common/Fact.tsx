import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A label over its value, or nothing where there is no value. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <View className="max-w-full">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </View>
  );
}
