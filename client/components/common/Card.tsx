import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Touchable } from './Touchable';

const tones = {
  plain: 'border-line bg-white',
  active: 'border-brand-end bg-white',
  conflict: 'border-conflict bg-conflict-tint',
};

interface CardProps extends ViewProps {
  tone?: keyof typeof tones;
  onPress?: () => void;
  /** Buttons go here, outside the part that can be pressed. */
  footer?: ReactNode;
}

export function Card({ tone = 'plain', onPress, footer, className = '', ...props }: CardProps) {
  const frame = `rounded-2xl border ${tones[tone]} ${className}`;
  if (!onPress) {
    return (
      <View role="group" {...props} className={`gap-0.5 p-3.5 ${frame}`}>
        {props.children}
        {footer ? <View className="pt-2">{footer}</View> : null}
      </View>
    );
  }
  return (
    <View className={frame}>
      <Touchable onPress={onPress} className="gap-0.5 rounded-2xl p-3.5" {...props} />
      {footer ? <View className="-mt-1 px-3.5 pb-3.5">{footer}</View> : null}
    </View>
  );
}
