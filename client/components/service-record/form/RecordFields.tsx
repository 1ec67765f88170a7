import { paymentStatus } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Bound } from '@/components/common/fields/Bound';
import { Field } from '@/components/common/fields/Field';
import { MoneyField } from '@/components/common/fields/MoneyField';
import { MultiPickerField } from '@/components/common/fields/MultiPickerField';
import { TextField } from '@/components/common/fields/TextField';
import { Segmented } from '@/components/common/Segmented';
import { useCatalogs } from '../queries';
import { PestsField } from './PestsField';
import { ProductLines } from './ProductLines';
import { optionsOf, type RecordForm } from './record-form';

export function RecordFields(form: RecordForm) {
  const { t } = useTranslation();
  const { pests, products, techniques } = useCatalogs();
  const payments = paymentStatus.options.map((value) => ({
    value,
    label: t(`terms.payment.${value}`),
  }));

  return (
    <View className="gap-4">
      <Bound form={form} name="pests">
        {(field) => <PestsField {...field} label={t('record.pests')} catalog={pests} />}
      </Bound>
      <ProductLines form={form} catalog={products} />
      <Bound form={form} name="techniqueIds">
        {(field) => (
          <MultiPickerField
            {...field}
            label={t('record.techniques')}
            options={optionsOf(techniques, field.value)}
          />
        )}
      </Bound>
      <View className="flex-row flex-wrap gap-4">
        <Bound form={form} name="priceCents">
          {(field) => <MoneyField {...field} label={t('record.price')} className="grow basis-64" />}
        </Bound>
        <Bound form={form} name="paymentStatus">
          {(field) => (
            <Field label={t('record.payment')} className="grow basis-64">
              <Segmented {...field} label={t('record.payment')} options={payments} />
            </Field>
          )}
        </Bound>
      </View>
      <Bound form={form} name="technicianNotes">
        {(field) => <TextField {...field} multiline label={t('record.notes')} />}
      </Bound>
    </View>
  );
}
