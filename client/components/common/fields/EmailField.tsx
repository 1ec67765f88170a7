import { type InputFieldProps, TextField } from './TextField';

export function EmailField(props: InputFieldProps<string>) {
  return (
    <TextField
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      {...props}
    />
  );
}
