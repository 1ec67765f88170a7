import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { type Tone, toneGrounds } from './theme';
import { Touchable } from './Touchable';

const icons: Record<Tone, IconName> = {
  muted: 'info-outline',
  info: 'info-outline',
  done: 'check-circle-outline',
  warning: 'warning-amber',
  conflict: 'error-outline',
};

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  text?: string;
  action?: Action;
  className?: string;
  children?: ReactNode;
}

export function Banner({
  tone = 'info',
  icon,
  text,
  action,
  className = '',
  children,
}: BannerProps) {
  return (
    <View
      role={tone === 'conflict' ? 'alert' : 'status'}
      aria-live="polite"
      className={`flex-row items-center gap-2 rounded-2xl px-3.5 ${toneGrounds[tone]} ${className}`}
    >
      <Icon name={icon ?? icons[tone]} color={tone} />
      <View className="flex-1 gap-1 py-3">
        {text ? (
          <Text variant="smallStrong" tone={tone}>
            {text}
          </Text>
        ) : null}
        {children}
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className="min-h-11 min-w-11 items-center justify-center"
        >
          <Text variant="smallStrong" tone={tone} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
