import { useTranslation } from 'react-i18next';
import { NumberField, type NumberFieldProps } from '@/components/common/fields/NumberField';

export function DurationField(field: Omit<NumberFieldProps, 'label'>) {
  const { t } = useTranslation();
  return (
    <NumberField
      className="w-[34%]"
      inputMode="numeric"
      label={t('booking.service.length')}
      suffix={t('booking.service.minutes')}
      {...field}
    />
  );
}
