import { type Customer, newCustomer } from '@nightjar/domain/model/customer';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormLoader } from '@/components/common/FormLoader';
import { FormScreen } from '@/components/common/FormScreen';
import { useIsWide } from '@/hooks/useIsWide';
import { useOperationId } from '@/hooks/useOperationId';
import { blankCustomer, CustomerFields } from './CustomerFields';
import { placeChanges } from './place-changes';
import { useCreateCustomer, useCustomer, useUpdateCustomer } from './queries';

type Props = ScreenProps<'CustomerForm'>;

function CustomerForm({ customer, navigation }: Props & { customer?: Customer }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const create = useCreateCustomer();
  const update = useUpdateCustomer();
  const { operationId } = useOperationId();

  const form = useZodForm(newCustomer, customer ?? blankCustomer, async (values): Promise<void> => {
    if (customer) {
      const changes = placeChanges(form.formState.defaultValues, values);
      await update.mutateAsync({ ...changes, id: customer.id });
      return navigation.goBack();
    }
    const { id } = await create.mutateAsync({ ...values, operationId });
    if (isWide) navigation.popTo('Tabs', { screen: 'Customers', params: { id } });
    else navigation.replace('Customer', { id });
  });

  return (
    <FormScreen title={t(customer ? 'customers.edit' : 'customers.new')} form={form}>
      <CustomerFields form={form} />
    </FormScreen>
  );
}

export function CustomerFormScreen(props: Props) {
  const { t } = useTranslation();
  const id = props.route.params?.id;
  const query = useCustomer(id);
  if (!id) return <CustomerForm {...props} />;
  return (
    <FormLoader title={t('customers.edit')} query={query}>
      {(customer) => <CustomerForm {...props} customer={customer} />}
    </FormLoader>
  );
}
