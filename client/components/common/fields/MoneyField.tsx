import { readMoney } from '@nightjar/domain/input/number';
import { device } from '@/i18n/device';
import { useFormat } from '@/i18n/useFormat';
import { NumberField, type NumberFieldProps } from './NumberField';

/** Holds whole cents. */
export function MoneyField(props: NumberFieldProps) {
  return (
    <NumberField
      suffix={useFormat().currency}
      read={(text) => readMoney(text, device)}
      digits={(cents) => (cents / 100).toFixed(2)}
      {...props}
    />
  );
}
