import { customerType, type newCustomer } from '@nightjar/domain/model/customer';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Bound } from '@/components/common/fields/Bound';
import { EmailField } from '@/components/common/fields/EmailField';
import { SelectField } from '@/components/common/fields/SelectField';
import { TextField } from '@/components/common/fields/TextField';
import type { FormOf } from '@/components/common/fields/useZodForm';
import { blankPlace, PlaceFields } from './PlaceFields';

export const blankCustomer = {
  name: '',
  type: 'residential',
  phone: '',
  email: '',
  ...blankPlace,
  notes: '',
} as const;

export function CustomerFields({ form }: { form: FormOf<typeof newCustomer> }) {
  const { t } = useTranslation();
  const types = customerType.options.map((value) => ({
    value,
    label: t(`terms.customerType.${value}`),
  }));
  return (
    <FormProvider {...form}>
      <Bound form={form} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('customers.field.name')}
            autoCapitalize="words"
            autoComplete="off"
            autoFocus={!field.value}
          />
        )}
      </Bound>
      <Bound form={form} name="type">
        {(field) => <SelectField {...field} label={t('customers.field.type')} options={types} />}
      </Bound>
      <Bound form={form} name="phone">
        {(field) => (
          <TextField
            {...field}
            label={t('customers.field.phone')}
            inputMode="tel"
            autoComplete="off"
          />
        )}
      </Bound>
      <Bound form={form} name="email">
        {(field) => <EmailField {...field} label={t('customers.field.email')} />}
      </Bound>
      <PlaceFields submit={form.submit} />
      <Bound form={form} name="notes">
        {(field) => <TextField {...field} multiline label={t('customers.field.notes')} />}
      </Bound>
    </FormProvider>
  );
}
