import type { PropsWithChildren } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from '@/components/common/Text';

export function SidePanel({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View role="region" aria-label={title} className="w-72 border-l border-grid">
      <ScrollView contentContainerClassName="py-5">
        <Text variant="smallStrong" tone="muted" className="px-4 pb-2">
          {title}
        </Text>
        {children}
      </ScrollView>
    </View>
  );
}
