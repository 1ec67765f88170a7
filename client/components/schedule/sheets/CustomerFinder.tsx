import { addressText } from '@nightjar/domain/model/place';
import { dateOfVisit } from '@nightjar/domain/planning/free-time';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Picker } from '@/components/common/Picker';
import { toast, toastError } from '@/components/common/toast';
import { useCustomers } from '@/components/customers/queries';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/i18n/useFormat';
import type { Period } from '../usePeriod';

interface Props {
  period: Period;
  editable: boolean;
  onClose: () => void;
}

/** Answers "when are you coming?" by turning to the customer's next visit. */
export function CustomerFinder({ period, editable, onClose }: Props) {
  const { t } = useTranslation();
  const { zone } = useFormat();
  const navigation = useNavigation();
  const [q, setSearch] = useState('');
  const customers = useCustomers({ q });

  const lookUp = useApiMutation('getCustomer', {
    onError: (error) => toastError(error),
    onSuccess({ id, name, nextVisit }) {
      if (nextVisit)
        return period.go({ date: dateOfVisit(nextVisit, zone), visitId: nextVisit.id });
      const book = {
        label: t('schedule.find.book'),
        onPress: () => navigation.navigate('VisitForm', { customerId: id }),
      };
      toast(t('schedule.find.none', { name }), editable ? book : undefined);
    },
  });

  const options = customers.data?.map((customer) => ({
    value: customer.id,
    label: customer.name,
    hint: addressText(customer),
  }));
  return (
    <Picker
      title={t('schedule.find.title')}
      options={options ?? []}
      loading={customers.isLoading || customers.isPlaceholderData}
      failure={customers.error}
      onSearch={setSearch}
      onEndReached={customers.loadMore}
      onPick={(id) => lookUp.mutate({ id })}
      onClose={onClose}
    />
  );
}
