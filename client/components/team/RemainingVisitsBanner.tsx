import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/common/Banner';
import { useHasUpcomingVisits } from './queries';

/** Links to Move visits while a member who is no longer bookable has scheduled visits. */
export function RemainingVisitsBanner({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!useHasUpcomingVisits(memberId)) return null;

  const openMoveVisits = () =>
    navigation.navigate('MoveVisits', { technicianId: memberId, step: 'review' });
  return (
    <Banner
      tone="warning"
      text={t('team.remainingVisits')}
      action={{ label: t('team.moveVisits'), onPress: openMoveVisits }}
    />
  );
}
