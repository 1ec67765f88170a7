import { useState } from 'react';
import { Picker, type PickerProps } from '../Picker';
import type { FieldProps } from './Field';
import { FieldButton, type FieldButtonProps } from './FieldButton';

export type PickerFieldProps<Value> = FieldProps<Value> &
  Omit<FieldButtonProps, 'text' | 'onPress'> &
  Omit<PickerProps, 'title' | 'selected' | 'multiple' | 'onPick' | 'onClose'> & { title?: string };

/** `valueLabel` names a value that is not among the options, as after a search on the server. */
export function PickerField(props: PickerFieldProps<string> & { valueLabel?: string | null }) {
  const { label, title = label, options, value, valueLabel, onChange } = props;
  const [open, setOpen] = useState(false);
  const text = valueLabel ?? options.find((option) => option.value === value)?.label;
  return (
    <>
      <FieldButton {...props} text={text} onPress={() => setOpen(true)} />
      {open && (
        <Picker
          {...props}
          title={title}
          selected={value == null ? [] : [value]}
          onPick={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
