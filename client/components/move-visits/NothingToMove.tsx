import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/common/EmptyState';

export function NothingToMove() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      picture="calendar"
      title={t('moves.empty.title')}
      message={t('moves.empty.message')}
      action={{ label: t('common.close'), onPress: () => navigation.goBack() }}
    />
  );
}
