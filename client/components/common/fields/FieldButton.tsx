import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldFrame, pill, pillBorder } from './Field';

export interface FieldButtonProps extends FieldFrame {
  ref?: Ref<View>;
  text?: string | null;
  placeholder?: string;
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

/** Looks like a field, and opens something to choose from. */
export function FieldButton({
  ref,
  text,
  placeholder,
  icon,
  trailingIcon = 'expand-more',
  disabled,
  onPress,
  ...frame
}: FieldButtonProps) {
  const { t } = useTranslation();
  return (
    <Field {...frame}>
      <Touchable
        ref={ref}
        aria-label={text ? t('common.labelled', { label: frame.label, value: text }) : frame.label}
        aria-haspopup="dialog"
        disabled={disabled}
        onPress={onPress}
        className={`gap-2 pl-4 pr-3 ${pill} ${pillBorder(frame.error)}`}
      >
        {icon && <Icon name={icon} />}
        <Text tone={text && !disabled ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
          {text || (placeholder ?? t('common.choose'))}
        </Text>
        {!disabled && <Icon name={trailingIcon} size={22} color="muted" />}
      </Touchable>
    </Field>
  );
}
