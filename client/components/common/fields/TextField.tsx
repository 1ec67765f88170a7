import { Field, type FieldProps } from './Field';
import { PillInput, type PillInputProps } from './PillInput';

/** A field that is typed into, whatever kind of value it holds. */
export type InputFieldProps<Value> = FieldProps<Value> & Omit<PillInputProps, 'value' | 'onChange'>;

export function TextField(props: InputFieldProps<string>) {
  const { label, hint, hideLabel, className, value, onChange, ...input } = props;
  return (
    <Field {...{ label, hint, hideLabel, className }} error={input.error}>
      <PillInput aria-label={label} value={value ?? ''} onChangeText={onChange} {...input} />
    </Field>
  );
}
