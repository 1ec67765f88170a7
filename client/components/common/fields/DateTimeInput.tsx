import type { Reading } from '@nightjar/domain/input/reading';
import { type Ref, useImperativeHandle } from 'react';
import type { TextInput } from 'react-native';
import type { IconName } from '../Icon';
import { FieldButton } from './FieldButton';
import type { InputFieldProps } from './TextField';

export type DateTimeInputProps = InputFieldProps<string> & {
  parseText: (text: string) => Reading<string>;
  formatValue: (value: string) => string;
  pickerIcon: IconName;
  pickerLabel: string;
  onOpenPicker: () => void;
};

/** On a phone a date or time is not typed: pressing or focusing the field opens the picker. */
export function DateTimeInput(props: DateTimeInputProps) {
  const { label, error, hint, hideLabel, className, placeholder, value, onOpenPicker } = props;
  useImperativeHandle(props.ref as Ref<Pick<TextInput, 'focus'>>, () => ({ focus: onOpenPicker }));

  return (
    <FieldButton
      {...{ label, error, hint, hideLabel, className, placeholder }}
      text={value && props.formatValue(value)}
      trailingIcon={props.pickerIcon}
      onPress={onOpenPicker}
    />
  );
}
