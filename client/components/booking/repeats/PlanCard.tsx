import type { SeriesSummary } from '@nightjar/domain/model/series';
import { crewOf } from '@nightjar/domain/schedule/diary';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { confirm } from '@/components/common/confirm';
import { dotted } from '@/components/common/dotted';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { toast, toastError } from '@/components/common/toast';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/i18n/useFormat';
import { usePlaceWords } from '../usePlaceWords';
import { useRuleWords } from './useRuleWords';

function useEndPlan({ id, futureVisitCount }: SeriesSummary) {
  const { t } = useTranslation();
  const { mutate, isPending } = useApiMutation('endSeries', {
    onSuccess: (ended) => toast(t('booking.cancel.following', { count: ended.cancelledCount })),
    onError: (error) => toastError(error),
  });

  async function end() {
    const confirmed = await confirm({
      icon: 'event-busy',
      danger: true,
      title: t('repeats.plans.endTitle'),
      message: t('repeats.plans.endMessage', { count: futureVisitCount }),
      confirmLabel: t('repeats.plans.end'),
      cancelLabel: t('repeats.plans.keep'),
    });
    if (confirmed) mutate({ id });
  }
  return { end, ending: isPending };
}

export function PlanCard({ plan }: { plan: SeriesSummary }) {
  const { t } = useTranslation();
  const f = useFormat();
  const navigation = useNavigation();
  const words = usePlaceWords();
  const rule = useRuleWords().series(plan);
  const { end, ending } = useEndPlan(plan);
  const { nextVisit, priceCents, serviceType: service } = plan;

  const terms = dotted(
    t('repeats.plans.at', {
      time: f.clock(plan.startTime),
      name: crewOf(plan).map(words.name).join(', '),
    }),
    f.duration(plan.durationMin),
    priceCents !== null && f.money(priceCents),
  );
  return (
    <Card aria-label={service}>
      <View className="gap-3">
        <View className="gap-0.5">
          <View className="flex-row items-center gap-1.5">
            <Icon name="repeat" size={18} color="ink" />
            <Text variant="strong" className="flex-1">
              {service}
            </Text>
          </View>
          <Text>{rule}</Text>
          <Text tone="muted">{terms}</Text>
          <Text tone="muted">
            {nextVisit
              ? t('repeats.plans.next', { when: f.dateTime(nextVisit.startAt) })
              : t('repeats.plans.noNext')}
          </Text>
        </View>
        {plan.unplacedCount > 0 && (
          <Banner
            tone="warning"
            text={t('booking.saved.waiting', { count: plan.unplacedCount })}
            action={{
              label: t('booking.saved.show'),
              onPress: () => navigation.navigate('Attention'),
            }}
          />
        )}
        <View className="flex-row flex-wrap gap-2">
          {nextVisit && (
            <Button
              variant="outline"
              icon="edit"
              label={t('repeats.plans.edit')}
              aria-label={t('repeats.plans.editLabel', { service })}
              onPress={() =>
                navigation.navigate('VisitForm', { visitId: nextVisit.id, scope: 'following' })
              }
            />
          )}
          <Button
            variant="outline"
            icon="event-busy"
            label={t('repeats.plans.end')}
            aria-label={t('repeats.plans.endLabel', { service })}
            busy={ending}
            onPress={end}
          />
        </View>
      </View>
    </Card>
  );
}
