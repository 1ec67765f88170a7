import type { PaidTerm, Plan } from '@nightjar/domain/model/company';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '@/components/common/Badge';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';

const monthsIn: Record<PaidTerm, number> = { monthly: 1, semiannual: 6, annual: 12 };

type Offer = Plan['offers'][number];

const monthlyCents = ({ priceCents, term }: Offer) => priceCents / monthsIn[term];

interface OfferCardProps {
  plan: Plan;
  offer: Offer;
  current: boolean;
  busy: boolean;
  onChoose: () => void;
}

export function OfferCard({ plan, offer, current, busy, onChoose }: OfferCardProps) {
  const { t } = useTranslation();
  const f = useFormat(plan.currency);
  const { term, priceCents } = offer;
  const saving = 1 - monthlyCents(offer) / Math.max(...plan.offers.map(monthlyCents));

  return (
    <Card tone={current ? 'active' : 'plain'} className="grow basis-52 gap-1">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="heading">{t(`plan.term.${term}`)}</Text>
        {saving >= 0.01 && (
          <Badge tone="done" label={t('plan.saves', { share: f.percent(saving) })} />
        )}
      </View>
      <Text tone="muted">
        <Text variant="title">{f.money(monthlyCents(offer))}</Text> {t('plan.perMonth')}
      </Text>
      <Text variant="small" tone="muted">
        {t(`plan.billed.${term}`, { price: f.money(priceCents) })}
      </Text>
      {current ? (
        <View className="mt-2 min-h-11 flex-row items-center justify-center gap-1.5">
          <Icon name="check-circle" color="done" />
          <Text variant="strong" tone="done">
            {t('plan.current')}
          </Text>
        </View>
      ) : (
        <Button
          className="mt-2"
          variant={term === 'annual' ? 'gradient' : 'outline'}
          label={t(`plan.choose.${term}`)}
          busy={busy}
          onPress={onChoose}
        />
      )}
    </Card>
  );
}
