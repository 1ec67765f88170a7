import type { CustomerDetail } from '@nightjar/domain/model/customer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { useDeleteCustomer } from './queries';

interface RemoveCustomerProps {
  customer: CustomerDetail;
  onDeleted: () => void;
}

/** Archives a customer who has visits, and deletes one who has none. */
export function RemoveCustomer({ customer, onDeleted }: RemoveCustomerProps) {
  const { t } = useTranslation();
  const { id, name, visitCount, futureVisitCount } = customer;
  const deleteCustomer = useDeleteCustomer();
  const [asking, setAsking] = useState(false);
  const verb = visitCount > 0 ? 'archive' : 'delete';

  async function remove(cancelFuture: boolean) {
    setAsking(false);
    try {
      const { deleted } = await deleteCustomer.mutateAsync({ id, cancelFuture });
      toast(t(deleted ? 'customers.removal.deleted' : 'customers.removal.archived', { name }));
      if (deleted) onDeleted();
    } catch (error) {
      toastError(error);
    }
  }

  async function ask() {
    if (futureVisitCount > 0) return setAsking(true);
    const sure = await confirm({
      title: t(`customers.removal.${verb}Title`, { name }),
      message: t(`customers.removal.${verb}Message`),
      confirmLabel: t(verb === 'delete' ? 'common.delete' : 'customers.removal.archive'),
      danger: verb === 'delete',
      icon: verb,
    });
    if (sure) await remove(false);
  }

  return (
    <>
      <Button
        variant={verb === 'delete' ? 'danger' : 'outline'}
        icon={verb}
        className="mt-2 self-start"
        label={t(`customers.removal.${verb}`)}
        busy={deleteCustomer.isPending}
        onPress={ask}
      />
      <Sheet
        visible={asking}
        title={t('customers.removal.archiveTitle', { name })}
        onClose={() => setAsking(false)}
      >
        <Text>{t('customers.removal.future', { count: futureVisitCount })}</Text>
        <View className="gap-2">
          <Button
            large
            variant="outline"
            label={t('customers.removal.keepVisits')}
            onPress={() => remove(false)}
          />
          <Button
            large
            variant="danger"
            label={t('customers.removal.cancelVisits')}
            onPress={() => remove(true)}
          />
        </View>
      </Sheet>
    </>
  );
}
