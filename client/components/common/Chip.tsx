import { View } from 'react-native';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  count?: number;
  icon?: IconName;
  trailingIcon?: IconName;
  /** Shows the choice in the brand's gradient instead of ink, as a day pill does. */
  gradient?: boolean;
}

export function Chip({
  label,
  selected,
  count,
  icon,
  trailingIcon,
  gradient,
  className = '',
  ...props
}: ChipProps) {
  const tone = selected ? 'white' : 'ink';
  const chosen = gradient ? 'border-transparent bg-brand-end' : 'border-ink bg-ink';
  return (
    <Touchable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      className={`min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-full border px-4 ${selected ? chosen : 'border-line bg-white web:hover:bg-page'} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      {selected && gradient && <Gradient className="absolute -inset-px rounded-full" />}
      {icon && <Icon name={icon} size={18} color={tone} />}
      <Text variant="strong" tone={tone} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {count !== undefined && (
        <View
          className={`min-w-[22px] items-center rounded-full px-1 py-[3px] ${selected ? 'bg-white' : 'bg-muted-tint'}`}
        >
          <Text variant="captionStrong" tone={selected ? 'brand' : 'muted'}>
            {count}
          </Text>
        </View>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={18} color={tone} />}
    </Touchable>
  );
}
