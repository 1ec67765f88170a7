import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/common/DetailScreen';
import { PlanDetails } from './PlanDetails';

export function PlanScreen() {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('screens.Plan')}>
      <PlanDetails />
    </DetailScreen>
  );
}
