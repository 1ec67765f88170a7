import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { dotted } from '@/components/common/dotted';
import { ListRow } from '@/components/common/ListRow';
import { usePlanStatus } from './usePlanStatus';

export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, headline, mayChoose } = usePlanStatus();
  if (!mayChoose) return null;

  return (
    <ListRow
      className="-mx-3"
      icon="workspace-premium"
      title={t('screens.Plan')}
      subtitle={dotted(t(`plan.status.${status}`), headline)}
      onPress={() => navigation.navigate('Plan', undefined, { pop: true })}
    />
  );
}
