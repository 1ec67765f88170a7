import { Icon, type IconName } from './Icon';
import type { ColorName } from './theme';
import { Touchable, type TouchableProps } from './Touchable';

const variants = { outline: 'border border-line bg-white', filled: 'bg-field', quiet: '' };

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
  variant?: keyof typeof variants;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'outline',
  color,
  className = '',
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full web:hover:bg-muted-tint ${variants[variant]} ${props.disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
