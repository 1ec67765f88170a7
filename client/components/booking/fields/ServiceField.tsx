import { useTranslation } from 'react-i18next';
import { useServiceTypes } from '@/components/catalogs/queries';
import { dotted } from '@/components/common/dotted';
import { PickerField } from '@/components/common/fields/PickerField';
import { useFormat } from '@/i18n/useFormat';
import { switchService, type Service } from '../service-values';

interface Props {
  value: Service;
  onChange: (value: Service) => void;
  error?: string;
  className?: string;
}

/** One of the company's services, which brings its length and price, or any text. */
export function ServiceField({ value, onChange, ...field }: Props) {
  const { t } = useTranslation();
  const f = useFormat();
  const catalog = useServiceTypes().data?.items ?? [];
  const choose = (name: string) => onChange(switchService(catalog, value, name));

  const options = catalog.map(({ name, durationMin, priceCents }) => ({
    value: name,
    label: name,
    hint: dotted(f.duration(durationMin), priceCents !== null && f.money(priceCents)),
  }));
  return (
    <PickerField
      {...field}
      label={t('booking.service.label')}
      options={options}
      value={value.serviceType}
      valueLabel={value.serviceType}
      onChange={choose}
      add={{ label: (text) => t('booking.service.use', { text }), onPress: choose }}
    />
  );
}
