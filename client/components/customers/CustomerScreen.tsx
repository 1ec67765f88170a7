import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { DetailScreen } from '@/components/common/DetailScreen';
import { CustomerProfile } from './CustomerProfile';

export function CustomerScreen({ route, navigation }: ScreenProps<'Customer'>) {
  const { t } = useTranslation();
  return (
    <DetailScreen title={t('customers.one')}>
      <CustomerProfile id={route.params.id} onDeleted={() => navigation.goBack()} />
    </DetailScreen>
  );
}
