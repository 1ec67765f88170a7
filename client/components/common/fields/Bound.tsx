import type { ReactNode } from 'react';
import {
  type Control,
  type ControllerRenderProps,
  type FieldPath,
  type FieldValues,
  useController,
} from 'react-hook-form';

type Binding<Values extends FieldValues, Name extends FieldPath<Values>> = Pick<
  ControllerRenderProps<Values, Name>,
  'value' | 'onChange' | 'onBlur' | 'ref'
> & { error?: string; onSubmitEditing: () => void };

interface BoundProps<Values extends FieldValues, Name extends FieldPath<Values>, Clean> {
  form: { control: Control<Values, unknown, Clean>; submit?: () => unknown };
  name: Name;
  children: (field: Binding<Values, Name>) => ReactNode;
}

/** Hands any field its value and error from a form. Enter in a text field submits the form. */
export function Bound<Values extends FieldValues, Name extends FieldPath<Values>, Clean>({
  form,
  name,
  children,
}: BoundProps<Values, Name, Clean>) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { value, onChange, onBlur, ref } = field;
  const error = fieldState.error?.message ?? fieldState.error?.root?.message;
  return children({
    value,
    onChange,
    onBlur,
    ref,
    error,
    onSubmitEditing: () => void form.submit?.(),
  });
}
