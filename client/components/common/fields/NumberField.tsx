import { readNumber } from '@nightjar/domain/input/number';
import type { Reading } from '@nightjar/domain/input/reading';
import { device } from '@/i18n/device';
import { Text } from '../Text';
import type { InputFieldProps } from './TextField';
import { TypedField } from './TypedField';

export type NumberFieldProps = InputFieldProps<number | null> & {
  suffix?: string;
  read?: (text: string) => Reading<number>;
  digits?: (value: number) => string;
};

/** Holds null while blank, and NaN while its text is not a number. */
export function NumberField({
  suffix,
  read = readNumber,
  digits = String,
  ...field
}: NumberFieldProps) {
  return (
    <TypedField<number, null>
      inputMode="decimal"
      read={read}
      write={(value) => digits(value).replace('.', device.decimalMark)}
      blank={null}
      unreadable={NaN}
      trailing={
        suffix ? (
          <Text tone="muted" className="pl-1 pr-4">
            {suffix}
          </Text>
        ) : null
      }
      {...field}
    />
  );
}
