import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/common/Text';

/** A label over its value, or nothing where there is no value. */
export function Fact({ label, children }: { label: string; children: ReactNode }) {
  if (!children) return null;
  return (
    <View className="gap-0.5">
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {typeof children === 'string' ? <Text selectable>{children}</Text> : children}
    </View>
  );
}

export const dotted = (...parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');
