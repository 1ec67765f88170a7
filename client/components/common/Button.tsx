import { View } from 'react-native';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const variants = {
  gradient: { ground: 'bg-brand-end', tone: 'white' },
  outline: { ground: 'border border-line bg-white web:hover:bg-page', tone: 'ink' },
  quiet: { ground: 'web:hover:bg-brand-tint', tone: 'brand' },
  danger: {
    ground: 'border border-conflict bg-white web:hover:bg-conflict-tint',
    tone: 'conflict',
  },
  warning: { ground: 'bg-warning-tint', tone: 'warning' },
} as const;

/** Something that can be done, as banners, toasts and empty states offer it. */
export interface Action {
  label: string;
  onPress: () => unknown;
}

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof variants;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses, but keeps the keyboard's focus. */
  busy?: boolean;
  large?: boolean;
}

export function Button({
  label,
  variant = 'gradient',
  icon,
  trailingIcon,
  busy,
  large,
  onPress,
  className = '',
  ...props
}: ButtonProps) {
  const { ground, tone } = variants[variant];
  const size = large ? 'min-h-[50px]' : 'min-h-11';
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      className={`flex-row items-center justify-center gap-1.5 rounded-full px-4 py-1 ${size} ${ground} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {variant === 'gradient' && <Gradient className="absolute inset-0 rounded-full" />}
      {busy ? (
        <View aria-hidden>
          <Spinner color={tone} />
        </View>
      ) : (
        icon && <Icon name={icon} color={tone} />
      )}
      <Text variant="strong" tone={tone} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} color={tone} />}
    </Touchable>
  );
}
