import { readQuantity } from '@nightjar/domain/input/number';
import { device } from '@/i18n/device';
import { NumberField, type NumberFieldProps } from './NumberField';

export function QuantityField(props: NumberFieldProps) {
  return <NumberField read={(text) => readQuantity(text, device)} {...props} />;
}
