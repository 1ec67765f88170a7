import { newCustomer } from '@nightjar/domain/model/customer';
import { phone } from '@nightjar/domain/model/fields';
import { useTranslation } from 'react-i18next';
import { useZodForm } from '@/components/common/fields/useZodForm';
import { FormSheet } from '@/components/common/FormSheet';
import { blankCustomer, CustomerFields } from '@/components/customers/CustomerFields';
import { useCreateCustomer } from '@/components/customers/queries';
import { useOperationId } from '@/hooks/useOperationId';

interface Props {
  /** What was searched for in vain: a name, or the number that is calling. */
  typed: string;
  onAdded: (customerId: string) => void;
  onClose: () => void;
}

export function NewCustomerSheet({ typed, onAdded, onClose }: Props) {
  const { t } = useTranslation();
  const { operationId } = useOperationId();
  const createCustomer = useCreateCustomer();
  const known = phone.safeParse(typed).success ? { phone: typed } : { name: typed };
  const form = useZodForm(newCustomer, { ...blankCustomer, ...known }, async (clean) => {
    const { id } = await createCustomer.mutateAsync({ ...clean, operationId });
    onAdded(id);
  });

  return (
    <FormSheet
      title={t('booking.customer.new')}
      submitLabel={t('booking.customer.save')}
      form={form}
      onClose={onClose}
    >
      <CustomerFields form={form} />
    </FormSheet>
  );
}
