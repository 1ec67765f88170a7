import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { colors } from '../theme';
import { pill, pillBorder } from './Field';

export interface PillInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
  icon?: IconName;
  trailing?: ReactNode;
  error?: string;
  /** White with a line around it, so that it shows on the pale page too. */
  outlined?: boolean;
}

const outlinedPill = 'min-h-[46px] flex-row items-center rounded-full border bg-white';

export function PillInput({
  icon,
  trailing,
  error,
  outlined,
  className = '',
  ...input
}: PillInputProps) {
  const [focused, setFocused] = useState(false);
  const resting = outlined ? 'border-line' : pillBorder(error);
  const border = focused && !error ? 'border-ink' : resting;
  return (
    <View className={`${outlined ? outlinedPill : pill} ${border} ${className}`}>
      {icon && (
        <View className="-mr-2 pl-4">
          <Icon name={icon} color="muted" />
        </View>
      )}
      <TextInput
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={2}
        {...input}
        className={`min-w-0 flex-1 self-stretch pl-4 font-regular text-[16px] text-ink web:outline-none wide:text-[15px] ${trailing ? '' : 'pr-4'} ${input.multiline ? 'min-h-24 py-3.5' : 'py-2'}`}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
