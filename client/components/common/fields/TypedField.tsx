import type { Reading } from '@nightjar/domain/input/reading';
import { useState } from 'react';
import { type InputFieldProps, TextField } from './TextField';

interface Notation<Value, Blank> {
  read: (text: string) => Reading<Value>;
  write: (value: Value) => string;
  blank: Blank;
  /** Stands for text that cannot be read. Schemas refuse it, so it is never saved. */
  unreadable: Value;
}

const isFilled = <Value,>(value: Value | null | undefined): value is Value =>
  value != null && value !== '' && !Number.isNaN(value);

/** Reports a value on every key, leaves the text as typed until the field is left, then tidies it. */
export function TypedField<Value, Blank>({
  read,
  write,
  blank,
  unreadable,
  value,
  onChange,
  error,
  ...field
}: Omit<InputFieldProps<Value>, 'onChange'> &
  Notation<Value, Blank> & { onChange: (value: Value | Blank) => void }) {
  const [typed, setTyped] = useState<{ text: string; left?: true }>();
  const readTyped = (text: string) => (text.trim() ? read(text) : undefined);
  const reading = typed && readTyped(typed.text);
  const held = isFilled(value) ? value : undefined;
  // A value set from outside, by a picker or a reset, replaces what was typed.
  const draft = reading?.value === held ? typed : undefined;
  const problem = draft && (draft.left || error) ? reading?.problem : undefined;

  return (
    <TextField
      selectTextOnFocus
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...field}
      error={problem ?? error}
      value={draft?.text ?? (held === undefined ? '' : write(held))}
      onChange={(text) => {
        const next = readTyped(text);
        setTyped({ text });
        onChange(next ? (next.value ?? unreadable) : blank);
      }}
      onBlur={(event) => {
        setTyped(draft && reading?.problem ? { ...draft, left: true } : undefined);
        field.onBlur?.(event);
      }}
    />
  );
}
