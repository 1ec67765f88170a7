import { View } from 'react-native';
import { type Action, Button } from './Button';
import { Picture, type PictureName } from './Picture';
import { Text } from './Text';

interface EmptyStateProps {
  picture: PictureName;
  title: string;
  message?: string;
  action?: Action;
  className?: string;
}

export function EmptyState({ picture, title, message, action, className = '' }: EmptyStateProps) {
  return (
    <View className={`grow items-center justify-center gap-2 px-6 py-8 ${className}`}>
      <Picture name={picture} />
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="max-w-xs text-center">
          {message}
        </Text>
      ) : null}
      {action && (
        <Button className="mt-3 min-w-36" label={action.label} onPress={() => action.onPress()} />
      )}
    </View>
  );
}
