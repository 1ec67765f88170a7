import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/common/ListRow';
import { usePlanStatus } from './usePlanStatus';

export function PlanRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, headline, mayChoose } = usePlanStatus();
  if (!mayChoose) return null;

  return (
    <ListRow
      icon="workspace-premium"
      title={t('screens.Plan')}
      subtitle={t('common.labelled', { label: t(`plan.status.${status}`), value: headline })}
      onPress={() => navigation.navigate('Plan', undefined, { pop: true })}
    />
  );
}
