import type { Action } from './Button';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** Floats over a list, which needs about 96 px of padding at its end to stay clear of it. */
export function Fab({ label, onPress, icon = 'add' }: Action & { icon?: IconName }) {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-4 right-4 rounded-full bg-brand-end shadow-lg"
    >
      <Gradient className="h-14 w-14 items-center justify-center rounded-full">
        <Icon name={icon} size={26} color="white" />
      </Gradient>
    </Touchable>
  );
}
