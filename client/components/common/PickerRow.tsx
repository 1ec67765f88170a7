import type { ReactNode } from 'react';
import { View } from 'react-native';
import { CheckMark } from './CheckboxRow';
import { Icon } from './Icon';
import { Text, type TextTone } from './Text';
import { Touchable } from './Touchable';

export interface PickerOption {
  value: string;
  label: string;
  hint?: string | null;
  hintTone?: TextTone;
  leading?: ReactNode;
  disabled?: boolean;
}

interface PickerRowProps {
  option: PickerOption;
  role: 'radio' | 'checkbox' | 'button';
  checked: boolean;
  /** Enter would pick this row. */
  highlighted: boolean;
  onPress: () => void;
}

export function PickerRow({ option, role, checked, highlighted, onPress }: PickerRowProps) {
  const isAction = role === 'button';
  return (
    <Touchable
      role={role}
      aria-checked={isAction ? undefined : checked}
      disabled={option.disabled}
      onPress={onPress}
      className={`mx-2 min-h-12 flex-row items-center gap-3 rounded-2xl px-3 py-2 ${highlighted ? 'bg-muted-tint' : 'web:hover:bg-page'} ${option.disabled ? 'opacity-50' : ''}`}
    >
      {role === 'checkbox' && <CheckMark checked={checked} />}
      {isAction ? <Icon name="add" size={24} color="brand-deep" /> : option.leading}
      <View className="flex-1">
        <Text variant={checked || isAction ? 'strong' : 'body'} tone={isAction ? 'brand' : 'ink'}>
          {option.label}
        </Text>
        {option.hint ? (
          <Text variant="small" tone={option.hintTone ?? 'muted'}>
            {option.hint}
          </Text>
        ) : null}
      </View>
      {role === 'radio' && checked && <Icon name="check" color="brand-end" />}
    </Touchable>
  );
}
