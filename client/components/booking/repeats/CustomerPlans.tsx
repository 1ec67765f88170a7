import { isOffice } from '@nightjar/domain/rights';
import { useTranslation } from 'react-i18next';
import { ErrorState } from '@/components/common/ErrorState';
import { Section } from '@/components/common/Section';
import { useSession } from '@/hooks/useSession';
import { usePlans } from '../queries';
import { PlanCard } from './PlanCard';

/** For the office, and only when the customer has a plan. */
export function CustomerPlans({ customerId }: { customerId: string }) {
  const { t } = useTranslation();
  const { member } = useSession();
  const { data, error, refetch } = usePlans(isOffice(member.role) ? customerId : undefined);

  if (data ? data.items.length === 0 : !error) return null;
  return (
    <Section title={t('repeats.plans.title')}>
      {data?.items.map((plan) => <PlanCard key={plan.id} plan={plan} />) ?? (
        <ErrorState error={error} onRetry={refetch} />
      )}
    </Section>
  );
}
