import { accessEndsAt, daysLeft, PAST_DUE_DAYS, TRIAL_DAYS } from '@nightjar/domain/plan';
import { useTranslation } from 'react-i18next';
import { useNow } from '@/hooks/useNow';
import { useSession } from '@/hooks/useSession';

export function usePlanStatus() {
  const { t } = useTranslation();
  const { member, company } = useSession();
  const { subStatus: status, planTerm } = company;
  // A device whose clock is a second behind the server's would count a day too many at first.
  const days = Math.min(
    daysLeft(company, useNow()) ?? 0,
    status === 'trialing' ? TRIAL_DAYS : PAST_DUE_DAYS,
  );

  function headline() {
    if (status === 'active') return t('plan.termPlan', { term: t(`plan.term.${planTerm}`) });
    if (status === 'expired') return t(planTerm === 'none' ? 'plan.trialEnded' : 'plan.planEnded');
    return t('plan.daysLeft', { count: days });
  }

  return {
    status,
    days,
    headline: headline(),
    endsAt: accessEndsAt(company),
    activeTerm: status === 'active' ? planTerm : undefined,
    mayChoose: member.role === 'admin',
  };
}
