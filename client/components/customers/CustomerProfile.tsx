import type { CustomerDetail } from '@nightjar/domain/model/customer';
import { isOffice } from '@nightjar/domain/rights';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CustomerPlans } from '@/components/booking/repeats/CustomerPlans';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ContactActions } from '@/components/common/ContactActions';
import { Facts } from '@/components/common/Facts';
import { IconButton } from '@/components/common/IconButton';
import { Identity } from '@/components/common/Identity';
import { QueryView } from '@/components/common/QueryView';
import { toastOutcome } from '@/components/common/toast';
import { useSession } from '@/hooks/useSession';
import { CustomerSites } from './CustomerSites';
import { CustomerVisits } from './CustomerVisits';
import { useCustomer, useUpdateCustomer } from './queries';
import { RemoveCustomer } from './RemoveCustomer';

function Summary({ customer, canEdit }: { customer: CustomerDetail; canEdit: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const update = useUpdateCustomer();
  const { id, name, phone, email, archived } = customer;
  const restore = {
    label: t('customers.removal.restore'),
    onPress: () =>
      toastOutcome(
        update.mutateAsync({ id, archived: false }),
        t('customers.removal.restored', { name }),
      ),
  };

  return (
    <>
      <Identity
        name={name}
        description={t(`terms.customerType.${customer.type}`)}
        action={
          canEdit && (
            <IconButton
              icon="edit"
              label={t('customers.edit')}
              onPress={() => navigation.navigate('CustomerForm', { id })}
            />
          )
        }
      />
      {archived && (
        <Banner
          tone="warning"
          icon="archive"
          text={t('customers.removal.isArchived')}
          action={canEdit ? restore : undefined}
        />
      )}
      <ContactActions phone={phone} email={email} place={customer}>
        {canEdit && !archived && (
          <Button
            icon="event"
            className="grow wide:grow-0"
            label={t('customers.scheduleVisit')}
            onPress={() => navigation.navigate('VisitForm', { customerId: id })}
          />
        )}
      </ContactActions>
      <Facts
        facts={[
          [t('customers.field.phone'), phone],
          [t('customers.field.email'), email],
          [t('customers.field.notes'), customer.notes],
        ]}
      />
    </>
  );
}

/** Everything about one customer, for a screen of its own or the pane beside the list. */
export function CustomerProfile({ id, onDeleted }: { id: string; onDeleted: () => void }) {
  const { t } = useTranslation();
  const canEdit = isOffice(useSession().member.role);
  return (
    <QueryView query={useCustomer(id)}>
      {(customer) => (
        <>
          <Summary customer={customer} canEdit={canEdit} />
          <CustomerSites customer={customer} canEdit={canEdit} />
          <CustomerPlans customerId={id} />
          {customer.futureVisitCount > 0 && <CustomerVisits upcoming customerId={id} />}
          <CustomerVisits
            customerId={id}
            emptyText={t(customer.visitCount > 0 ? 'customers.noPastVisits' : 'customers.noVisits')}
          />
          {canEdit && !customer.archived && (
            <RemoveCustomer customer={customer} onDeleted={onDeleted} />
          )}
        </>
      )}
    </QueryView>
  );
}
