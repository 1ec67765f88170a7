import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { FieldError } from './FieldError';

export interface FieldFrame {
  label: string;
  error?: string;
  hint?: string;
  /** For a field in a row whose meaning is plain to the eye; it is still read aloud. */
  hideLabel?: boolean;
  className?: string;
}

export interface FieldProps<Value> extends FieldFrame {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

/** The filled pill that every kind of input sits in. */
export const pill = 'min-h-[50px] flex-row items-center rounded-[25px] border bg-field';
export const pillBorder = (error?: string) => (error ? 'border-conflict' : 'border-field');

/** A label above an input, and its error or hint below. */
export function Field(props: FieldFrame & { children: ReactNode }) {
  const { label, error, hint, hideLabel, className = '', children } = props;
  return (
    <View className={`gap-1.5 ${className}`}>
      {!hideLabel && (
        <Text aria-hidden variant="small" className="px-1">
          {label}
        </Text>
      )}
      {children}
      <FieldError error={error} />
      {hint && !error ? (
        <Text variant="small" tone="muted" className="px-1">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
