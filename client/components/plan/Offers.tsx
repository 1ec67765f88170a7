import type { PaidTerm, Plan } from '@nightjar/domain/model/company';
import { openURL } from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { confirm } from '@/components/common/confirm';
import { toast, toastError } from '@/components/common/toast';
import { NoCheckoutError } from '@/services/billing/billing-service';
import { OfferCard } from './OfferCard';
import { useBilling } from './queries';
import { usePlanStatus } from './usePlanStatus';

export function Offers({ plan }: { plan: Plan }) {
  const { t } = useTranslation();
  const { activeTerm } = usePlanStatus();
  const { checkout, restore } = useBilling();
  const isAwaitingPayment = checkout.isSuccess && checkout.variables !== activeTerm;

  async function showContactDialog(term: PaidTerm) {
    const title = t('plan.termPlan', { term: t(`plan.term.${term}`) });
    const message = t('plan.contact', { email: plan.contactEmail });
    if (await confirm({ icon: 'mail', title, message, confirmLabel: t('plan.write') })) {
      const url = `mailto:${plan.contactEmail}?subject=${encodeURIComponent(title)}`;
      await openURL(url).catch(() => toastError(t('errors.noApp')));
    }
  }

  async function startCheckout(term: PaidTerm) {
    if (checkout.isPending) return;
    try {
      const { subStatus, planTerm } = await checkout.mutateAsync(term);
      if (subStatus === 'active' && planTerm === term) toast(t('plan.activated'));
    } catch (error) {
      if (error instanceof NoCheckoutError) await showContactDialog(term);
      else toastError(error);
    }
  }

  async function restorePlan() {
    const { subStatus } = await restore.mutateAsync();
    toast(t(subStatus === 'active' ? 'plan.activated' : 'plan.nothingToRestore'));
  }

  return (
    <View className="gap-3">
      {isAwaitingPayment && <Banner icon="hourglass-empty" text={t('plan.awaitingPayment')} />}
      <View className="flex-row flex-wrap gap-3">
        {plan.offers.map((offer) => (
          <OfferCard
            key={offer.term}
            plan={plan}
            offer={offer}
            current={offer.term === activeTerm}
            busy={checkout.isPending && checkout.variables === offer.term}
            onChoose={() => startCheckout(offer.term)}
          />
        ))}
      </View>
      {!activeTerm && (
        <Button
          variant="quiet"
          className="self-center"
          label={t('plan.restore')}
          busy={restore.isPending}
          onPress={() => restorePlan().catch(toastError)}
        />
      )}
    </View>
  );
}
