import type { ReactNode } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { Platform } from 'react-native';

type Binding<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  ControllerRenderProps<Values, Name>,
  'value' | 'onChange' | 'onBlur' | 'ref'
> & { error?: string; onSubmitEditing?: () => void; enterKeyHint?: 'go' };

interface BoundProps<Values extends FieldValues, Name extends FieldPath<Values>, Clean> {
  form: { control: Control<Values, unknown, Clean>; submit?: () => unknown };
  name: Name;
  /**
   * Makes a phone's Return key submit the form. By default it only closes the keyboard, which is
   * what users press it for. Enter in a browser always submits.
   */
  submitOnReturn?: boolean;
  children: (field: Binding<Values, Name>) => ReactNode;
}

/** Connects a field component to the value and error of `name` in `form`. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Clean>({
  form,
  name,
  submitOnReturn,
  children,
}: BoundProps<Values, Name, Clean>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref } = field;
  const error = fieldState.error?.message ?? fieldState.error?.root?.message;
  const canSubmit = submitOnReturn || Platform.OS === 'web';
  return children({
    value,
    onChange,
    onBlur,
    ref,
    error,
    onSubmitEditing: canSubmit ? () => void form.submit?.() : undefined,
    enterKeyHint: submitOnReturn ? 'go' : undefined,
  });
}
