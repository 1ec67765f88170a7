import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface SectionProps {
  title: string;
  action?: ReactNode;
  className?: string;
  children: ReactNode;
}

export function Section({ title, action, className = '', children }: SectionProps) {
  return (
    <View className={`gap-2 ${className}`}>
      <View className="min-h-8 flex-row items-center justify-between gap-2">
        <Text role="heading" aria-level={2} variant="heading" className="shrink">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}
