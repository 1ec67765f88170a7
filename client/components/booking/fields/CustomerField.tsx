import type { CustomerDetail } from '@nightjar/domain/model/customer';
import { addressText } from '@nightjar/domain/model/place';
import type { Visit } from '@nightjar/domain/model/visit';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { dotted } from '@/components/common/dotted';
import { Field } from '@/components/common/fields/Field';
import { PickerField } from '@/components/common/fields/PickerField';
import { Skeleton } from '@/components/common/Skeleton';
import { useCustomer } from '@/components/customers/queries';
import { errorText } from '@/i18n/errors';
import { isRefusal } from '@/services/errors';
import { CustomerCard } from './CustomerCard';
import { CustomerSearch } from './CustomerSearch';

export type Whose = Pick<Visit, 'customerId' | 'siteId'>;

interface Props {
  value: Whose;
  onChange: (value: Whose) => void;
  error?: string;
  siteError?: string;
  /** The site can be changed but the customer cannot. */
  fixed?: boolean;
}

const MAIN = 'main';

function SiteField({ customer, value, onChange, siteError }: Props & { customer: CustomerDetail }) {
  const { t } = useTranslation();
  const sites = [
    { ...customer, id: MAIN, label: t('booking.customer.mainSite') },
    ...customer.sites,
  ];
  const chosen = sites.find(({ id }) => id === (value.siteId ?? MAIN));
  const text = chosen && dotted(chosen.label, chosen.addressLine);
  return (
    <PickerField
      label={t('booking.customer.site')}
      options={sites.map((site) => ({
        value: site.id,
        label: site.label,
        hint: addressText(site),
      }))}
      error={siteError}
      value={value.siteId ?? MAIN}
      valueLabel={text ?? t('booking.customer.removedSite')}
      onChange={(id) => onChange({ customerId: customer.id, siteId: id === MAIN ? null : id })}
    />
  );
}

/** A search until a customer is chosen; then the customer, and their sites if they have several. */
export function CustomerField(props: Props) {
  const { value, onChange, error, fixed } = props;
  const { t } = useTranslation();
  const { data: customer, error: failure, refetch } = useCustomer(value.customerId);
  const choose = (customerId: string) => onChange({ customerId, siteId: null });

  if (!value.customerId || isRefusal(failure, 'not_found', 'invalid')) {
    return <CustomerSearch error={error} onPick={choose} />;
  }
  return (
    <>
      <Field label={t('booking.customer.label')} error={error}>
        {customer ? (
          <CustomerCard customer={customer} onClear={fixed ? undefined : () => choose('')} />
        ) : failure ? (
          <Banner
            tone="warning"
            text={errorText(failure)}
            action={{ label: t('common.retry'), onPress: () => void refetch() }}
          />
        ) : (
          <Skeleton rows={1} rowHeight={64} className="" />
        )}
      </Field>
      {customer && (customer.sites.length > 0 || value.siteId !== null) && (
        <SiteField {...props} customer={customer} />
      )}
    </>
  );
}
