import { Icon } from './Icon';
import { ToggleLabel, type ToggleProps } from './ToggleLabel';
import { Touchable } from './Touchable';

/** The box alone, for a row that is itself the checkbox. */
export function CheckMark({ checked }: { checked: boolean }) {
  return checked ? (
    <Icon name="check-box" size={24} color="brand-end" />
  ) : (
    <Icon name="check-box-outline-blank" size={24} color="muted" />
  );
}

export function CheckboxRow(props: ToggleProps) {
  const { value = false, onChange, disabled, className = '' } = props;
  return (
    <Touchable
      role="checkbox"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className={`min-h-11 flex-row items-center gap-3 ${disabled ? 'opacity-60' : ''} ${className}`}
    >
      <CheckMark checked={value} />
      <ToggleLabel {...props} />
    </Touchable>
  );
}
