import { View } from 'react-native';
import { Text } from './Text';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean | undefined;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  className?: string;
}

export function ToggleLabel({ label, hint, disabled }: ToggleProps) {
  return (
    <View className="flex-1 py-1">
      <Text tone={disabled ? 'muted' : 'ink'}>{label}</Text>
      {hint ? (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
