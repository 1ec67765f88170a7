import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gradient } from '@/components/common/Gradient';
import { QueryView } from '@/components/common/QueryView';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/i18n/useFormat';
import { Offers } from './Offers';
import { usePlan } from './queries';
import { usePlanStatus } from './usePlanStatus';

export function PlanDetails() {
  const { t } = useTranslation();
  const f = useFormat();
  const { status, headline, endsAt, mayChoose } = usePlanStatus();
  const plan = usePlan();

  return (
    <View className="gap-4">
      <Gradient className="gap-1 overflow-hidden rounded-3xl p-6">
        <Text variant="smallStrong" tone="white">
          {t(`plan.status.${status}`)}
        </Text>
        <Text role="heading" variant="title" tone="white">
          {headline}
        </Text>
        <Text tone="white">
          {mayChoose
            ? t(`plan.explain.${status}`, { date: endsAt ? f.date(endsAt) : '' })
            : t('plan.askAdmin')}
        </Text>
      </Gradient>
      {mayChoose && <QueryView query={plan}>{(loaded) => <Offers plan={loaded} />}</QueryView>}
    </View>
  );
}
