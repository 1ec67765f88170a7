import { View } from 'react-native';
import { Text } from './Text';
import { type Tone, toneGrounds } from './theme';

interface BadgeProps {
  label: string;
  tone?: Tone;
  className?: string;
}

export function Badge({ label, tone = 'muted', className = '' }: BadgeProps) {
  return (
    <View className={`rounded-full px-2.5 py-[3px] ${toneGrounds[tone]} ${className}`}>
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}
